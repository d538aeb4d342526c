import { FakeEncryptedCache } from './storage';

async function createCache(keys: string[]) {
  const cache = new FakeEncryptedCache();
  await cache.writeBatch(keys.map(key => ({ type: 'put', key, value: '' })));
  return cache;
}

test('readRange returns the last entries below beforeKey in ascending order', async () => {
  const cache = await createCache(['a/3', 'a/1', 'b/1', 'a/4', 'a/2']);

  const entries = await cache.readRange({ prefix: 'a/', beforeKey: 'a/4', limit: 2 });

  expect(entries.map(entry => entry.key)).toEqual(['a/2', 'a/3']);
});

test('deletePrefix keeps the entries of other prefixes', async () => {
  const cache = await createCache(['a/1', 'a/2', 'b/1']);

  await cache.writeBatch([{ type: 'deletePrefix', prefix: 'a/' }]);

  expect([...cache.entries.keys()]).toEqual(['b/1']);
});
