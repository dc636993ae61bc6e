import * as fc from 'fast-check';

import { buildCard, PERSONAL_ACCOUNT_ID } from '@/test/factories';
import { TEST_NOW } from '@/test/fake-clock';
import {
  buildQueuedAction,
  createQueueArbitrary,
  getTimestamp,
  PROPERTY_OPTIONS,
} from '@/test/triage-arbitraries';

import { getCardRef, getSenderKey, getThreadKey } from './cards';
import { createOverlay } from './overlay';
import { buildStack } from './stack-order';

const DISMISSING_KINDS = ['done', 'later', 'todo', 'mute', 'trash'];
const ALL_KINDS = [...DISMISSING_KINDS, 'restore', 'star', 'mark_unread', 'set_priority', 'open'];

it('gives the same cards whether or not the server already reflects an action', () => {
  fc.assert(
    fc.property(createQueueArbitrary(ALL_KINDS), ({ cards, actions }) => {
      const overlay = createOverlay(actions.slice(-1), 'archive');
      expect(cards.map(overlay).map(overlay)).toEqual(cards.map(overlay));
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps every dismissed card off the Stack', () => {
  fc.assert(
    fc.property(createQueueArbitrary(DISMISSING_KINDS), ({ cards, actions }) => {
      const stack = buildStack(cards.map(createOverlay(actions, 'archive')), TEST_NOW.getTime());
      const shownKeys = [...stack.cards, ...stack.bundle].map(getThreadKey);
      expect(actions.filter(({ card }) => shownKeys.includes(getThreadKey(card!)))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('keeps the identity of every card without an action', () => {
  fc.assert(
    fc.property(createQueueArbitrary(ALL_KINDS), ({ actions }) => {
      const card = buildCard();
      expect(createOverlay(actions, 'archive')(card)).toBe(card);
    }),
    PROPERTY_OPTIONS,
  );
});

it('restores the card when the action is undone, even if the server already reflects it', () => {
  fc.assert(
    fc.property(createQueueArbitrary(DISMISSING_KINDS), ({ actions: [action] }) => {
      fc.pre(action !== undefined);
      const card = action.card!;
      const undo = buildQueuedAction(card, { kind: 'undo', payload: { action_id: action.id } });
      const serverCard = createOverlay([action], 'archive')(card);
      expect(createOverlay([action, undo], 'archive')(serverCard)).toEqual(card);
    }),
    PROPERTY_OPTIONS,
  );
});

it('does not hide a message that arrived after Done', () => {
  const card = buildCard();
  const updatedCard = { ...card, message_id: 'newer' };

  expect(createOverlay([buildQueuedAction(card)], 'archive')(updatedCard).state).toBe('new');
});

it('leaves a card in the inbox, read, when Done marks as read', () => {
  const card = buildCard();

  expect(createOverlay([buildQueuedAction(card)], 'mark_read')(card)).toMatchObject({
    is_in_inbox: true,
    is_unread: false,
  });
});

it("mutes the sender's other cards in that account only", () => {
  const card = buildCard();
  const sameAccountCard = buildCard({ sender: card.sender });
  const otherAccountCard = buildCard({ sender: card.sender, account_id: PERSONAL_ACCOUNT_ID });
  const orderKeys = [getThreadKey(card), getSenderKey(card.account_id, card.sender.address)];
  const overlay = createOverlay([buildQueuedAction(card, { kind: 'mute', orderKeys })], 'archive');

  expect([sameAccountCard, otherAccountCard].map((each) => overlay(each).state)).toEqual([
    'muted',
    'new',
  ]);
});

it('moves the due time when a due Todo is saved for Later', () => {
  const card = buildCard({ state: 'todo', todo: { due_at: getTimestamp(-1), source_text: null } });
  const payload = { card: getCardRef(card), until: getTimestamp(22) };

  const result = createOverlay(
    [buildQueuedAction(card, { kind: 'later', payload })],
    'archive',
  )(card);

  expect(result).toMatchObject({ state: 'todo', todo: { due_at: getTimestamp(22) } });
});

it('keeps a Done card off the Stack when it falls back to an earlier message', () => {
  const card = buildCard({ received_at: '2027-01-11T09:00:00Z' });
  const done = buildQueuedAction(card, { kind: 'done', payload: { card: getCardRef(card) } });
  const earlierCard = { ...card, message_id: 'earlier', received_at: '2027-01-10T09:00:00Z' };

  expect(createOverlay([done], 'archive')(earlierCard).state).toBe('done');
});

describe('a Later card of a muted sender', () => {
  const mutedCard = buildCard();

  function buildLaterCard(returnOffsetMs: number) {
    const snoozed_until = new Date(TEST_NOW.getTime() + returnOffsetMs).toISOString();
    return buildCard({ sender: mutedCard.sender, state: 'later', snoozed_until });
  }

  function buildSenderAction(kind: 'mute' | 'mute_sender' | 'unmute') {
    const sender = { account_id: mutedCard.account_id, address: mutedCard.sender.address };
    const change =
      kind === 'mute'
        ? { kind, payload: { card: getCardRef(mutedCard) } }
        : { kind, payload: sender };
    return {
      ...buildQueuedAction(mutedCard, change),
      createdAt: TEST_NOW.getTime(),
      orderKeys: [getSenderKey(sender.account_id, sender.address)],
    };
  }

  it.each(['mute', 'mute_sender'] as const)('is muted by %s once it has returned', (kind) => {
    const overlay = createOverlay([buildSenderAction(kind)], 'archive');

    expect(overlay(buildLaterCard(-60_000)).state).toBe('muted');
  });

  it.each(['mute', 'mute_sender'] as const)('keeps its future return after %s', (kind) => {
    const overlay = createOverlay([buildSenderAction(kind)], 'archive');

    expect(overlay(buildLaterCard(60_000)).state).toBe('later');
  });

  it('is a Later card again after unmute', () => {
    const card = buildLaterCard(-60_000);
    const actions = [buildSenderAction('mute'), buildSenderAction('unmute')];

    expect(createOverlay(actions, 'archive')(card)).toEqual(card);
  });
});
