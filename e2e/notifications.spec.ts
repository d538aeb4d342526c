import { expect } from './support';
import { getBubble } from './support/chat';
import { chatTest as test } from './support/chatFixtures';
import { listNotifications, setForeground } from './support/phone';

test('acceptance check 9: a message in the background shows "New activity" and nothing else', async ({
  admin,
  theo,
  group,
  openApp,
}) => {
  const page = await openApp(theo);
  await expect(page.getByRole('button', { name: group.name })).toBeVisible();
  await setForeground(page, false);

  await admin.sendText(group, 'The gate code is 4417');

  await expect
    .poll(() => listNotifications(page))
    .toEqual([{ body: 'New activity', channelName: 'New activity', groupId: group.id }]);
});

test('a tapped notification replaces the open chat with its own group', async ({
  admin,
  theo,
  openGroupChat,
}) => {
  const cousins = await admin.createGroup('Cousins', [theo]);
  const page = await openGroupChat(theo);
  await setForeground(page, false);
  await admin.sendText(cousins, 'The cabin is booked');
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await page.evaluate(groupId => {
    window.platform.lifecycle.setForeground(true);
    window.platform.notifications.tapNotification(groupId);
  }, cousins.id);

  await expect(getBubble(page, 'The cabin is booked')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('a message that arrives in an open chat in the background stays unread and notified', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  await setForeground(page, false);
  await admin.sendText(group, 'Are you there?');
  await expect(getBubble(page, 'Are you there?')).toBeVisible();
  await expect.poll(() => listNotifications(page)).toHaveLength(1);

  await setForeground(page, true);

  await expect.poll(() => listNotifications(page)).toEqual([]);
});
