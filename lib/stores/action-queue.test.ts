import type { Card } from '@/lib/api/types';
import { getCardRef } from '@/lib/triage/cards';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import {
  advanceTime,
  emitServerEvent,
  flushPromises,
  readStoredText,
  setAppState,
  setOnline,
  simulateRestart,
  startSignedInApp,
} from '@/test/app-data';
import { buildAccount, buildCard, buildProfile, PERSONAL_ACCOUNT_ID } from '@/test/factories';
import { failWith } from '@/test/fake-api';

import { registerActionHandlers } from './action-handlers';
import { discardAction, enqueueAction, retryAction, undoAction } from './action-queue';
import { findAction, getActions } from './queue-store';

const MINUTE_MS = 60_000;

function enqueue(kind: 'done' | 'mark_unread' | 'trash', card: Card, hasUndoWindow = false) {
  return enqueueAction({
    kind,
    payload: { card: getCardRef(card) },
    card,
    label: kind,
    hasUndoWindow,
  });
}

function buildCards() {
  return [
    buildCard({ thread_id: 'a' }),
    buildCard({ thread_id: 'b' }),
    buildCard({ thread_id: 'c', account_id: PERSONAL_ACCOUNT_ID }),
  ] as const;
}

describe('the Undo window', () => {
  it('holds the request until it ends', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    enqueue('done', card, true);

    await advanceTime(UNDO_WINDOW_MS - 1);
    expect(app.getSentActions()).toEqual([]);
    await advanceTime(1);
    expect(app.getSentActions()).toEqual(['done a']);
  });

  it('ends when the app goes to the background', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    enqueue('done', card, true);

    await setAppState('background');

    expect(app.getSentActions()).toEqual(['done a']);
  });
});

describe('Undo', () => {
  it('cancels an unsent action without any request', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);

    undoAction(enqueue('done', card, true).id);
    await advanceTime(UNDO_WINDOW_MS);

    expect(app.getSentActions()).toEqual([]);
  });

  it('asks the server to revert a sent action', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    const { id } = enqueue('done', card);
    await flushPromises();

    undoAction(id);
    await flushPromises();

    const request = app.requests.find(({ route }) => route === 'POST /actions/undo');
    expect(request?.body.action_id).toBe(id);
  });

  it('asks the server to revert an action whose response was lost, and never repeats it', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    app.routes['POST /actions/done'] = failWith(null);
    const { id } = enqueue('done', card);
    await flushPromises();

    undoAction(id);
    await advanceTime(MINUTE_MS);

    expect(app.getSentActions()).toEqual(['done a', 'undo']);
  });
});

describe('offline', () => {
  it('sends everything at once and in order on reconnecting after three hours', async () => {
    const cards = buildCards();
    const app = await startSignedInApp([...cards]);
    await setOnline(false);
    for (const card of cards) enqueue('done', card, true);
    await advanceTime(180 * MINUTE_MS);

    await setOnline(true);

    expect(app.getSentActions()).toEqual(['done a', 'done b', 'done c']);
  });

  it('uses no tries', async () => {
    const [card] = buildCards();
    await startSignedInApp([card]);
    await setOnline(false);
    const { id } = enqueue('done', card);

    await advanceTime(180 * MINUTE_MS);

    expect(findAction(id)).toMatchObject({ status: 'queued', tryCount: 0 });
  });

  it('keeps the queue and its order through a restart', async () => {
    const cards = buildCards();
    await startSignedInApp([...cards]);
    await setOnline(false);
    const actions = cards.map((card) => enqueue('done', card));

    await simulateRestart();

    expect(getActions()).toEqual(actions);
  });

  it('stores no login code with a queued action', async () => {
    const login_code = { code: '482913', expires_at: '2027-01-11T10:10:00Z' };
    const card = buildCard({ login_code, subject: '482913 is your code', summary: 'Use 482 913.' });
    await startSignedInApp([card]);
    await setOnline(false);

    enqueue('done', card);
    await flushPromises();

    expect(await readStoredText()).not.toMatch(/482 ?913/);
  });
});

