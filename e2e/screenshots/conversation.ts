import { expect, scene, seededScene } from '../support';
import {
  dragBubble,
  getBubble,
  getComposer,
  getRow,
  openChat,
  openMessageActions,
  runMessageAction,
  scrollMessages,
  sendText,
} from '../support/chat';

const TEN_MINUTES_MS = 10 * 60 * 1000;

seededScene('a family conversation', async ({ admin, openApp, capture }) => {
  const page = await openApp(admin);
  await openChat(page, 'Sunday Family');
  await expect(page.getByRole('article').first()).toBeVisible();
  await capture(page, 'chat');

  await scrollMessages(page, -304);
  await capture(page, 'chat-photo');

  await scrollMessages(page, -1070);
  await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
  await capture(page, 'jump-to-latest');
});

scene('kinds of message', async ({ admin, createPerson, openApp, capture }) => {
  const omar = await createPerson('Omar');
  const longName = await createPerson('Maximiliana Featherstonehaugh-Villanueva');
  const name = 'The Moreno, Featherstonehaugh and Villanueva summer reunions';
  const group = await admin.createGroup(name, [omar, longName], { retentionDays: 365 });
  const hebrew = await omar.sendText(group, 'נגיע מחר עם Omar!');
  await admin.sendText(group, 'Directions: https://example.org/lake', { replyToId: hebrew.id });
  const party = await longName.sendText(group, '🎉🎂');
  await Promise.all([omar.setReaction(party, '😂'), admin.setReaction(party, '❤️')]);
  const typo = await longName.sendText(group, 'We land at tow');
  await longName.http.patch(`/messages/${typo.id}`, { text: 'We land at two' });
  await omar.http.delete(`/messages/${(await omar.sendText(group, 'Wrong group')).id}`);
  await admin.http.delete(`/messages/${(await omar.sendText(group, 'The gift is a kite')).id}`);

  const page = await openApp(admin);
  await openChat(page, name);
  await expect(getBubble(page, 'We land at two')).toBeVisible();
  await capture(page, 'message-kinds');

  await getRow(page, 'Directions: https://example.org/lake').getByRole('button').click();
  await expect(page.getByTestId('row-highlight')).toBeVisible();
  await capture(page, 'highlight');
});

scene('actions on a message', async ({ admin, createPerson, openApp, capture }) => {
  const [rosa, theo] = [await createPerson('Rosa'), await createPerson('Theo')];
  const group = await admin.createGroup('Sunday Family', [rosa, theo], { retentionDays: 30 });
  const [answer, question] = ['He caught exactly nothing 😄', 'Lunch at ours, 1 pm?'];
  await rosa.sendText(group, 'How was the lake?');
  await theo.sendText(group, answer);
  const lunch = await admin.sendText(group, question);
  await rosa.setReaction(lunch, '❤️');
  await theo.setReaction(lunch, '👍');
  await admin.setReaction(lunch, '❤️');
  const page = await openApp(admin);
  await openChat(page, group.name);

  const sheet = await openMessageActions(page, question);
  await capture(page, 'actions-own');
  await sheet.getByRole('button', { name: 'Delete for everyone' }).click();
  await expect(sheet).toBeHidden();
  await capture(page, 'confirm-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openMessageActions(page, answer);
  await capture(page, 'actions-administrator');
  await sheet.getByRole('button', { name: 'Remove for everyone' }).click();
  await expect(sheet).toBeHidden();
  await capture(page, 'confirm-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await dragBubble(page, answer, { x: 70, y: 0 });
  await capture(page, 'swipe');
  await page.mouse.up();
  await getComposer(page).fill('Not even a boot? He was out there for six hours, with two rods.');
  await capture(page, 'reply');

  await runMessageAction(page, question, 'Edit');
  await capture(page, 'edit');
  await page.getByRole('button', { name: 'Cancel edit' }).click();
  await page.getByRole('button', { name: 'Cancel reply' }).click();

  await getComposer(page).fill('It was this big. '.repeat(236));
  await capture(page, 'too-long');
  await getComposer(page).clear();

  await page.getByRole('button', { name: 'Reactions:' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'who-reacted');
});

scene('messages that are not sent', async ({ admin, createPerson, openApp, capture }) => {
  const theo = await createPerson('Theo');
  const group = await admin.createGroup('Cousins', [theo]);
  await admin.sendText(group, 'The cabin is booked from Friday');
  const page = await openApp(theo, { prepare: newPage => newPage.clock.install() });
  await openChat(page, group.name);
  await expect(page.getByRole('article')).toBeVisible();

  await page.context().setOffline(true);
  await sendText(page, 'Who has the cabin key?');
  await page.clock.fastForward(TEN_MINUTES_MS);
  await sendText(page, 'On the train, bad signal');
  await expect(page.getByText('Not sent. Tap to retry')).toBeVisible();
  await capture(page, 'offline');

  await admin.http.patch(`/admin/groups/${group.id}`, { postingPolicy: 'admins' });
  await page.context().setOffline(false);
  await expect(page.getByText("You can't post here")).toBeVisible();
  await expect(page.getByText('Only selected members can post')).toBeVisible();
  await capture(page, 'rejected');

  const sheet = await openMessageActions(page, 'Who has the cabin key?');
  await capture(page, 'actions-unsent');
  await sheet.getByRole('button', { name: 'Discard' }).click();
  await expect(sheet).toBeHidden();
  await capture(page, 'confirm-discard');
});

scene('a chat without messages', async ({ admin, createPerson, openApp, capture }) => {
  const theo = await createPerson('Theo');
  const group = await admin.createGroup('Cousins', [theo]);
  const [page, theoPage] = [await openApp(admin), await openApp(theo)];
  await openChat(page, group.name);
  await expect(page.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await capture(page, 'empty');

  await openChat(theoPage, group.name);
  await getComposer(theoPage).fill('Hello');
  await expect(page.getByRole('button', { name: 'group info' })).toContainText('is typing…');
  await capture(page, 'typing');
});

scene('messages that do not load', async ({ admin, openApp, capture }) => {
  const group = await admin.createGroup('Cousins');
  await admin.sendText(group, 'The cabin is booked from Friday');
  const { promise: captured, resolve: finishCapture } = createDeferred();
  const page = await openApp(admin, {
    prepare: newPage =>
      newPage.route('**/messages?*', route => captured.then(() => route.fulfill({ status: 503 }))),
  });
  await openChat(page, group.name);
  await capture(page, 'loading');

  finishCapture();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(page, 'error');
});

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}
