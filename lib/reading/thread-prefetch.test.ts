import type { Card } from '@/lib/api/types';
import { advanceTime, emitServerEvent, startSignedInApp } from '@/test/app-data';
import { buildAccount, buildCard, buildProfile, PERSONAL_ACCOUNT_ID } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { buildThread, getThreadRoute } from '@/test/thread-factories';

import { getPreloadedThread, readCachedThread } from './thread-cache';
import {
  PREFETCH_CARD_COUNT,
  PREFETCH_DELAY_MS,
  PREFETCH_RETRY_DELAY_MS,
  startThreadPrefetch,
} from './thread-prefetch';

let stopPrefetch: () => void;

afterEach(() => stopPrefetch());

async function startPrefetch(cards: Card[]) {
  const app = await startSignedInApp(cards);
  for (const card of cards) app.routes[getThreadRoute(card)] = () => buildThread({ card });
  stopPrefetch = startThreadPrefetch();
  const getThreadRequests = () => app.requests.filter(({ route }) => route.includes('/threads/'));
  return { ...app, getThreadRequests };
}

test('the next cards are requested in order, as a prefetch', async () => {
  const cards = Array.from({ length: PREFETCH_CARD_COUNT + 1 }, () => buildCard());
  const { getThreadRequests } = await startPrefetch(cards);

  await advanceTime(PREFETCH_DELAY_MS);

  expect(getThreadRequests()).toMatchObject(
    cards
      .slice(0, PREFETCH_CARD_COUNT)
      .map((card) => ({ route: getThreadRoute(card), params: { is_prefetch: true } })),
  );
});

test('the top card’s thread is ready in memory', async () => {
  const card = buildCard();
  await startPrefetch([card]);

  await advanceTime(PREFETCH_DELAY_MS);

  expect(getPreloadedThread(card)?.card).toEqual(card);
});

test('a prefetch records no open', async () => {
  const { getSentActions } = await startPrefetch([buildCard()]);

  await advanceTime(PREFETCH_DELAY_MS);

  expect(getSentActions()).toEqual([]);
});

test('an unchanged thread is requested once', async () => {
  const card = buildCard();
  const { server, getThreadRequests } = await startPrefetch([card]);
  await advanceTime(PREFETCH_DELAY_MS);

  server.cards = [{ ...card, is_starred: true, version: '2' }];
  await emitServerEvent('mail_changed');
  await advanceTime(PREFETCH_DELAY_MS);

  expect(getThreadRequests()).toHaveLength(1);
});

test('a card with a login code is not prefetched', async () => {
  const login_code = { code: '482913', expires_at: '2027-01-12T00:00:00Z' };
  const { getThreadRequests } = await startPrefetch([buildCard({ login_code })]);

  await advanceTime(PREFETCH_DELAY_MS);

  expect(getThreadRequests()).toEqual([]);
});

test('a thread refused for lack of quota is requested again later', async () => {
  const card = buildCard();
  const { routes } = await startPrefetch([card]);
  routes[getThreadRoute(card)] = failWith(503);
  await advanceTime(PREFETCH_DELAY_MS);

  routes[getThreadRoute(card)] = () => buildThread({ card });
  await advanceTime(PREFETCH_RETRY_DELAY_MS);

  expect(await readCachedThread(card)).not.toBeNull();
});

test('removing an account deletes only its threads', async () => {
  const [workCard, personalCard] = [buildCard(), buildCard({ account_id: PERSONAL_ACCOUNT_ID })];
  const { server } = await startPrefetch([workCard, personalCard]);
  await advanceTime(PREFETCH_DELAY_MS);

  server.profile = buildProfile({ accounts: [buildAccount()] });
  await emitServerEvent('account_changed');

  expect(await readCachedThread(personalCard)).toBeNull();
  expect(await readCachedThread(workCard)).not.toBeNull();
});
