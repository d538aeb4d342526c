import { advanceClock, type ServicesHarness, setUpHarness } from '@test-utils/ServicesHarness';

const MINUTE_MS = 60_000;

let harness: ServicesHarness;
setUpHarness(newHarness => (harness = newHarness));
beforeEach(() => harness.signIn());

function enqueueText(text: string) {
  return harness.services.outbox.enqueueMessage({ groupId: 'family', text });
}

function getServerTexts() {
  return harness.server.listMessages('family').map(({ text }) => text);
}

function getStates() {
  return harness.getOutboxEntries().map(({ state }) => state);
}

function countSendFrames() {
  return harness.transport.sentFrames.filter(({ type }) => type === 'message.send').length;
}

describe('text', () => {
  test('shows a message exactly once while it changes from pending to sent', async () => {
    await harness.openConversation();
    enqueueText('hello');
    const bubbleCounts = new Set();

    for (let microtaskCount = 0; microtaskCount < 100; microtaskCount++) {
      bubbleCounts.add(harness.getOutboxEntries().length + harness.getDisplayedTexts().length);
      await Promise.resolve();
    }

    expect(harness.getDisplayedTexts()).toEqual(['hello']);
    expect([...bubbleCounts]).toEqual([1]);
  });

  test('stores one message when the ack is lost and the server restarts', async () => {
    harness.transport.interceptPacket = ({ label }) =>
      ['message.ack', 'message.new'].includes(label);
    enqueueText('hello');
    await advanceClock();

    harness.transport.stopHoldingPackets();
    harness.transport.closeSocket(1001);
    await advanceClock(2000);

    expect(getServerTexts()).toEqual(['hello']);
    expect(harness.getOutboxEntries()).toEqual([]);
  });

  test('keeps the order of offline messages when the first attempt fails', async () => {
    await harness.setOnline(false);
    ['flour', 'eggs', 'milk'].forEach(enqueueText);
    harness.transport.holdPackets('message.send');
    await harness.setOnline(true);

    harness.transport.stopHoldingPackets();
    await advanceClock(2000);

    expect(getServerTexts()).toEqual(['flour', 'eggs', 'milk']);
  });

  test('keeps the queue order across a relaunch when the clock moves back', async () => {
    await harness.setOnline(false);
    enqueueText('first');
    jest.setSystemTime(new Date('2027-03-07T12:00:00Z'));
    enqueueText('second');
    await harness.relaunch();

    await harness.setOnline(true);

    expect(getServerTexts()).toEqual(['first', 'second']);
  });

  test('shows a reply last when the clock is two days slow', async () => {
    harness.server.postMessage('family', 'question');
    await harness.openConversation();
    jest.setSystemTime(new Date('2027-03-07T12:00:00Z'));

    enqueueText('answer');
    await advanceClock();

    expect(harness.getDisplayedTexts()).toEqual(['question', 'answer']);
  });

  test('repeats an unanswered send after 2, 4, 8, 16, 32, 60 and 60 seconds', async () => {
    const startMs = Date.now();
    const sendTimesSec = [];
    harness.transport.interceptPacket = ({ label }) =>
      label === 'message.send' && sendTimesSec.push((Date.now() - startMs) / 1000) > 0;

    enqueueText('hello');
    await advanceClock(182_000);

    expect(sendTimesSec).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  test('marks a message failed after exactly 10 minutes', async () => {
    await harness.setOnline(false);
    enqueueText('hello');

    await advanceClock(10 * MINUTE_MS - 1);
    expect(getStates()).toEqual(['pending']);
    await advanceClock(1);
    expect(getStates()).toEqual(['failed']);
  });

  test('sends a failed message only when the user retries', async () => {
    await harness.setOnline(false);
    const clientId = enqueueText('hello');
    await advanceClock(10 * MINUTE_MS);
    await harness.setOnline(true);
    expect(getServerTexts()).toEqual([]);

    harness.services.outbox.retryEntry(clientId);
    await advanceClock();

    expect(getServerTexts()).toEqual(['hello']);
  });

  test('keeps the text and error code of a rejected message', async () => {
    harness.server.joinGroup('family', { postingAllowed: false });

    enqueueText('hello');
    await advanceClock(MINUTE_MS);

    expect(harness.getOutboxEntries()).toMatchObject([
      { text: 'hello', state: 'rejected', errorCode: 'posting_forbidden' },
    ]);
    expect(countSendFrames()).toBe(1);
  });

  test.each([
    { status: 429, code: 'rate_limited', retryAfterSeconds: 30, delayMs: 30_000 },
    { status: 503, code: 'service_unavailable', retryAfterSeconds: undefined, delayMs: 2_000 },
  ] as const)('retries $delayMs ms after a $status', async ({ delayMs, ...rejection }) => {
    harness.transport.holdPackets('message.send');
    const clientId = enqueueText('hello');
    harness.transport.stopHoldingPackets();

    harness.transport.sendToApp({ type: 'message.rejected', data: { clientId, ...rejection } });

    await advanceClock(delayMs - 1);
    expect(getServerTexts()).toEqual([]);
    await advanceClock(1);
    expect(getServerTexts()).toEqual(['hello']);
  });

  test('never sends a discarded message', async () => {
    await harness.setOnline(false);
    harness.services.outbox.discardEntry(enqueueText('hello'));
    await harness.relaunch();

    await harness.setOnline(true);

    expect(getServerTexts()).toEqual([]);
  });
});

describe('attachments', () => {
  const UPLOADED = { status: 201, body: '{"id":"media-1"}' };

  function enqueueVideo(name = 'video') {
    const [path, thumbnailPath] = [`outbox/${name}.mp4`, `outbox/${name}.jpg`];
    [path, thumbnailPath].forEach(filePath => harness.platform.files.addFile(filePath));
    const file = { fileName: 'Beach.mp4', mimeType: 'video/mp4', sizeBytes: 1000 };
    return harness.services.outbox.enqueueMessage({
      groupId: 'family',
      text: name,
      attachment: { kind: 'video', path, thumbnailPath, ...file },
    });
  }

  test('uploads the parts in order, then sends the media id', async () => {
    harness.platform.fileTransfer.respondToUpload = () => UPLOADED;

    enqueueVideo();
    await advanceClock();

    const [{ request, parts }] = harness.platform.fileTransfer.uploads;
    expect(request.url).toBe('https://porch.test/media');
    expect(parts.map(({ name }) => name)).toEqual(['groupId', 'thumbnail', 'file']);
    expect(harness.server.listMessages('family')).toMatchObject([
      { kind: 'video', mediaId: 'media-1' },
    ]);
  });

  test('deletes the files once the message is sent', async () => {
    harness.platform.fileTransfer.respondToUpload = () => UPLOADED;

    enqueueVideo();
    await advanceClock();

    expect(harness.platform.files.files.size).toBe(0);
  });

  test('sends later text during an upload', async () => {
    enqueueVideo();

    enqueueText('later');
    await advanceClock();

    expect(getServerTexts()).toEqual(['later']);
  });

  test('keeps a progressing upload, and the one waiting behind it, pending past 10 minutes', async () => {
    enqueueVideo('first');
    enqueueVideo('second');

    for (let minute = 1; minute <= 15; minute++) {
      await advanceClock(MINUTE_MS);
      harness.platform.fileTransfer.uploads[0].request.onProgress(minute / 20);
    }

    expect(getStates()).toEqual(['pending', 'pending']);
    expect(harness.platform.fileTransfer.uploads).toHaveLength(1);
    expect(harness.services.outbox.progressStore.getState().fraction).toBe(0.75);
  });

  test('fails an upload that makes no progress', async () => {
    enqueueVideo();

    await advanceClock(13 * MINUTE_MS);

    expect(getStates()).toEqual(['failed']);
  });

  test('aborts a discarded upload and deletes its files', async () => {
    const clientId = enqueueVideo();
    await advanceClock();

    harness.services.outbox.discardEntry(clientId);
    await advanceClock();

    expect(harness.platform.fileTransfer.uploads[0].request.signal.aborted).toBe(true);
    expect(harness.platform.files.files.size).toBe(0);
  });

  test('sends one message when the app is relaunched an hour after a kill during the upload', async () => {
    enqueueVideo();
    await advanceClock();
    harness.kill();
    await advanceClock(60 * MINUTE_MS);
    harness.platform.fileTransfer.respondToUpload = () => UPLOADED;

    await harness.launch();

    expect(getServerTexts()).toEqual(['video']);
  });

  test('does not upload again when the app is killed after the upload', async () => {
    harness.platform.fileTransfer.respondToUpload = () => UPLOADED;
    harness.transport.holdPackets('message.send');
    enqueueVideo();
    await advanceClock();
    harness.transport.stopHoldingPackets();

    await harness.relaunch();

    expect(getServerTexts()).toEqual(['video']);
    expect(harness.platform.fileTransfer.uploads).toHaveLength(1);
  });

  test('retries after a 502 with an HTML body', async () => {
    const responses = [{ status: 502, body: '<html>Bad Gateway</html>' }, UPLOADED];
    harness.platform.fileTransfer.respondToUpload = () => responses.shift();

    enqueueVideo();
    await advanceClock(2000);

    expect(getServerTexts()).toEqual(['video']);
  });

  test.each([
    { status: 422, body: '{"code":"media_too_long"}', errorCode: 'media_too_long' },
    { status: 413, body: '<html>Too large</html>', errorCode: 'media_too_large' },
  ])('rejects a $status as $errorCode', async ({ status, body, errorCode }) => {
    harness.platform.fileTransfer.respondToUpload = () => ({ status, body });

    enqueueVideo();
    await advanceClock();

    expect(harness.getOutboxEntries()).toMatchObject([{ state: 'rejected', errorCode }]);
  });

  test('deletes outbox files without an entry at launch', async () => {
    harness.platform.files.addFile('outbox/orphan.jpg');
    enqueueVideo();

    await harness.relaunch();

    expect([...harness.platform.files.files.keys()]).toEqual([
      'outbox/video.mp4',
      'outbox/video.jpg',
    ]);
  });
});
