import * as fc from 'fast-check';

import type { Card } from '@/lib/api/types';
import { getCardRef, getThreadKey } from '@/lib/triage/cards';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { buildCard } from './factories';
import { TEST_NOW } from './fake-clock';

export const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 100 };

const HOUR_MS = 3_600_000;

export function getTimestamp(hourOffset: number): string {
  return new Date(TEST_NOW.getTime() + hourOffset * HOUR_MS).toISOString();
}

let sequence = 0;

/** A queued `done` on `card`, unless `overrides` has another kind and payload. */
export function buildQueuedAction(card: Card, overrides: Partial<QueuedAction> = {}): QueuedAction {
  sequence += 1;
  return {
    id: `action-${sequence}`,
    sequence,
    kind: 'done',
    payload: { card: getCardRef(card) },
    label: 'Label',
    accountId: card.account_id,
    cardRef: getCardRef(card),
    card,
    orderKeys: [getThreadKey(card)],
    leavesStack: false,
    isSilent: false,
    status: 'queued',
    createdAt: TEST_NOW.getTime(),
    sendAt: TEST_NOW.getTime(),
    tryCount: 0,
    wasAttempted: false,
    errorCode: null,
    ...overrides,
  } as QueuedAction;
}

export const cardArbitrary: fc.Arbitrary<Card> = fc
  .record({
    priority: fc.constantFrom('high', 'important', 'normal', 'low'),
    state: fc.constantFrom('new', 'new', 'later', 'todo', 'done', 'muted'),
    ageHours: fc.nat(20),
    returnHours: fc.integer({ min: -3, max: 3 }),
  })
  .map(({ priority, state, ageHours, returnHours }) =>
    buildCard({
      priority,
      state,
      received_at: getTimestamp(-ageHours),
      snoozed_until: state === 'later' ? getTimestamp(returnHours) : null,
      todo: state === 'todo' ? { due_at: getTimestamp(returnHours), source_text: null } : null,
    }),
  );

function buildActionOfKind(card: Card, kind: string): QueuedAction {
  const payload = {
    card: getCardRef(card),
    until: getTimestamp(22),
    due_at: getTimestamp(23),
    is_starred: true,
    priority: 'high',
  };
  return buildQueuedAction(card, { kind, payload } as Partial<QueuedAction>);
}

/** Some cards, and a queue of actions of the given kinds on them. */
export function createQueueArbitrary(kinds: readonly string[]) {
  return fc
    .tuple(
      fc.array(cardArbitrary, { minLength: 1, maxLength: 5 }),
      fc.array(fc.tuple(fc.nat(), fc.constantFrom(...kinds)), { maxLength: 10 }),
    )
    .map(([cards, steps]) => ({
      cards,
      actions: steps.map(([index, kind]) => buildActionOfKind(cards[index % cards.length]!, kind)),
    }));
}
