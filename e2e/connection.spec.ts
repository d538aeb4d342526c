import type { Page } from '@playwright/test';

import { expect, type Person } from './support';
import { getBubble, openChat, sendText } from './support/chat';
import { chatTest as test } from './support/chatFixtures';
import { listCacheEntries } from './support/phone';

const OFFLINE_BANNER = 'Offline – messages will send when reconnected';
const UNREACHABLE_BANNER = 'Server unreachable – retrying';

function getBanner(page: Page, text: string) {
  return page.getByRole('status').filter({ hasText: text });
}

async function listStoredTexts(person: Person, group: { id: string }): Promise<(string | null)[]> {
  return (await person.listMessages(group)).map(({ text }) => text);
}

test('acceptance check 10: messages written offline are pending, then sent in order', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  await page.context().setOffline(true);

  for (const text of ['flour', 'eggs', 'milk']) await sendText(page, text);

  await expect(getBanner(page, OFFLINE_BANNER)).toBeVisible();
  await expect(getBubble(page, 'flour')).toHaveAccessibleName(/, Sending$/);
  await page.context().setOffline(false);
  await expect(getBubble(page, 'milk')).toHaveAccessibleName(/, Sent$/);
  await expect(getBanner(page, OFFLINE_BANNER)).toBeHidden();
  expect(await listStoredTexts(admin, group)).toEqual(['flour', 'eggs', 'milk']);
});

test('a message whose ack is lost before a server restart is stored once and marked sent', async ({
  admin,
  theo,
  group,
  server,
  openGroupChat,
}) => {
  let isDroppingMessageFrames = true;
  const page = await openGroupChat(theo, {
    prepare: newPage =>
      newPage.routeWebSocket(/\/socket$/, socket => {
        socket.connectToServer().onMessage(frame => {
          const isMessageFrame = JSON.parse(String(frame)).type.startsWith('message.');
          if (!isMessageFrame || !isDroppingMessageFrames) socket.send(frame);
        });
      }),
  });
  await sendText(page, 'Did this arrive?');
  await expect.poll(() => listStoredTexts(admin, group)).toEqual(['Did this arrive?']);
  await expect(getBubble(page, 'Did this arrive?')).toHaveAccessibleName(/, Sending$/);

  await server.stop();
  isDroppingMessageFrames = false;
  await server.start();

  await expect(getBubble(page, 'Did this arrive?')).toHaveAccessibleName(/, Sent$/, {
    timeout: 30_000,
  });
  await expect(page.getByRole('article')).toHaveCount(1);
  expect(await listStoredTexts(admin, group)).toEqual(['Did this arrive?']);
});

test('with the server down, the app opens on its cache and keeps a queued message', async ({
  admin,
  theo,
  group,
  server,
  openGroupChat,
}) => {
  await admin.sendText(group, 'Lunch is at one');
  const page = await openGroupChat(theo);
  await expect(getBubble(page, 'Lunch is at one')).toBeVisible();
  await server.stop();
  await sendText(page, 'I will be there');
  await expect(getBubble(page, 'I will be there')).toBeVisible();

  await page.reload();

  await expect(getBanner(page, UNREACHABLE_BANNER)).toBeVisible();
  await openChat(page, group.name);
  await expect(getBubble(page, 'Lunch is at one')).toBeVisible();
  await expect(getBubble(page, 'I will be there')).toHaveAccessibleName(/, Sending$/);
  await server.start();
  await expect(getBanner(page, UNREACHABLE_BANNER)).toHaveCount(0, { timeout: 30_000 });
  await expect
    .poll(() => listStoredTexts(admin, group))
    .toEqual(['Lunch is at one', 'I will be there']);
});

test('acceptance check 11: a revoked device returns to Welcome with its cache erased', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendText(group, 'The gate code is 4417');
  const page = await openGroupChat(theo);
  await expect(getBubble(page, 'The gate code is 4417')).toBeVisible();

  await admin.http.delete(`/admin/devices/${theo.session.device.id}`);

  await expect(page.getByText('This phone was signed out')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect.poll(() => listCacheEntries(page)).toEqual([]);
  expect(await page.evaluate(() => window.platform.tokenStore.readToken())).toBeNull();
});
