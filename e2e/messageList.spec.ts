import type { Locator, Page, Route } from '@playwright/test';

import { expect, getSeedAssetPath, type Person, type Schemas } from './support';
import {
  formatNumberedText,
  getBubble,
  getComposer,
  getRow,
  openChat,
  scrollMessages,
  sendNumberedTexts,
  sendText,
} from './support/chat';
import { chatTest } from './support/chatFixtures';
import { setForeground } from './support/phone';

const test = chatTest.extend<{ history: Schemas['Message'][] }>({
  history: [
    async ({ admin, group }, use) => use(await sendNumberedTexts(admin, group, 200)),
    { auto: true },
  ],
});

function getNumberedBubble(page: Page, number: number) {
  return getBubble(page, formatNumberedText(number));
}

function getJumpButton(page: Page) {
  return page.getByRole('button', { name: 'Jump to latest' });
}

async function markRead(person: Person, message: Schemas['Message'] | undefined) {
  await person.updateMembership({ id: message!.groupId }, { lastReadMessageId: message!.id });
}

/** Returns the top of `locator` once it has stopped moving. Playwright's own wait would scroll. */
async function getStableTop(locator: Locator) {
  await expect(locator).toBeVisible();
  return locator.evaluate(async element => {
    const tops: number[] = [];
    while (tops.length < 6 || new Set(tops.slice(-6)).size > 1) {
      await new Promise(requestAnimationFrame);
      tops.push(Math.round(element.getBoundingClientRect().top));
    }
    return tops.at(-1);
  });
}

async function getUnreadCount(person: Person, group: { id: string }) {
  return (await person.http.get<Schemas['Group']>(`/groups/${group.id}`)).data.unreadCount;
}

test('the chat opens at the unread divider, however far back', async ({
  theo,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[39]);

  const page = await openGroupChat(theo);

  await expect(page.getByRole('heading', { name: '160 unread messages' })).toBeInViewport();
  await expect(getNumberedBubble(page, 41)).toBeInViewport();
});

test('only the messages that were on screen become read', async ({
  theo,
  group,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[39]);

  await openGroupChat(theo);

  await expect.poll(() => getUnreadCount(theo, group)).toBeLessThan(160);
  expect(await getUnreadCount(theo, group)).toBeGreaterThan(140);
});

test('"Jump to latest" leaves an old page for the newest message and reads everything', async ({
  theo,
  group,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[39]);
  const page = await openGroupChat(theo);

  await getJumpButton(page).click();

  await expect(getNumberedBubble(page, 200)).toBeInViewport();
  await expect(getJumpButton(page)).toBeHidden();
  await expect.poll(() => getUnreadCount(theo, group)).toBe(0);
});

test('a reply removes the unread divider and is shown', async ({
  theo,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[196]);
  const page = await openGroupChat(theo);
  const divider = page.getByRole('heading', { name: '3 unread messages' });
  await expect(divider).toBeInViewport();

  await sendText(page, 'Caught up');

  await expect(divider).toBeHidden();
  await expect(getBubble(page, 'Caught up')).toBeInViewport({ ratio: 1 });
});

test('a chat opened at the divider follows messages that arrive in the background', async ({
  admin,
  theo,
  group,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[196]);
  const page = await openGroupChat(theo);
  await expect.poll(() => getUnreadCount(theo, group)).toBe(0);
  await setForeground(page, false);
  for (const text of ['flour', 'eggs', 'milk']) await admin.sendText(group, text);
  await expect(getBubble(page, 'milk')).toBeAttached();

  await setForeground(page, true);

  await expect(getBubble(page, 'milk')).toBeInViewport({ ratio: 1 });
});

test('the position holds at message 40 of 200 when three photos arrive', async ({
  admin,
  theo,
  group,
  history,
  openGroupChat,
}) => {
  await markRead(theo, history[199]);
  await theo.sendText(group, 'About this', { replyToId: history[39]!.id });
  const page = await openGroupChat(theo);
  await getRow(page, 'About this').getByRole('button').click();
  await expect(page.getByTestId('row-highlight')).toBeVisible();
  await expect(page.getByTestId('row-highlight')).toBeHidden();
  const top = await getStableTop(getNumberedBubble(page, 40));

  for (let photoCount = 0; photoCount < 3; photoCount++) {
    await admin.sendFile(group, getSeedAssetPath('lake.jpg'));
  }

  await expect(getJumpButton(page)).toHaveAccessibleName('Jump to latest, 3 new messages');
  expect(await getStableTop(getNumberedBubble(page, 40))).toBe(top);
});

