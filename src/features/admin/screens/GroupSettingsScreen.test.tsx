import { screen } from '@testing-library/react-native';

import { createErrorResponse, OTHER_USER_ID } from '@test-utils/FakeChatServer';
import { pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const MEMBER_PATH = `/admin/groups/cousins/members/${OTHER_USER_ID}`;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

/** Opens the settings of a group whose server saves rule changes and refuses member changes. */
async function openGroupSettings() {
  const group = {
    id: 'cousins',
    name: 'Cousins',
    postingPolicy: 'all',
    allowedMedia: ['photo'],
    retentionDays: null,
    members: [{ userId: OTHER_USER_ID, displayName: 'Omar', status: 'active', canDownload: false }],
  };
  harness.server.user.role = 'admin';
  harness.server.interceptRequest = ({ method, path, body }) => {
    if (!path.startsWith('/admin/')) return undefined;
    if (path === MEMBER_PATH) return createErrorResponse(503, 'service_unavailable');
    if (method === 'PATCH') return { status: 200, data: Object.assign(group, body) };
    return { status: 200, data: { groups: [group], users: [], invitations: [], devices: [] } };
  };
  await harness.signIn();
  await renderApp(harness);
  await pressControl('Admin', 'tab');
  await pressControl('Groups', 'radio');
  await pressControl(/Cousins/);
}

test('a refetch does not revert a pending change', async () => {
  await openGroupSettings();
  harness.transport.holdPackets(`PUT ${MEMBER_PATH}`);
  await pressControl('Omar can download', 'switch');

  await settleApp(() => harness.transport.sendToApp({ type: 'admin.changed' }));

  expect(screen.getByRole('switch', { name: 'Omar can download' })).toBeChecked();
});

test('a failed change reverts itself and keeps the change queued behind it', async () => {
  await openGroupSettings();
  const responses = harness.transport.holdPackets(`PUT ${MEMBER_PATH}`);
  await pressControl('Omar can download', 'switch');
  await pressControl('Videos', 'checkbox');

  await settleApp(() => responses[0]!.deliver());

  expect(screen.getByRole('switch', { name: 'Omar can download' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Videos' })).toBeChecked();
});
