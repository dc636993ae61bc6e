import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Card } from '@/lib/api/types';
import { getCardRef } from '@/lib/triage/cards';
import { computeDayCounts, NO_DAY_COUNTS } from '@/lib/triage/day-counts';
import { buildStack } from '@/lib/triage/stack-order';
import {
  emitServerEvent,
  flushPromises,
  readStoredText,
  setOnline,
  simulateRestart,
  startSignedInApp,
} from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { TEST_NOW } from '@/test/fake-clock';

import { enqueueAction } from './action-queue';
import { useCardsStore } from './cards-store';
import { getReminders, useDisplayStore } from './displayed-cards';
import { getActions } from './queue-store';

function getStackCards(): Card[] {
  return buildStack(useDisplayStore.getState().cards, TEST_NOW.getTime()).cards;
}

function markDone(card: Card) {
  enqueueAction({ kind: 'done', payload: { card: getCardRef(card) }, card, label: 'Done' });
}

it('fetches only the cards whose version changed', async () => {
  const [unchanged, changed] = [buildCard(), buildCard()];
  const app = await startSignedInApp([unchanged, changed]);
  app.server.cards = [unchanged, { ...changed, version: '2' }];

  await emitServerEvent('mail_changed');

  const lookup = app.requests.findLast(({ route }) => route === 'POST /cards/lookup');
  expect(lookup?.body.threads).toEqual([
    { account_id: changed.account_id, thread_id: changed.thread_id },
  ]);
});

it('fetches the best-ranked cards in the first batch', async () => {
  const lowCards = Array.from({ length: 150 }, () => buildCard({ priority: 'low' }));
  const highCard = buildCard({ priority: 'high' });

  const app = await startSignedInApp([...lowCards, highCard]);

  const lookup = app.requests.find(({ route }) => route === 'POST /cards/lookup');
  expect(lookup?.body.threads).toContainEqual(
    expect.objectContaining({ thread_id: highCard.thread_id }),
  );
});

it('drops a card that left the inbox in another client', async () => {
  const app = await startSignedInApp([buildCard()]);
  app.server.cards = [];

  await emitServerEvent('mail_changed');

  expect(getStackCards()).toEqual([]);
});

it('never brings a card back through a refresh that began before its action was sent', async () => {
  const card = buildCard();
  const app = await startSignedInApp([card]);
  const fetchStack = app.routes['GET /stack']!;
  let releaseResponse = () => {};
  app.routes['GET /stack'] = async (request) => {
    const outdatedResponse = fetchStack(request);
    app.routes['GET /stack'] = fetchStack;
    await new Promise<void>((resolve) => (releaseResponse = resolve));
    return outdatedResponse;
  };
  await emitServerEvent('mail_changed');
  markDone(card);
  await flushPromises();
  const stackSizes = new Set<number>();
  const unsubscribe = useDisplayStore.subscribe(() => stackSizes.add(getStackCards().length));

  releaseResponse();
  await flushPromises();
  unsubscribe();

  expect([...stackSizes]).toEqual([0]);
  expect(getActions()).toEqual([]);
});

it('shows the cached cards after a restart without a network', async () => {
  const cards = [buildCard(), buildCard()];
  await startSignedInApp(cards);
  await setOnline(false);

  await simulateRestart();

  expect(getStackCards()).toEqual(cards);
});

it('never stores a card with a login code', async () => {
  const login_code = { code: '482913', expires_at: '2027-01-11T10:10:00Z' };

  await startSignedInApp([buildCard({ login_code, subject: 'Your code is 482913' })]);

  expect(await readStoredText()).not.toContain('482913');
});

it('keeps every stored value under 2 MB and the queue intact beside very large cards', async () => {
  const cards = Array.from({ length: 6 }, () => buildCard({ preview: 'x'.repeat(850_000) }));
  await startSignedInApp(cards);
  await setOnline(false);
  markDone(buildCard());

  await simulateRestart();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const lengths = entries.map(([, value]) => value?.length ?? 0);
  expect(Math.max(...lengths)).toBeLessThan(2_000_000);
  expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(3_100_000);
  expect(getActions()).toHaveLength(1);
});

it('repeats a failed refresh on the next ping', async () => {
  const { routes, server } = await startSignedInApp([]);
  const workingRoutes = { ...routes };
  server.cards = [buildCard()];
  routes['GET /stack'] = failWith(503);
  await emitServerEvent('mail_changed');

  Object.assign(routes, workingRoutes);
  await emitServerEvent('ping');

  expect(getStackCards()).toEqual(server.cards);
});

it('ignores a stored value that is not valid JSON', async () => {
  const card = buildCard();
  await startSignedInApp([card]);
  await AsyncStorage.setItem('user/cards/v1/damaged', '[{"thread_id"');

  await simulateRestart();

  expect(getStackCards()).toEqual([card]);
});

it('lists a Todo made offline from old mail as a reminder', async () => {
  await startSignedInApp([]);
  await setOnline(false);
  const card = buildCard();
  const dueAt = new Date(2027, 0, 14, 9);
  const payload = { card: getCardRef(card), due_at: dueAt.toISOString() };

  enqueueAction({ kind: 'todo', payload, card, label: 'Todo' });

  expect(getReminders()).toMatchObject([{ kind: 'todo', dueAt: dueAt.getTime() }]);
});

it('does not count an action whose response is still pending twice', async () => {
  const card = buildCard();
  const app = await startSignedInApp([card]);
  let respond = (_body: unknown) => {};
  app.routes['POST /actions/done'] = () => new Promise((resolve) => (respond = resolve));
  enqueueAction({ kind: 'done', payload: { card: getCardRef(card) }, card, label: 'Done' });
  await flushPromises();
  app.routes['GET /stack'] = () => ({ entries: [], today: { ...NO_DAY_COUNTS, done_count: 1 } });

  await emitServerEvent('mail_changed');

  const { today, refreshedAt } = useCardsStore.getState();
  expect(computeDayCounts(today, refreshedAt, getActions(), TEST_NOW).done_count).toBe(1);
  respond(undefined);
});