describe('a failing server', () => {
  it('is tried again after 1, 5, 30 and 30 minutes, and then the action has failed', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    app.routes['POST /actions/done'] = failWith(503);
    const { id } = enqueue('done', card);

    for (const [index, minutes] of [1, 5, 30, 30].entries()) {
      await advanceTime(minutes * MINUTE_MS - 1);
      expect(app.getSentActions()).toHaveLength(index + 1);
      await advanceTime(1);
    }

    expect(app.getSentActions()).toHaveLength(5);
    expect(findAction(id)?.status).toBe('failed');
  });

  it('is tried again as soon as the socket reconnects', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    app.routes['POST /actions/done'] = failWith(null);
    enqueue('done', card);
    await flushPromises();

    await emitServerEvent('ready');

    expect(app.getSentActions()).toEqual(['done a', 'done a']);
  });

  it('holds later actions on the same thread but not on others', async () => {
    const [first, second] = buildCards();
    const app = await startSignedInApp([first, second]);
    app.routes['POST /actions/mark_unread'] = failWith(503);

    enqueue('mark_unread', first);
    enqueue('done', first);
    enqueue('done', second);
    await flushPromises();

    expect(app.getSentActions()).toEqual(['mark_unread a', 'done b']);
  });

  it('gets the same action id on Retry', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    app.routes['POST /actions/done'] = failWith(422);
    const { id } = enqueue('done', card);
    await flushPromises();

    retryAction(id);
    await flushPromises();

    const requests = app.requests.filter(({ route }) => route === 'POST /actions/done');
    expect(requests.map(({ body }) => body.id)).toEqual([id, id]);
  });

  it('releases the thread when the failed action is discarded', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    app.routes['POST /actions/mark_unread'] = failWith(422);
    const { id } = enqueue('mark_unread', card);
    enqueue('done', card);
    await flushPromises();

    discardAction(id);
    await flushPromises();

    expect(app.getSentActions()).toEqual(['mark_unread a', 'done a']);
  });
});

describe('an account that needs signing in again', () => {
  const expiredProfile = buildProfile({
    accounts: [
      buildAccount({ status: 'reauth_needed' }),
      buildAccount({ id: PERSONAL_ACCOUNT_ID }),
    ],
  });

  it('does not hold up another account', async () => {
    const [work, , personal] = buildCards();
    const app = await startSignedInApp([work, personal], expiredProfile);

    enqueue('done', work);
    enqueue('done', personal);
    await flushPromises();

    expect(app.getSentActions()).toEqual(['done c']);
  });

  it('gets its actions once it is reconnected', async () => {
    const [work] = buildCards();
    const app = await startSignedInApp([work], expiredProfile);
    enqueue('done', work);

    app.server.profile = buildProfile();
    await emitServerEvent('account_changed');

    expect(app.getSentActions()).toEqual(['done a']);
  });

  it('uses no try when the server reports it', async () => {
    const [work] = buildCards();
    const app = await startSignedInApp([work]);
    app.routes['POST /actions/done'] = failWith(409, 'reauth_needed');

    const { id } = enqueue('done', work);
    await flushPromises();

    expect(findAction(id)).toMatchObject({ status: 'queued', tryCount: 0 });
  });
});

describe('handlers', () => {
  afterEach(() => registerActionHandlers('trash', {}));

  it('can replace the payload before the request', async () => {
    const [first, second] = buildCards();
    const app = await startSignedInApp([first]);
    registerActionHandlers('trash', { prepare: async () => ({ card: getCardRef(second) }) });

    enqueue('trash', first);
    await flushPromises();

    expect(app.getSentActions()).toEqual(['trash b']);
  });

  it('hear of a final failure with its error code', async () => {
    const [card] = buildCards();
    const app = await startSignedInApp([card]);
    const onFailure = jest.fn();
    registerActionHandlers('trash', { onFailure });
    app.routes['POST /actions/trash'] = failWith(403, 'forbidden');

    enqueue('trash', card);
    await flushPromises();

    expect(onFailure).toHaveBeenCalledWith(
      expect.objectContaining({ status: 'failed' }),
      expect.objectContaining({ code: 'forbidden' }),
    );
  });
});
