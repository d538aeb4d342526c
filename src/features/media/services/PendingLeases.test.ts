import { postMedia } from '@test-utils/mediaFixtures';
import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

import { getPendingLeases } from './PendingLeases';

const MINUTE_MS = 60_000;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));

beforeEach(async () => {
  await harness.signIn();
  const message = postMedia(harness, {}, { viewOnce: true, viewOnceState: 'unopened' });
  getPendingLeases(harness.services).addLease(message, 'lease-1');
});

function findLeaseId() {
  return getPendingLeases(harness.services).findLeaseId('media-1');
}

test('a pending lease survives a relaunch', async () => {
  await harness.relaunch();

  expect(findLeaseId()).toBe('lease-1');
});

test('a lease whose media arrived does not survive a relaunch', async () => {
  getPendingLeases(harness.services).removeLease('media-1');

  await harness.relaunch();

  expect(findLeaseId()).toBeUndefined();
});

test('a relaunch does not extend a lease', async () => {
  await advanceClock(9 * MINUTE_MS);
  await harness.relaunch();

  await advanceClock(MINUTE_MS);

  expect(findLeaseId()).toBeUndefined();
});

test('a lease that expired while the app was closed is erased at launch', async () => {
  harness.kill();
  await advanceClock(10 * MINUTE_MS);

  await harness.launch();

  expect(harness.getCacheContents()).not.toContain('lease-1');
});

test('a lease does not survive a sign-out', async () => {
  await harness.services.session.signOut();

  await harness.signIn();

  expect(findLeaseId()).toBeUndefined();
});
