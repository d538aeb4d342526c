import { expect } from './support';
import {
  dragBubble,
  getBubble,
  getComposer,
  getRow,
  openMessageActions,
  runMessageAction,
  sendText,
} from './support/chat';
import { chatTest } from './support/chatFixtures';

const QUESTION = 'Lunch at ours?';

const test = chatTest.extend<{ question: { id: string } }>({
  question: [
    async ({ admin, group }, use) => use(await admin.sendText(group, QUESTION)),
    { auto: true },
  ],
});

test.describe('replies', () => {
  test('a reply shows its quote to everyone', async ({ admin, theo, openGroupChat }) => {
    const theoPage = await openGroupChat(theo);

    await runMessageAction(theoPage, QUESTION, 'Reply');
    await sendText(theoPage, 'Count me in');

    const reply = getRow(await openGroupChat(admin), 'Count me in');
    await expect(reply.getByRole('button')).toHaveAccessibleName('Replying to You: Lunch at ours?');
  });

  test('a swipe of 64 px starts a reply', async ({ theo, openGroupChat }) => {
    const page = await openGroupChat(theo);

    await dragBubble(page, QUESTION, { x: 64, y: 0 });
    await page.mouse.up();

    await expect(page.getByText('Replying to Elena Moreno')).toBeVisible();
  });

  for (const [name, offset] of [
    ['a swipe of 56 px', { x: 56, y: 0 }],
    ['a mostly vertical drag', { x: 80, y: -120 }],
  ] as const) {
    test(`${name} starts no reply`, async ({ theo, openGroupChat }) => {
      const page = await openGroupChat(theo);

      await dragBubble(page, QUESTION, offset);
      await page.mouse.up();
      await sendText(page, 'Unrelated');

      await expect(getBubble(page, 'Unrelated')).toBeVisible();
      await expect(getRow(page, 'Unrelated')).not.toContainText(QUESTION);
    });
  }
});

test.describe('reactions', () => {
  test('other members see the count and who reacted', async ({ admin, theo, openGroupChat }) => {
    const elenaPage = await openGroupChat(admin);

    await runMessageAction(await openGroupChat(theo), QUESTION, 'React with ❤️');

    await elenaPage.getByRole('button', { name: 'Reactions: ❤️ 1' }).click();
    await expect(elenaPage.getByRole('dialog', { name: 'Reactions' })).toContainText('Theo❤️');
  });

  test('another emoji replaces the reaction', async ({ theo, question, openGroupChat }) => {
    await theo.setReaction(question, '❤️');
    const page = await openGroupChat(theo);

    await runMessageAction(page, QUESTION, 'React with 😂');

    await expect(getRow(page, QUESTION).getByRole('button')).toHaveAccessibleName(
      'Reactions: 😂 1',
    );
  });

  test('the same emoji removes the reaction', async ({ admin, theo, question, openGroupChat }) => {
    await theo.setReaction(question, '❤️');
    const chips = getRow(await openGroupChat(admin), QUESTION).getByRole('button');
    await expect(chips).toBeVisible();

    await runMessageAction(await openGroupChat(theo), QUESTION, 'React with ❤️');

    await expect(chips).toBeHidden();
  });

  test('an offline reaction is undone with a line saying why', async ({ theo, openGroupChat }) => {
    const page = await openGroupChat(theo);
    await expect(getBubble(page, QUESTION)).toBeVisible();
    await page.context().setOffline(true);

    await runMessageAction(page, QUESTION, 'React with 👍');

    await expect(page.getByText('You’re offline. Reactions need a connection.')).toBeVisible();
    await expect(getRow(page, QUESTION).getByRole('button')).toBeHidden();
  });
});

test.describe('edits', () => {
  test('others see the new text marked "Edited", in quotes too', async ({
    admin,
    theo,
    group,
    question,
    openGroupChat,
  }) => {
    await theo.sendText(group, 'When?', { replyToId: question.id });
    const theoPage = await openGroupChat(theo);
    const elenaPage = await openGroupChat(admin);

    await runMessageAction(elenaPage, QUESTION, 'Edit');
    await getComposer(elenaPage).fill('Lunch at one?');
    await elenaPage.getByRole('button', { name: 'Save edit' }).click();

    await expect(getBubble(theoPage, 'Lunch at one?')).toContainText('Edited');
    await expect(getRow(theoPage, 'When?')).toContainText('Lunch at one?');
  });

  test('the draft returns after an edit is cancelled', async ({ admin, openGroupChat }) => {
    const page = await openGroupChat(admin);
    await getComposer(page).fill('Half a thought');
    await runMessageAction(page, QUESTION, 'Edit');
    await expect(getComposer(page)).toHaveValue(QUESTION);

    await page.getByRole('button', { name: 'Cancel edit' }).click();

    await expect(getComposer(page)).toHaveValue('Half a thought');
  });
});

test.describe('deletion', () => {
  test('the bubble, its quote and a drafted reply all read "Message deleted"', async ({
    admin,
    theo,
    group,
    question,
    openGroupChat,
  }) => {
    await theo.sendText(group, 'When?', { replyToId: question.id });
    const theoPage = await openGroupChat(theo);
    await runMessageAction(theoPage, QUESTION, 'Reply');
    const elenaPage = await openGroupChat(admin);

    await runMessageAction(elenaPage, QUESTION, 'Delete for everyone');
    await elenaPage.getByRole('button', { name: 'Delete', exact: true }).click();

    await expect(theoPage.getByText('Message deleted')).toHaveCount(3);
    await expect(theoPage.getByText(QUESTION)).toHaveCount(0);
  });

  test("an administrator removes a member's message", async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    await theo.sendText(group, 'The surprise is a bicycle');
    const theoPage = await openGroupChat(theo);
    const elenaPage = await openGroupChat(admin);

    await runMessageAction(elenaPage, 'The surprise is a bicycle', 'Remove for everyone');
    await elenaPage.getByRole('button', { name: 'Remove', exact: true }).click();

    await expect(getBubble(theoPage, 'Removed by an administrator')).toBeVisible();
  });

  test("a member can neither edit nor delete another's message", async ({
    theo,
    openGroupChat,
  }) => {
    const sheet = await openMessageActions(await openGroupChat(theo), QUESTION);

    await expect(sheet.getByRole('button', { name: /^(?!React)/ })).toHaveText([/Reply/, /Copy/]);
  });
});
