import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const SIX_HOURS_MS = 6 * 60 * 60 * 1000;
const ROUNDED_REPORT = { locationConsent: true, latitude: 45.5, longitude: -122.7 };

let harness: ServicesHarness;

setUpHarness(newHarness => {
  harness = newHarness;
  harness.platform.location.isGranted = true;
  harness.platform.location.coordinates = { latitude: 45.5231, longitude: -122.6765 };
});

function listReports() {
  const { requests } = harness.transport;
  return requests.filter(({ path }) => path === '/devices/location').map(({ body }) => body);
}

async function setConsent(hasConsent: boolean) {
  await harness.services.session.setLocationConsent(hasConsent);
  await advanceClock();
}

async function signInWithConsent(hasConsent: boolean) {
  await harness.services.session.startSession(harness.server.createSession());
  await setConsent(hasConsent);
}

async function resumeAfter(durationMs: number) {
  harness.platform.lifecycle.setForeground(false);
  jest.setSystemTime(Date.now() + durationMs);
  harness.platform.lifecycle.setForeground(true);
  await advanceClock();
}

test('coordinates are rounded to one decimal before upload', async () => {
  await signInWithConsent(true);

  expect(listReports()).toEqual([ROUNDED_REPORT]);
});

test('no coordinates are sent without consent, even with the OS permission', async () => {
  await signInWithConsent(false);
  await resumeAfter(SIX_HOURS_MS);

  expect(listReports()).toEqual([{ locationConsent: false }]);
});

test('a resume just before six hours sends nothing', async () => {
  await signInWithConsent(true);
  await resumeAfter(SIX_HOURS_MS - 1);

  expect(listReports()).toHaveLength(1);
});

test('a resume after six hours sends the location again', async () => {
  await signInWithConsent(true);
  await resumeAfter(SIX_HOURS_MS);

  expect(listReports()).toHaveLength(2);
});

test('the six-hour limit survives a relaunch', async () => {
  await signInWithConsent(true);
  await harness.relaunch();

  expect(listReports()).toHaveLength(1);
});

test('a missing fix is tried again on the next resume', async () => {
  harness.platform.location.isGranted = false;
  await signInWithConsent(true);
  harness.platform.location.isGranted = true;
  await resumeAfter(1000);

  expect(listReports()).toEqual([{ locationConsent: true }, ROUNDED_REPORT]);
});

test('a withdrawal made offline reaches the server after a relaunch', async () => {
  await signInWithConsent(true);
  await harness.setOnline(false);
  await setConsent(false);
  harness.kill();
  await harness.setOnline(true);
  await harness.launch();

  expect(listReports()).toEqual([ROUNDED_REPORT, { locationConsent: false }]);
});

test('a withdrawal is sent even when the response to the consent was lost', async () => {
  await signInWithConsent(false);
  const responses = harness.transport.holdPackets('POST /devices/location');
  await setConsent(true);
  harness.transport.stopHoldingPackets();
  responses[0].fail();
  await setConsent(false);

  expect(listReports().at(-1)).toEqual({ locationConsent: false });
});

test('a fix that arrives after a withdrawal is discarded', async () => {
  let deliverFix = () => {};
  harness.platform.location.getCoordinates = () =>
    new Promise(resolve => (deliverFix = () => resolve({ latitude: 1, longitude: 2 })));
  await signInWithConsent(true);
  await setConsent(false);
  deliverFix();
  await advanceClock();

  expect(listReports()).toEqual([{ locationConsent: false }]);
});
