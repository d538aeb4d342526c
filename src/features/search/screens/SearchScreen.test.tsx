import { screen } from '@testing-library/react-native';

import { enterText, pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const DEBOUNCE_MS = 250;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

/** Opens Search against a server that answers every query with all undeleted messages. */
async function openSearch() {
  harness.server.interceptRequest = ({ path }) => {
    if (path !== '/messages/search') return undefined;
    const messages = harness.server.listMessages('family').filter(({ deletedAt }) => !deletedAt);
    return { status: 200, data: { messages, nextCursor: null } };
  };
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Search messages');
}

async function submitQuery(text: string) {
  await enterText('Search messages', text);
  await settleApp(undefined, DEBOUNCE_MS);
  await settleApp();
}

test('typing sends one request, for the trimmed final text', async () => {
  await openSearch();
  await enterText('Search messages', 'p');
  await enterText('Search messages', 'pan');
  await submitQuery('pancake ');

  const searches = harness.transport.requests.filter(({ path }) => path === '/messages/search');
  expect(searches.map(({ params }) => params.query)).toEqual(['pancake']);
});

test('a response that a deletion overtook does not show the deleted text', async () => {
  const message = harness.server.postMessage('family', 'The surprise is a cat');
  await openSearch();
  const responses = harness.transport.holdPackets('GET /messages/search');
  await submitQuery('surprise');

  await settleApp(() => harness.server.deleteMessage(message.id));
  await settleApp(() => responses[0]!.deliver());

  expect(screen.getByText('No results')).toBeVisible();
});

test('an edit replaces the text of a result', async () => {
  const message = harness.server.postMessage('family', 'Lunch at noon');
  await openSearch();
  await submitQuery('lunch');

  await settleApp(() => harness.server.editMessage(message.id, 'Lunch at one'));

  expect(screen.getByText('Lunch at one')).toBeVisible();
});
