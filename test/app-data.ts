import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Profile } from '@/lib/api/profile';
import type { Card, CardRef, ThreadRef } from '@/lib/api/types';
import { restoreCards, useCardsStore } from '@/lib/stores/cards-store';
import { restoreQueue, useQueueStore } from '@/lib/stores/queue-store';
import { clearSession, signIn } from '@/lib/stores/session-store';
import { startAppData } from '@/lib/stores/start';
import { getThreadKey } from '@/lib/triage/cards';
import { NO_DAY_COUNTS } from '@/lib/triage/day-counts';

import { EMPTY_BACKLOG } from './backlog-factories';
import { buildProfile } from './factories';
import { installFakeApi } from './fake-api';
import { getFakeServices } from './fake-services';

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

/** Lets every promise chain that needs no timer finish, with its renders. */
export async function flushPromises(): Promise<void> {
  await act(() => new Promise<void>((resolve) => setImmediate(resolve)));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await flushPromises();
  act(() => getFakeServices().clock.advance(durationMs));
  await flushPromises();
}

export async function setOnline(isOnline: boolean): Promise<void> {
  act(() => getFakeServices().network.setOnline(isOnline));
  await flushPromises();
}

export async function emitServerEvent(type: string): Promise<void> {
  act(() => FakeWebSocket.instances.at(-1)?.onmessage?.({ data: JSON.stringify({ type }) }));
  await flushPromises();
}

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export async function setAppState(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await flushPromises();
}

export async function readStoredText(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Forgets the cards and the queue in memory and loads them from storage, as a new process does. */
export async function simulateRestart(): Promise<void> {
  await flushPromises();
  useQueueStore.setState({ actions: [] });
  useCardsStore.setState({ cards: new Map() });
  await Promise.all([restoreCards(), restoreQueue()]);
}

let stopAppData = () => {};

afterEach(async () => {
  stopAppData();
  await act(clearSession);
});

/**
 * Signs in and starts the real stores against a fake API that serves `server.cards` and
 * `server.profile`. It applies Done; other actions are only recorded.
 */
export async function startSignedInApp(cards: Card[] = [], profile: Profile = buildProfile()) {
  const server = { cards, profile };
  const api = installFakeApi({
    'POST /auth/session': () => ({ token: 'token' }),
    'GET /me': () => server.profile,
    'GET /stack': () => ({
      entries: server.cards.map((card) => ({ ...card, due_at: card.todo?.due_at ?? null })),
      today: NO_DAY_COUNTS,
    }),
    'POST /cards/lookup': ({ body }) => {
      const keys = (body.threads as ThreadRef[]).map(getThreadKey);
      return { cards: server.cards.filter((card) => keys.includes(getThreadKey(card))) };
    },
    'GET /inbox': () => ({ cards: server.cards, next_cursor: null }),
    'GET /actions': () => ({ actions: [] }),
    'GET /senders': () => ({ senders: [] }),
    'GET /backlog': () => EMPTY_BACKLOG,
    'POST /backlog/count': () => EMPTY_BACKLOG,
    'POST /actions/done': ({ body }) => {
      const key = getThreadKey(body.card as CardRef);
      server.cards = server.cards.filter((card) => getThreadKey(card) !== key);
    },
  });

  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });

  await signIn({ code: 'code', state: 'state', code_verifier: 'verifier' });
  stopAppData = startAppData();
  await flushPromises();

  /** The action requests so far, as `<kind> <thread id>`. */
  const getSentActions = () =>
    api.requests
      .filter(({ route }) => route.startsWith('POST /actions/'))
      .map(({ route, body }) =>
        [route.split('/').at(-1), (body.card as CardRef | undefined)?.thread_id].join(' ').trim(),
      );
  return { ...api, server, getSentActions };
}
