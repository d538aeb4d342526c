import { expect, type Locator, type Page } from '@playwright/test';

import type { Person } from '../../dev/api/Person';
import { getButton } from './account';

export type AdminPanel = 'Members' | 'Groups' | 'Devices';

/** Ignores the screens that the current one covers. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openAdminPanel(page: Page, name: AdminPanel): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('radio', { name }).click();
}

export async function openGroupSettings(page: Page, groupName: string): Promise<void> {
  await openAdminPanel(page, 'Groups');
  await page.getByRole('button', { name: groupName }).click();
  await expect(page.getByRole('radiogroup', { name: 'Who can post' })).toBeVisible();
}

export async function openGroupInfo(page: Page, groupName: string): Promise<void> {
  await page.getByRole('button', { name: groupName }).click();
  await getButton(page, `${groupName}, group info`).click();
  await expect(page.getByRole('heading', { name: 'How this group works' })).toBeVisible();
}

/** Presses the button `name` of the open sheet, and waits for the sheet to close. */
export async function confirmSheet(page: Page, name: string): Promise<void> {
  await getButton(page.getByRole('dialog'), name).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function submitNewInvitation(
  page: Page,
  name: string,
  contact: string,
): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number or e-mail' }).fill(contact);
  await getButton(page, 'Create invitation').click();
}

/** Returns the code as the Invitation screen shows it, with a space in the middle. */
export function readInvitationCode(page: Page): Promise<string> {
  return getVisibleText(page, /^[A-Z2-9]{4} [A-Z2-9]{4}$/).innerText();
}

/** Scrolls the list in the middle of the screen until `target` is mounted, then to `target`. */
export async function scrollUntilVisible(page: Page, target: Locator): Promise<void> {
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** Invites "Cousin 1" … "Cousin `count`". */
export async function inviteCousins(admin: Person, count: number): Promise<{ id: string }[]> {
  const cousins = [];
  for (let number = 1; number <= count; number++) {
    const { userId } = await admin.createInvitation(`Cousin ${number}`, `c${number}@example.com`);
    cousins.push({ id: userId });
  }
  return cousins;
}
