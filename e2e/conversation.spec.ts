import { expect } from './support';
import {
  getBubble,
  getComposer,
  getRow,
  getSendButton,
  openChat,
  runMessageAction,
  sendText,
} from './support/chat';
import { chatTest as test } from './support/chatFixtures';

test('two people chat, and their messages survive a server restart', async ({
  admin,
  theo,
  server,
  openGroupChat,
}) => {
  const elenaPage = await openGroupChat(admin);
  const theoPage = await openGroupChat(theo);
  await sendText(elenaPage, 'Lunch at ours?');
  await expect(getBubble(theoPage, 'Lunch at ours?')).toBeVisible();
  await sendText(theoPage, 'Count me in');
  await expect(getBubble(elenaPage, 'Count me in')).toBeVisible();

  await server.stop();
  await server.start();

  const pageWithoutCache = await openGroupChat(theo);
  await expect(getBubble(pageWithoutCache, 'Lunch at ours?')).toBeVisible();
  await expect(getBubble(pageWithoutCache, 'Count me in')).toHaveAccessibleName(/, Sent$/);
});

test('acceptance check 4: the posting policy replaces the composer and refuses a direct post', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.updateGroup(group, { postingPolicy: 'admins' });

  const page = await openGroupChat(theo);

  await expect(page.getByText('Only selected members can post')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await expect(theo.sendText(group, 'Hello')).rejects.toMatchObject({ response: { status: 403 } });
});

test('a rejected message keeps its text and says why', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);
  await page.context().setOffline(true);
  await sendText(page, 'Can I bring the dog?');
  await admin.updateGroup(group, { postingPolicy: 'admins' });

  await page.context().setOffline(false);

  await expect(getRow(page, 'Can I bring the dog?')).toContainText("You can't post here");
});

test('the header shows who is typing until their message arrives', async ({
  admin,
  theo,
  openGroupChat,
}) => {
  const elenaPage = await openGroupChat(admin);
  const theoPage = await openGroupChat(theo);

  await getComposer(theoPage).fill('On my way');
  const header = elenaPage.getByRole('button', { name: 'group info' });
  await expect(header).toContainText('Theo is typing…');

  await getSendButton(theoPage).click();
  await expect(header).toContainText('2 members');
});

test('a draft returns with its chat', async ({ theo, group, openGroupChat }) => {
  const page = await openGroupChat(theo);
  await getComposer(page).fill('Half a thought');

  await page.getByRole('button', { name: 'Back' }).click();
  await openChat(page, group.name);

  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test.describe('at 200% text on a 360 × 640 screen', () => {
  test.use({ viewport: { width: 360, height: 640 }, isMobile: true, textSizePercent: 200 });

  test('the composer and Send stay visible above the keyboard', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    await admin.sendText(group, 'Lunch?');
    const page = await openGroupChat(theo);
    await runMessageAction(page, 'Lunch?', 'Reply');
    await page.context().setOffline(true);
    await expect(page.getByRole('status')).toContainText('Offline');
    await getComposer(page).fill('one\ntwo\nthree\nfour\nfive');

    // The browser has no keyboard, so the viewport loses the height of one.
    await page.setViewportSize({ width: 360, height: 340 });

    await expect(getComposer(page)).toBeInViewport({ ratio: 1 });
    await expect(getSendButton(page)).toBeInViewport({ ratio: 1 });
  });
});

test('4,000 emojis are sent', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);

  await sendText(page, '😂'.repeat(4000));

  await expect(getBubble(page, '😂'.repeat(4000))).toHaveAccessibleName(/, Sent$/);
});

test('4,001 emojis are refused and stay in the composer', async ({ theo, openGroupChat }) => {
  const page = await openGroupChat(theo);

  await getComposer(page).fill('😂'.repeat(4001));

  await expect(page.getByText('4,001 / 4,000')).toBeVisible();
  await expect(getSendButton(page)).toBeDisabled();
  await expect(getComposer(page)).toHaveValue('😂'.repeat(4001));
});

test('Hebrew text is right-to-left in its bubble and in its quote', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const text = 'נגיע מחר עם Omar!';
  const original = await admin.sendText(group, text);
  await theo.sendText(group, 'Wonderful', { replyToId: original.id });

  const page = await openGroupChat(theo);

  await expect(getBubble(page, text).getByText(text)).toHaveCSS('direction', 'rtl');
  await expect(getRow(page, 'Wonderful').getByText(text)).toHaveCSS('direction', 'rtl');
});

for (const [timezoneId, day] of [
  ['Europe/Berlin', '10 March'],
  ['America/Toronto', '9 March'],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`a message at 2027-03-09T23:30Z is under ${day}`, async ({
      admin,
      theo,
      group,
      openGroupChat,
    }) => {
      const message = await admin.sendText(group, 'Good night');
      const messages = [{ ...message, createdAt: '2027-03-09T23:30:00Z' }];
      const json = { messages, revision: message.revision, hasMore: false };

      const page = await openGroupChat(theo, {
        prepare: async newPage => {
          await newPage.clock.install({ time: '2027-06-01T12:00:00Z' });
          await newPage.route('**/groups/*/messages?*', route => route.fulfill({ json }));
        },
      });

      await expect(page.getByRole('heading', { name: day, exact: true })).toBeVisible();
    });
  });
}

test('a reply from a phone whose clock is two days slow is last', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  await admin.sendText(group, 'Who is cooking?');
  const time = Date.now() - 2 * 24 * 60 * 60 * 1000;
  const page = await openGroupChat(theo, { prepare: newPage => newPage.clock.install({ time }) });

  await sendText(page, 'I am');

  await expect(getBubble(page, 'I am')).toHaveAccessibleName(/, Sent$/);
  const question = await getBubble(page, 'Who is cooking?').boundingBox();
  const answer = await getBubble(page, 'I am').boundingBox();
  expect(answer!.y).toBeGreaterThan(question!.y);
});

test('a removed member returns to Chats with a line saying why', async ({
  admin,
  theo,
  group,
  openGroupChat,
}) => {
  const page = await openGroupChat(theo);

  await admin.removeMember(group, theo);

  await expect(page.getByText('You’re no longer in Sunday Family.')).toBeVisible();
  await expect(page.getByText('Your administrator will add you.')).toBeVisible();
});
