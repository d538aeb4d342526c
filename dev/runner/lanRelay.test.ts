/** @jest-environment node */
import { once } from 'node:events';
import { createServer, get } from 'node:http';

import { startLanRelay } from './lanRelay';

let api;
let relay;

beforeAll(async () => {
  api = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  await once(api, 'listening');
  relay = await startLanRelay('127.0.0.1', 0, `http://127.0.0.1:${api.address().port}`);
});

afterAll(() => [relay, api].forEach(server => server.close().closeAllConnections()));

async function getStatus(path) {
  const request = get({ host: '127.0.0.1', port: relay.address().port, path });
  const [response] = await once(request, 'response');
  return response.resume().statusCode;
}

test.each(['/devices', '/media/0b7e-41/stream?leaseId=1'])('forwards %s', async path => {
  expect(await getStatus(path)).toBe(200);
});

test.each(['/dev/inbox', '/%64ev/inbox', '//dev/inbox', '/me/../dev/inbox'])(
  'does not forward %s',
  async path => {
    expect(await getStatus(path)).toBe(404);
  },
);
