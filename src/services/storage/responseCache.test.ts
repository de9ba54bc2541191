import { createFakeDevice } from '@/dev/testing/fakeDevice';
import { openResponseCache } from './responseCache';
import { createScopedStorage } from './scopedStorage';

function openCache(device = createFakeDevice()) {
  return openResponseCache('scope', createScopedStorage('scope'), device);
}

async function writeBody(cache, url, body) {
  cache.write(url, body);
  await jest.advanceTimersByTimeAsync(0);
}

it('keeps a body over 256 KB in a file that a later session reads', async () => {
  const device = createFakeDevice();
  const body = '报'.repeat(100_000);
  await writeBody(await openCache(device), '/large', body);

  expect(device.fileStore.files.size).toBe(1);
  expect(await (await openCache(device)).read('/large')).toBe(body);
});

it('evicts the least recently used of more than 500 entries', async () => {
  const cache = await openCache();
  for (let index = 0; index < 500; index += 1) await writeBody(cache, `/${index}`, index);
  await cache.read('/0');

  await writeBody(cache, '/500', 500);

  expect([await cache.read('/0'), await cache.read('/1')]).toEqual([0, undefined]);
});