test.describe('with everything read', () => {
  test.beforeEach(({ theo, history }) => markRead(theo, history[199]));

  for (const number of [3, 120, 170]) {
    test(`a quote leads to message ${number} of 200 and highlights it`, async ({
      theo,
      group,
      history,
      openGroupChat,
    }) => {
      await theo.sendText(group, 'About this', { replyToId: history[number - 1]!.id });
      const page = await openGroupChat(theo);

      await getRow(page, 'About this').getByRole('button').click();

      const original = getRow(page, formatNumberedText(number));
      await expect(original.getByTestId('row-highlight')).toBeInViewport();
    });
  }

  test('the list follows new messages from its end', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();

    for (const text of ['flour', 'eggs', 'milk']) await admin.sendText(group, text);

    await expect(getBubble(page, 'milk')).toBeInViewport({ ratio: 1 });
  });

  test('a screenful that arrives in the background is neither skipped nor read', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await setForeground(page, false);
    await sendNumberedTexts(admin, group, 30, 201);
    await expect(page.getByLabel(formatNumberedText(230)).first()).toBeAttached();

    await setForeground(page, true);

    await expect(getJumpButton(page)).toHaveAccessibleName(/, (2\d|30) new messages$/);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();
  });

  test('a large catch-up holds the position and stays unread', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await page.context().setOffline(true);
    await sendNumberedTexts(admin, group, 60, 201);

    await page.context().setOffline(false);

    await expect(getJumpButton(page)).toHaveAccessibleName(/, (5\d|60) new messages$/);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();
  });

  test('a large catch-up just after opening holds the position', async ({
    admin,
    theo,
    group,
    openApp,
  }) => {
    const page = await openApp(theo);
    await openChat(page, group.name);
    await getStableTop(getNumberedBubble(page, 200));
    await page.getByRole('button', { name: 'Back' }).click();
    await page.evaluate(() => window.platform.network.setOnline(false));
    await sendNumberedTexts(admin, group, 60, 201);

    await openChat(page, group.name);
    await page.evaluate(() => window.platform.network.setOnline(true));

    await expect(getJumpButton(page)).toHaveAccessibleName(/, (5\d|60) new messages$/);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();
  });

  test('a search result opens at message 40 of 200 and highlights it', async ({
    theo,
    openApp,
  }) => {
    const page = await openApp(theo);
    await page.getByRole('button', { name: 'Search messages' }).click();
    await page.getByRole('searchbox').fill(formatNumberedText(40));

    await page.getByRole('button', { name: /Message 40\b/ }).click();

    await expect(
      getRow(page, formatNumberedText(40)).getByTestId('row-highlight'),
    ).toBeInViewport();
  });

  test('a search result opens at the newest message of a chat that was open before', async ({
    theo,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Search messages' }).click();
    await page.getByRole('searchbox').fill(formatNumberedText(200));

    await page
      .getByRole('button', { name: /Message 200\b/ })
      .last()
      .click();

    await expect(page.getByTestId('row-highlight')).toBeVisible();
    await expect(page.getByTestId('row-highlight')).toBeHidden();
    await expect(getNumberedBubble(page, 200)).toBeInViewport({ ratio: 1 });
  });

  test('a screenful that arrives behind Group Info is neither skipped nor read', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await page.getByRole('button', { name: `${group.name}, group info` }).click();
    await expect(page.getByTestId('message-list')).toBeHidden();
    await sendNumberedTexts(admin, group, 30, 201);
    await expect(page.getByLabel(formatNumberedText(230)).first()).toBeAttached();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(getJumpButton(page)).toHaveAccessibleName(/, (2\d|30) new messages$/);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();
  });

  test('the newest message stays above a growing composer', async ({ theo, openGroupChat }) => {
    const page = await openGroupChat(theo);
    await expect(getNumberedBubble(page, 200)).toBeInViewport();

    await getComposer(page).fill('one\ntwo\nthree\nfour\nfive');

    await expect(getComposer(page)).toHaveCSS('height', '132px');
    await expect(getNumberedBubble(page, 200)).toBeInViewport({ ratio: 1 });
  });

  test('"Jump to latest" appears more than one screen up', async ({ theo, openGroupChat }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));

    await scrollMessages(page, -1000);

    await expect(getJumpButton(page)).toHaveAccessibleName('Jump to latest');
  });

  test('"Jump to latest" counts a message that arrives below', async ({
    admin,
    theo,
    group,
    openGroupChat,
  }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await scrollMessages(page, -400);
    await expect(getNumberedBubble(page, 200)).not.toBeInViewport();
    await expect(getJumpButton(page)).toBeHidden();

    await admin.sendText(group, 'Anyone there?');

    await expect(getJumpButton(page)).toHaveAccessibleName('Jump to latest, 1 new message');
  });

  test('sending from far up shows the sent message', async ({ theo, openGroupChat }) => {
    const page = await openGroupChat(theo);
    await getStableTop(getNumberedBubble(page, 200));
    await scrollMessages(page, -1500);
    await expect(getJumpButton(page)).toBeVisible();

    await sendText(page, 'Caught up');

    await expect(getBubble(page, 'Caught up')).toBeInViewport({ ratio: 1 });
  });

  test('each older page loads without moving the visible messages', async ({
    theo,
    openGroupChat,
  }) => {
    const heldRequests: Route[] = [];
    const page = await openGroupChat(theo, {
      prepare: newPage =>
        newPage.route(/beforeSequence=(151|101|51)\b/, route => void heldRequests.push(route)),
    });
    await getStableTop(getNumberedBubble(page, 200));

    for (const oldestNumber of [151, 101, 51]) {
      const oldestBubble = getNumberedBubble(page, oldestNumber);
      await expect(async () => {
        await scrollMessages(page, -100_000);
        await expect(oldestBubble).toBeInViewport({ timeout: 1000 });
        expect(heldRequests).toHaveLength(1);
      }).toPass({ timeout: 20_000 });
      const top = await getStableTop(oldestBubble);

      await heldRequests.pop()!.continue();

      await expect(getNumberedBubble(page, oldestNumber - 1)).toBeAttached();
      expect(await getStableTop(oldestBubble)).toBe(top);
    }
  });
});
