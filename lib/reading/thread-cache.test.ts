import AsyncStorage from '@react-native-async-storage/async-storage';

import { useProfileStore } from '@/lib/stores/profile-store';
import { clearUserData } from '@/lib/stores/user-store';
import { buildCard, buildProfile } from '@/test/factories';
import { getFakeServices } from '@/test/fake-services';
import { buildBody, buildThread } from '@/test/thread-factories';

import {
  MAX_CACHE_BYTES,
  MAX_CACHED_THREAD_COUNT,
  readCachedThread,
  writeCachedThread,
} from './thread-cache';

const listEntries = () => getFakeServices().fileCache.listEntries();

function buildLargeThread(length: number) {
  const content = { html: 'x'.repeat(length), has_own_colors: false };
  return buildThread({ body: buildBody({ content }) });
}

beforeEach(() => useProfileStore.setState({ profile: buildProfile() }));

test('a new revision replaces the stored thread', async () => {
  const card = buildCard();
  const newerThread = buildThread({ card: { ...card, message_count: 2 } });

  await writeCachedThread(buildThread({ card }));
  await writeCachedThread(newerThread);

  expect(await readCachedThread(card)).toEqual(newerThread);
  expect(await listEntries()).toHaveLength(1);
});

test('a thread with a login code is never stored', async () => {
  await writeCachedThread(buildThread({ has_login_code: true }));

  expect(await listEntries()).toEqual([]);
});

test('large bodies take none of the storage that the queue needs', async () => {
  await Promise.all([1, 2, 3].map(() => writeCachedThread(buildLargeThread(850_000))));

  expect(await listEntries()).toHaveLength(3);
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain('xxx');
});

test('the oldest thread is evicted past the count limit', async () => {
  const threads = Array.from({ length: MAX_CACHED_THREAD_COUNT + 1 }, () => buildThread());

  for (const thread of threads) await writeCachedThread(thread);

  expect(await readCachedThread(threads[0]!.card)).toBeNull();
  expect(await listEntries()).toHaveLength(MAX_CACHED_THREAD_COUNT);
});

test('the oldest thread is evicted past the size limit', async () => {
  const oldest = buildLargeThread(MAX_CACHE_BYTES / 2);

  await writeCachedThread(oldest);
  await writeCachedThread(buildLargeThread(MAX_CACHE_BYTES / 2));

  expect(await readCachedThread(oldest.card)).toBeNull();
});

test('a damaged file is a miss', async () => {
  const thread = buildThread();
  await writeCachedThread(thread);
  const [entry] = await listEntries();
  await getFakeServices().fileCache.writeText(entry!.key, '{"card":');

  expect(await readCachedThread(thread.card)).toBeNull();
});

test('sign-out deletes the threads and the downloads', async () => {
  await writeCachedThread(buildThread());

  await clearUserData();

  expect(await listEntries()).toEqual([]);
  expect(getFakeServices().files.removeDownloads).toHaveBeenCalled();
});
