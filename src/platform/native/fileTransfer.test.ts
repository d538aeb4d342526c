import '@test-utils/nativeLibraries';

import BlobUtil from 'react-native-blob-util';

import { createFileTransfer } from './fileTransfer';

const STORED_PATH = '/app/Documents/porchlight/files/media/1.pdf';
const transfer = createFileTransfer(Promise.resolve());

/** Starts a transfer, and returns the controls of the native task once it has been requested. */
async function startTransfer(start) {
  const controller = new AbortController();
  const onProgress = jest.fn();
  const task = {};
  BlobUtil.config.mockImplementationOnce(({ path }) => ({
    fetch: (_method, _url, headers, body) => {
      task.headers = headers;
      task.body = body && BlobUtil.readFile(body.replace('wrapped:', ''));
      const promise = new Promise((resolve, reject) => {
        task.fail = reject;
        task.respond = (status, text, responseHeaders) => {
          BlobUtil.writeFile(path, text);
          resolve({ info: () => ({ status, headers: responseHeaders }) });
        };
      });
      const setListener = listener => (task.reportProgress = listener);
      const cancel = () => task.fail(new Error('canceled'));
      return Object.assign(promise, { cancel, progress: setListener, uploadProgress: setListener });
    },
  }));
  const headers = { Authorization: 'Bearer token' };
  const result = start({
    url: 'https://family.test',
    headers,
    signal: controller.signal,
    onProgress,
  });
  result.catch(() => {});
  await jest.advanceTimersByTimeAsync(0);
  return { task, result, controller, onProgress };
}

function startUpload(fileName = 'Plan.pdf') {
  BlobUtil.writeFile(STORED_PATH, '%PDF');
  return startTransfer(request =>
    transfer.uploadMultipart(request, [
      { name: 'groupId', value: 'family' },
      { name: 'file', path: 'media/1.pdf', fileName, mimeType: 'application/pdf' },
    ]),
  );
}

const startDownload = () => startTransfer(request => transfer.downloadFile(request, 'media/1.pdf'));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('upload', () => {
  test('streams the parts in order, with the credentials', async () => {
    const { task } = await startUpload();

    const [, boundary] = task.headers['Content-Type'].split('multipart/form-data; boundary=');
    expect(task.headers).toMatchObject({
      Authorization: 'Bearer token',
      'Transfer-Encoding': 'chunked',
    });
    expect(task.body.replaceAll(boundary, 'B').split('\r\n')).toEqual([
      '--B',
      'Content-Disposition: form-data; name="groupId"',
      '',
      'family',
      '--B',
      `Content-Disposition: form-data; name="file"; filename*=UTF-8''Plan.pdf`,
      'Content-Type: application/pdf',
      '',
      '%PDF',
      '--B--',
      '',
    ]);
  });

  test.each([
    ['Рецепт 100% #2.pdf', '%D0%A0%D0%B5%D1%86%D0%B5%D0%BF%D1%82%20100%25%20%232.pdf'],
    [`Mum's "pie" (1)\r\n.pdf`, 'Mum%27s%20%22pie%22%20%281%29%0D%0A.pdf'],
  ])('encodes the file name %j', async (fileName, expected) => {
    const { task } = await startUpload(fileName);

    expect(task.body).toContain(`filename*=UTF-8''${expected}\r\n`);
  });

  test('reports progress although iOS gives no total', async () => {
    const { task, onProgress } = await startUpload();

    task.reportProgress(task.body.length / 2, -1);

    expect(onProgress).toHaveBeenCalledWith(0.5);
  });

  test('resolves a refusal with its body and Retry-After', async () => {
    const { task, result } = await startUpload();

    task.respond(429, '{"code":"rate_limited"}', { 'Retry-After': '7' });

    expect(await result).toEqual({
      status: 429,
      body: '{"code":"rate_limited"}',
      retryAfterSeconds: 7,
    });
  });

  test('an abort rejects and leaves no copy of the file', async () => {
    const { result, controller } = await startUpload();

    controller.abort();

    await expect(result).rejects.toThrow('canceled');
    expect(BlobUtil.listFilePaths()).toEqual([STORED_PATH]);
  });
});

describe('download', () => {
  test('stores a complete response', async () => {
    const { task, result } = await startDownload();

    task.respond(200, '%PDF', { 'content-length': '4' });

    expect(await result).toEqual({ status: 200, body: '' });
    expect(BlobUtil.listFilePaths()).toEqual([STORED_PATH]);
  });

  test('returns the body of a refusal and stores nothing', async () => {
    const { task, result } = await startDownload();

    task.respond(410, '{"code":"media_expired"}');

    expect(await result).toEqual({ status: 410, body: '{"code":"media_expired"}' });
    expect(BlobUtil.listFilePaths()).toEqual([]);
  });

  test('rejects a truncated file and stores nothing', async () => {
    const { task, result } = await startDownload();

    task.respond(200, '%P', { 'Content-Length': '4' });

    await expect(result).rejects.toThrow('sizeBytes=2 expectedBytes=4');
    expect(BlobUtil.listFilePaths()).toEqual([]);
  });

  test('rejects after 60 s without progress', async () => {
    const { result } = await startDownload();

    await jest.advanceTimersByTimeAsync(60_000);

    await expect(result).rejects.toThrow('canceled');
  });

  test('progress extends the timeout', async () => {
    const { task, result } = await startDownload();
    await jest.advanceTimersByTimeAsync(50_000);
    task.reportProgress(1, 4);
    await jest.advanceTimersByTimeAsync(50_000);

    task.respond(200, '%PDF');

    expect((await result).status).toBe(200);
  });
});
