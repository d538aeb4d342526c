import { fireEvent, screen } from '@testing-library/react-native';

import {
  getIsoTimeAfter,
  HOUR_MS,
  listStoredPaths,
  postMedia,
  setDownloadAccess,
} from '@test-utils/mediaFixtures';
import { pressControl, renderApp, settleApp } from '@test-utils/renderApp';
import { type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const VIDEO = {
  kind: 'video',
  fileName: 'trip.mp4',
  mimeType: 'video/mp4',
  durationSec: 65,
} as const;
const VIEW_ONCE = { viewOnce: true, viewOnceState: 'unopened' } as const;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(async () => {
  harness.server.interceptRequest = ({ path }) =>
    path.endsWith('/lease') ? { status: 204 } : undefined;
  await harness.signIn();
});

async function openViewer(bubbleName: string | RegExp = 'Video from Omar, 1:05') {
  await renderApp(harness);
  await pressControl(/^family/);
  await pressControl(bubbleName);
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
}

function listLeaseRequests() {
  return harness.transport.requests
    .filter(({ path }) => path.endsWith('/lease'))
    .map(({ method, path }) => `${method} ${path}`);
}

test('view-once media closes and ends its lease when the app goes to the background', async () => {
  postMedia(harness, VIDEO, VIEW_ONCE);
  await openViewer(/Tap to open/);
  fireEvent(screen.getByTestId('video-view'), 'load', 65);
  expect(listLeaseRequests()).toEqual([]);

  await settleApp(() => harness.platform.lifecycle.setForeground(false));

  expect(screen.queryByTestId('video-view')).toBeNull();
  expect(listLeaseRequests()).toEqual(['DELETE /media/media-1/lease']);
});

test('a view-once video keeps its lease id for a retry', async () => {
  postMedia(harness, VIDEO, VIEW_ONCE);
  await openViewer(/Tap to open/);
  const { url } = screen.getByTestId('video-view').props.source;
  fireEvent(screen.getByTestId('video-view'), 'error');

  await pressControl('Retry');

  expect(url).toMatch(/\/stream\?leaseId=[0-9a-f-]{36}$/);
  expect(screen.getByTestId('video-view').props.source.url).toBe(url);
});

test('view-once media that is still loading keeps its lease in the background', async () => {
  postMedia(harness, VIDEO, VIEW_ONCE);
  await openViewer(/Tap to open/);
  const { url } = screen.getByTestId('video-view').props.source;

  await settleApp(() => harness.platform.lifecycle.setForeground(false));
  await settleApp(() => harness.platform.lifecycle.setForeground(true));
  await pressControl(/Tap to open/);

  expect(listLeaseRequests()).toEqual([]);
  expect(screen.getByTestId('video-view').props.source.url).toBe(url);
});

test('view-once media that never arrived reads "Opened" after the lease duration', async () => {
  const message = postMedia(harness, VIDEO, VIEW_ONCE);
  await openViewer(/Tap to open/);
  await settleApp(() =>
    harness.services.sync.applyMessage({ ...message, viewOnceState: 'opened', revision: 2 }),
  );
  await pressControl('Close');
  expect(screen.queryByText('Opened')).toBeNull();

  await settleApp(() => harness.setOnline(false), HOUR_MS / 6);

  expect(screen.getByText('Opened')).toBeTruthy();
});

test('a retry resumes a video at the position where it failed', async () => {
  postMedia(harness, VIDEO);
  await openViewer();
  fireEvent(screen.getByTestId('video-view'), 'load', 65);
  fireEvent(screen.getByTestId('video-view'), 'progress', 40);
  fireEvent(screen.getByTestId('video-view'), 'error');

  await pressControl('Retry');
  fireEvent(screen.getByTestId('video-view'), 'load', 65);

  expect(harness.platform.mediaViews.seekPositionsSec).toEqual([40]);
});

test('the viewer closes when the message is deleted', async () => {
  const { id } = postMedia(harness, VIDEO);
  await openViewer();

  await settleApp(() => harness.server.deleteMessage(id));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('the viewer closes when the user is removed from the group', async () => {
  postMedia(harness, VIDEO);
  await openViewer();

  await settleApp(() => harness.server.leaveGroup('family'));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('media that expires while offline closes, and its bubble keeps the caption', async () => {
  postMedia(harness, { ...VIDEO, expiresAt: getIsoTimeAfter(HOUR_MS / 60) }, { text: 'The lake' });
  await openViewer();

  await settleApp(() => harness.setOnline(false), HOUR_MS / 60);
  await settleApp(undefined, 6000);

  expect(screen.queryByTestId('video-view')).toBeNull();
  expect(screen.getByText('Media expired')).toBeTruthy();
  expect(screen.getByLabelText(/^Omar, The lake, /)).toBeTruthy();
});

test('the viewer shows the expiry date', async () => {
  postMedia(harness, { ...VIDEO, expiresAt: '2027-04-08T12:00:00Z' });

  await openViewer();

  expect(screen.getByText('Expires in 30 days, on 8 April')).toBeTruthy();
});

test('Download exports the file and keeps no copy', async () => {
  await setDownloadAccess(harness, true);
  postMedia(harness, { ...VIDEO, hasThumbnail: false });
  await openViewer();

  await pressControl('Download');

  expect(harness.platform.files.exportedFiles).toMatchObject([{ fileName: 'trip.mp4' }]);
  expect(listStoredPaths(harness)).toEqual([]);
});

test('Play restarts a video that has ended', async () => {
  postMedia(harness, VIDEO);
  await openViewer();
  fireEvent(screen.getByTestId('video-view'), 'load', 65);
  fireEvent(screen.getByTestId('video-view'), 'end');

  await pressControl('Play');

  expect(harness.platform.mediaViews.seekPositionsSec).toEqual([0]);
  expect(screen.getByTestId('video-view').props.isPaused).toBe(false);
});

test('a PDF with a password says so', async () => {
  postMedia(harness, { kind: 'pdf', fileName: 'Bank.pdf', hasThumbnail: false });
  await openViewer('Bank.pdf, PDF · 1 KB');

  fireEvent(screen.getByTestId('pdf-view'), 'error', 'password');

  expect(screen.getByText(/locked with a password/)).toBeTruthy();
});

test('the viewer loads the next gallery page before reaching it', async () => {
  const [older, newer] = [
    postMedia(harness, { ...VIDEO, durationSec: 7 }),
    postMedia(harness, VIDEO),
  ];
  harness.server.interceptRequest = ({ path, params }) => {
    const page =
      params.beforeSequence === 2
        ? { messages: [older], hasMore: false }
        : { messages: [newer], hasMore: true };
    return path.endsWith('/gallery') ? { status: 200, data: page } : undefined;
  };
  await renderApp(harness);
  for (const name of [/^family/, /group info/, /Gallery/, 'Video from Omar, 1:05'])
    await pressControl(name);

  await pressControl('Next');

  expect(screen.getByTestId('video-view').props.source.url).toBe(
    'https://porch.test/media/media-1/stream',
  );
});
