import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from '../../dev/api/DevApi';
import type { Person } from '../../dev/api/Person';

/** Opens the group `name` from Chats. */
export async function openChat(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('button', { name: `${name}, group info` })).toBeVisible();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getSendButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Send', exact: true });
}

export async function sendText(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getSendButton(page).click();
}

/** Locates the text and time of the bubble whose whole text is `text`. */
export function getBubble(page: Page, text: string): Locator {
  return page.getByRole('article').getByRole('group', { name: `, ${text}, ` });
}

/** Locates the row of that bubble, which includes its quote and reactions. */
export function getRow(page: Page, text: string): Locator {
  return page
    .getByRole('article')
    .filter({ has: page.getByRole('group', { name: `, ${text}, ` }) });
}

export async function openMessageActions(page: Page, text: string): Promise<Locator> {
  const sheet = page.getByRole('dialog', { name: 'Message actions' });
  await expect(sheet).toBeHidden();
  await getBubble(page, text).hover();
  await page.mouse.down();
  await expect(sheet).toBeVisible();
  await page.mouse.up();
  return sheet;
}

export async function runMessageAction(page: Page, text: string, name: string): Promise<void> {
  const sheet = await openMessageActions(page, text);
  await sheet.getByRole('button', { name, exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Presses the bubble and drags it by `offset`, without releasing it. */
export async function dragBubble(
  page: Page,
  text: string,
  offset: { x: number; y: number },
): Promise<void> {
  const bubble = getBubble(page, text);
  await bubble.hover({ position: { x: 4, y: 4 } });
  const { x = 0, y = 0 } = (await bubble.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + 4 + offset.x, y + 4 + offset.y, { steps: 4 });
}

export async function scrollMessages(page: Page, distance: number): Promise<void> {
  const scrollView = page.getByTestId('message-list').locator('> :first-child');
  await scrollView.evaluate((element, top) => element.scrollBy({ top }), distance);
}

/** Returns the text of message `number`. Lengths vary, so that rows have different heights. */
export function formatNumberedText(number: number): string {
  return `Message ${number}${' and some more words'.repeat((number * 7) % 5)}`;
}

export async function sendNumberedTexts(
  sender: Person,
  group: { id: string },
  count: number,
  firstNumber = 1,
): Promise<Schemas['Message'][]> {
  const messages: Schemas['Message'][] = [];
  for (let number = firstNumber; number < firstNumber + count; number++) {
    messages.push(await sender.sendText(group, formatNumberedText(number)));
  }
  return messages;
}
