import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { openMemberCache } from './member-cache';
import { handDeviceTo, lastHolder } from './member-storage';
import { CACHE_LIMITS, openOfflineCache } from './offline-cache';

const disk = new Map();
const open = (userId = 'ada') => openOfflineCache(userId, 'copies');
const pathOf = (key) => `member/ada/copies/${key}`;
const bytesOnDisk = () => [...disk.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
const fault = new Error('disk I/O error');

function mendDevice() {
  jest.spyOn(AsyncStorage, 'getItem').mockImplementation(async (key) => disk.get(key) ?? null);
  jest.spyOn(AsyncStorage, 'setItem').mockImplementation(async (key, value) => void disk.set(key, value));
  jest.spyOn(AsyncStorage, 'removeItem').mockImplementation(async (key) => void disk.delete(key));
  jest.spyOn(AsyncStorage, 'getAllKeys').mockImplementation(async () => [...disk.keys()]);
  jest
    .spyOn(AsyncStorage, 'multiRemove')
    .mockImplementation(async (keys) => keys.forEach((key) => disk.delete(key)));
}

beforeEach(async () => {
  disk.clear();
  mendDevice();
  let now = Date.UTC(2027, 0, 1);
  jest.spyOn(Date, 'now').mockImplementation(() => now++);
  await handDeviceTo('ada');
});
afterEach(() => jest.restoreAllMocks());

test('any text comes back as it was saved, after a restart', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), fc.string({ unit: 'binary' }), async (key, value) => {
      await open().setItem(key, value);
      expect(await open().getItem(key)).toBe(value);
    }),
  ));

test('it stays within its size and keeps the newest copy, through any writes, removals and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          key: fc.constantFrom(...'abcdefghij'),
          kilobytes: fc.constantFrom(0, 1, 300, 600, 990),
          restart: fc.boolean(),
        }),
        { minLength: 10, maxLength: 16 },
      ),
      async (steps) => {
        disk.clear();
        let cache = open();
        for (const { key, kilobytes, restart } of steps) {
          if (restart) cache = open();
          const value = kilobytes > 0 ? '🌄'.repeat(kilobytes * 250) : null;
          await (value ? cache.setItem(key, value) : cache.removeItem(key));
          expect(bytesOnDisk()).toBeLessThanOrEqual(CACHE_LIMITS.totalBytes);
          expect((await cache.getItem(key)) === value).toBe(true);
        }
      },
    ),
    { numRuns: 5 },
  ));

test('the copies saved longest ago go first, also when many are saved at once', async () => {
  const large = 'x'.repeat(900_000);
  const first = open();
  await Promise.all([...'abca'].map((key) => first.setItem(key, large)));
  const restarted = open();
  await Promise.all([...'de'].map((key) => restarted.setItem(key, large)));
  expect([...disk.keys()].sort()).toEqual([...'ade'].map(pathOf));
});

test('a value too large to read back is not kept, and neither is the older one that it replaces', async () => {
  const cache = open();
  await cache.setItem('tile', 'old');
  await cache.setItem('tile', 'x'.repeat(CACHE_LIMITS.entryBytes));
  expect(disk.size).toBe(0);
});

test('a removal wins over a save that began before it', async () => {
  const cache = open();
  await Promise.all([cache.setItem('spot', 'withheld'), cache.removeItem('spot')]);
  expect(disk.size).toBe(0);
});

test.each([
  ['empty', () => ''],
  ['cut short', (stored) => stored.slice(0, -4)],
  ['changed in one character', (stored) => stored.replace('Heron', 'Heroo')],
  ['valid JSON of another shape', (stored) => stored.replace(/\{.*/, '[1]')],
  ['JSON without a seal', () => '{"name":"Heron Bench"}'],
  ['binary noise', () => '\u0000\uFFFD\u0007'],
  ['from another version', (stored) => stored.replace(/^v\d+/, 'v0')],
  ["another key's value", () => disk.get(pathOf('other'))],
])('an entry that is %s counts as none, and harms no other', async (_kind, damage) => {
  await open().setItem('spot', '{"name":"Heron Bench"}');
  await open().setItem('other', '[]');
  disk.set(pathOf('spot'), damage(disk.get(pathOf('spot'))));

  const cache = open();
  expect(await cache.getItem('spot')).toBeNull();
  await cache.setItem('spot', '1');
  expect(Object.fromEntries(await cache.entries())).toEqual({ other: '[]', spot: '1' });
});

test("another version's copies are cleared away", async () => {
  disk.set(pathOf('old'), 'v0@1#0:{}');
  await open().setItem('new', '1');
  expect([...disk.keys()]).toEqual([pathOf('new')]);
});

test('one entry that the device cannot read costs no other', async () => {
  await open().setItem('good', '1');
  disk.set(pathOf('huge'), 'unreadable');
  AsyncStorage.getItem.mockImplementation(async (key) =>
    key === pathOf('huge') ? Promise.reject(fault) : disk.get(key),
  );

  await open().setItem('new', '2');
  expect([...disk.keys()]).toEqual([pathOf('good'), pathOf('new')]);
});

test('on a full disk the outdated copy goes', async () => {
  const cache = open();
  await cache.setItem('circle', 'before the block');
  AsyncStorage.setItem.mockRejectedValue(fault);
  await cache.setItem('circle', 'after the block');
  expect(await cache.getItem('circle')).toBeNull();
});

test('while the device fails, reads still reach the server, and afterwards copies are kept again', async () => {
  const { queries, persister, copies } = openMemberCache('ada');
  for (const method of ['getItem', 'setItem', 'removeItem', 'getAllKeys'])
    AsyncStorage[method].mockRejectedValue(fault);

  await copies.setItem('spot', '1');
  await copies.removeItem('spot');
  expect([await copies.getItem('spot'), await copies.entries()]).toEqual([null, []]);
  const read = {
    queryKey: ['spot'],
    queryFn: () => 'fresh',
    persister: persister.persisterFn,
    gcTime: Infinity,
  };
  expect(await queries.fetchQuery(read)).toBe('fresh');
  await persister.removeQueries();

  mendDevice();
  await copies.setItem('spot', '2');
  expect(await copies.getItem('spot')).toBe('2');
});

test('deleting something drops the saved queries that hold it, and no others', async () => {
  const { queries, persister, copies, forgetCopiesOf } = openMemberCache('ada');
  for (const id of ['deleted', 'standing']) {
    queries.setQueryData([id], { items: [{ id }] });
    await persister.persistQueryByKey([id], queries);
  }
  queries.clear();
  await forgetCopiesOf('deleted');
  expect((await copies.entries()).map(([key]) => key)).toEqual(['query-["standing"]']);
});

test("another account sees none of the first one's copies, and its sign-in wipes them", async () => {
  await open().setItem('spot', '1');
  expect([await open('adam').getItem('spot'), await lastHolder()]).toEqual([null, 'ada']);
  await handDeviceTo('adam');
  expect(disk.size).toBe(0);
});

test("sign-out wipes the member's data, late replies included, and leaves the device's settings", async () => {
  const { copies, essentials } = openMemberCache('ada');
  disk.set('device/theme', 'dark');
  await essentials.setItem('account', '{}');
  await Promise.all([copies.setItem('under way', '1'), handDeviceTo(null)]);
  await copies.setItem('late', '1');
  expect([[...disk.keys()], await lastHolder()]).toEqual([['device/theme'], undefined]);
});
