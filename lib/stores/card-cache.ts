import type { Card } from '@/lib/api/types';
import { getReturnTime } from '@/lib/triage/cards';
import { memoizeByIdentity } from '@/lib/triage/memoize';
import { compareByRank } from '@/lib/triage/stack-order';

import { createRecordStorage } from './record-storage';
import { onSignOut } from './user-store';

/** Android limits AsyncStorage to 6 MB in all, and the queue must always fit beside the cache. */
const MAX_CACHE_LENGTH = 3_000_000;
const MAX_CACHED_CARD_COUNT = 2_000;
/** Cards are hashed into buckets: each value stays small, and one change rewrites one bucket. */
const BUCKET_COUNT = 32;

const storage = createRecordStorage<Card[]>('cards', 1);
let storedBuckets = new Map<string, Card[]>();

onSignOut(() => {
  storedBuckets = new Map();
});

function getBucketId(card: Card): string {
  let hash = 0;
  for (const character of card.thread_id) {
    hash = (hash * 31 + character.charCodeAt(0)) % 65_521;
  }
  return String(hash % BUCKET_COUNT);
}

const getStoredLength = memoizeByIdentity((card: Card) => JSON.stringify(card).length);

/** Returns the scheduled cards, then the best ranked, within the limits; never a login code. */
function selectCacheableCards(cards: readonly Card[]): Card[] {
  const isScheduled = (card: Card) => Number(getReturnTime(card) !== null);
  let totalLength = 0;
  return cards
    .filter((card) => !card.login_code)
    .sort((left, right) => isScheduled(right) - isScheduled(left) || compareByRank(left, right))
    .slice(0, MAX_CACHED_CARD_COUNT)
    .filter((card) => (totalLength += getStoredLength(card)) <= MAX_CACHE_LENGTH);
}

function hasSameCards(left: readonly Card[], right: readonly Card[]): boolean {
  return left.length === right.length && left.every((card, index) => card === right[index]);
}

export async function loadCachedCards(): Promise<Card[]> {
  storedBuckets = await storage.load();
  return [...storedBuckets.values()].flat();
}

export async function saveCachedCards(cards: readonly Card[]): Promise<void> {
  const buckets = new Map<string, Card[]>(
    Array.from({ length: BUCKET_COUNT }, (_, index) => [String(index), []]),
  );
  for (const card of selectCacheableCards(cards)) buckets.get(getBucketId(card))?.push(card);
  await storage.save(
    [...buckets].filter(([id, bucket]) => !hasSameCards(bucket, storedBuckets.get(id) ?? [])),
  );
  storedBuckets = buckets;
}
