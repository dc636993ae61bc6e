/** Threads stored on the phone, one file each, so that they open at once and offline. */
import type { Thread } from '@/lib/api/threads';
import type { Card, ThreadRef } from '@/lib/api/types';
import type { CacheEntry } from '@/lib/services/files';
import { getServices } from '@/lib/services/registry';
import { selectAccounts, useProfileStore } from '@/lib/stores/profile-store';
import { onSignOut } from '@/lib/stores/user-store';

export const MAX_CACHED_THREAD_COUNT = 100;
export const MAX_CACHE_BYTES = 30_000_000;

const KEY_PREFIX = 'thread-v1';

/** Copies of the few threads that may be opened next, by thread prefix. */
const preloadedThreads = new Map<string, Thread>();
/** The last listing, which may be outdated. It spares most reads a scan of the directory. */
let listedEntries: CacheEntry[] = [];

/** Changes when the thread's messages do, unlike `version`, which every action increments. */
export function getThreadRevision(card: Card): string {
  return `${card.message_id}-${card.message_count}`;
}

const getAccountPrefix = (accountId: string) => `${KEY_PREFIX}.${accountId}.`;
const getThreadPrefix = (thread: ThreadRef) =>
  `${getAccountPrefix(thread.account_id)}${thread.thread_id}.`;
const getKey = (card: Card) => getThreadPrefix(card) + getThreadRevision(card);

/** The cache is optional, so a full disk or a damaged file is reported and treated as a miss. */
function reportFailure(error: unknown): null {
  getServices().crashReports.recordError(error);
  return null;
}

async function listEntries(): Promise<CacheEntry[]> {
  listedEntries = (await getServices().fileCache.listEntries().catch(reportFailure)) ?? [];
  return listedEntries;
}

async function removeEntries(entries: readonly CacheEntry[]): Promise<void> {
  const { fileCache } = getServices();
  await Promise.all(entries.map(({ key }) => fileCache.removeEntry(key).catch(reportFailure)));
}

async function readEntry(
  thread: ThreadRef,
  entries: readonly CacheEntry[],
): Promise<Thread | null> {
  const entry = entries.find(({ key }) => key.startsWith(getThreadPrefix(thread)));
  if (!entry) return null;
  return getServices()
    .fileCache.readText(entry.key)
    .then((text) => (text === null ? null : (JSON.parse(text) as Thread)))
    .catch(reportFailure);
}

/** Returns the stored thread, which may be of an older revision. */
export async function readCachedThread(thread: ThreadRef): Promise<Thread | null> {
  return (await readEntry(thread, listedEntries)) ?? readEntry(thread, await listEntries());
}

/** Keeps the stored threads of exactly these cards in memory, for `getPreloadedThread`. */
export async function preloadThreads(cards: readonly Card[]): Promise<void> {
  const prefixes = cards.map(getThreadPrefix);
  for (const prefix of preloadedThreads.keys()) {
    if (!prefixes.includes(prefix)) preloadedThreads.delete(prefix);
  }
  for (const card of cards) {
    const thread = getPreloadedThread(card) ?? (await readCachedThread(card));
    if (thread) preloadedThreads.set(getThreadPrefix(card), thread);
  }
}

/** Needs no file read, so a screen can show the thread in its first render. */
export function getPreloadedThread(thread: ThreadRef): Thread | undefined {
  return preloadedThreads.get(getThreadPrefix(thread));
}

/** Stores `thread` in place of its other revisions. One with a login code is never stored. */
export async function writeCachedThread(thread: Thread): Promise<void> {
  const prefix = getThreadPrefix(thread.card);
  const wasPreloaded = preloadedThreads.delete(prefix);
  await removeEntries((await listEntries()).filter(({ key }) => key.startsWith(prefix)));
  // The account can be removed, or the user signed out, while the thread is on its way.
  const isLinked = selectAccounts(useProfileStore.getState()).some(
    ({ id }) => id === thread.card.account_id,
  );
  if (thread.has_login_code || !isLinked) return;
  if (wasPreloaded) preloadedThreads.set(prefix, thread);
  const { fileCache } = getServices();
  await fileCache.writeText(getKey(thread.card), JSON.stringify(thread)).catch(reportFailure);
  await evictOldestEntries();
}

async function evictOldestEntries(): Promise<void> {
  const entries = (await listEntries()).sort((left, right) => right.modifiedAt - left.modifiedAt);
  let totalBytes = 0;
  await removeEntries(
    entries.filter(({ byteCount }, index) => {
      totalBytes += byteCount;
      return index >= MAX_CACHED_THREAD_COUNT || totalBytes > MAX_CACHE_BYTES;
    }),
  );
}

export async function selectUncachedCards(cards: readonly Card[]): Promise<Card[]> {
  const keys = new Set((await listEntries()).map(({ key }) => key));
  return cards.filter((card) => !keys.has(getKey(card)));
}

/** Removes the threads of every account outside `accountIds`, and all downloaded attachments. */
export async function retainCachedAccounts(accountIds: readonly string[]): Promise<void> {
  preloadedThreads.clear();
  const prefixes = accountIds.map(getAccountPrefix);
  const entries = await listEntries();
  await removeEntries(entries.filter(({ key }) => !prefixes.some((each) => key.startsWith(each))));
  await getServices().files.removeDownloads().catch(reportFailure);
}

onSignOut(() => retainCachedAccounts([]));
