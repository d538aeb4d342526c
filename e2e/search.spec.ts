import type { Page } from '@playwright/test';

import { expect, getSeedAssetPath } from './support';
import { formatNumberedText, getBubble, sendNumberedTexts } from './support/chat';
import { chatTest as test } from './support/chatFixtures';
import { getButton, getVisibleText, scrollUntilVisible } from './support/controls';

async function searchFromChats(page: Page, query: string): Promise<void> {
  await getButton(page, 'Search messages').click();
  await page.getByRole('searchbox').fill(query);
}

test('a result highlights the match and opens the conversation at that message', async ({
  admin,
  group,
  openApp,
}) => {
  await admin.sendText(group, 'Meet at the CAFÉ at noon');
  await sendNumberedTexts(admin, group, 80);
  const page = await openApp(admin);

  await searchFromChats(page, 'cafe');
  await getButton(page, /at noon/)
    .getByText('CAFÉ', { exact: true })
    .click();

  await expect(getBubble(page, 'Meet at the CAFÉ at noon')).toBeInViewport();
});

test('a search inside a group finds only its messages, and returns to its conversation', async ({
  admin,
  group,
  openGroupChat,
}) => {
  await admin.sendText(group, 'Pancakes at home');
  await sendNumberedTexts(admin, group, 80);
  await admin.sendText(await admin.createGroup('Cousins'), 'Pancakes at the lake');
  const page = await openGroupChat(admin);

  await getButton(page, 'Search this group').click();
  await page.getByRole('searchbox').fill('cake');
  await expect(getButton(page, /Pancakes/)).toHaveText([/at home/]);
  await getButton(page, /Pancakes/).click();

  await expect(getBubble(page, 'Pancakes at home')).toBeInViewport();
});

test('a matching file name is shown beside its caption', async ({ admin, group, openApp }) => {
  await admin.sendFile(group, getSeedAssetPath('Reunion plan.pdf'), { text: 'Please read' });
  const page = await openApp(admin);

  await searchFromChats(page, 'reunion');

  await expect(getButton(page, /Please read.*Reunion plan\.pdf/)).toBeVisible();
});

test('results are paged to the oldest match', async ({ admin, group, openApp }) => {
  await sendNumberedTexts(admin, group, 120);
  const page = await openApp(admin);

  await searchFromChats(page, 'message');

  await scrollUntilVisible(page, page.getByRole('button', { name: formatNumberedText(1) }));
});

test('a deleted message leaves the results on screen', async ({ admin, group, openApp }) => {
  const message = await admin.sendText(group, 'The surprise is a cat');
  const page = await openApp(admin);
  await searchFromChats(page, 'surprise');
  await expect(getButton(page, /is a cat/)).toBeVisible();

  await admin.http.delete(`/messages/${message.id}`);

  await expect(getVisibleText(page, 'No results')).toBeVisible();
});

test('removal from a group removes its results', async ({ admin, theo, group, openApp }) => {
  await admin.sendText(group, 'The surprise is a cat');
  const page = await openApp(theo);
  await searchFromChats(page, 'surprise');
  await expect(getButton(page, /is a cat/)).toBeVisible();

  await admin.removeMember(group, theo);

  await expect(getVisibleText(page, 'No results')).toBeVisible();
});

test('a search typed offline runs on reconnect', async ({ admin, group, openApp }) => {
  await admin.sendText(group, 'Pancakes at home');
  const page = await openApp(admin);
  await expect(getButton(page, /^Sunday Family/)).toBeVisible();
  await page.context().setOffline(true);
  await searchFromChats(page, 'cake');
  await expect(getVisibleText(page, 'Search needs a connection')).toBeVisible();

  await page.context().setOffline(false);

  await expect(getButton(page, /^You · Sunday Family.*Pancakes/)).toBeVisible();
});
