import * as fc from 'fast-check';

import { buildCard } from '@/test/factories';
import { TEST_NOW } from '@/test/fake-clock';
import { cardArbitrary, getTimestamp, PROPERTY_OPTIONS } from '@/test/triage-arbitraries';

import { buildStack } from './stack-order';

const NOW = TEST_NOW.getTime();
const PRIORITIES = ['high', 'important', 'normal', 'low'];

it('does not depend on the order of its input', () => {
  fc.assert(
    fc.property(fc.array(cardArbitrary), (cards) => {
      expect(buildStack([...cards].reverse(), NOW)).toEqual(buildStack(cards, NOW));
    }),
    PROPERTY_OPTIONS,
  );
});

it('puts due Todos first, then higher priorities, then newer mail', () => {
  fc.assert(
    fc.property(fc.array(cardArbitrary), (cards) => {
      const ranks = buildStack(cards, NOW).cards.map((card) =>
        card.state === 'todo'
          ? -1
          : PRIORITIES.indexOf(card.priority) * 1e9 + NOW - Date.parse(card.received_at),
      );
      expect(ranks).toEqual([...ranks].sort((left, right) => left - right));
    }),
    PROPERTY_OPTIONS,
  );
});

it('bundles exactly the new low-priority cards', () => {
  fc.assert(
    fc.property(fc.array(cardArbitrary), (cards) => {
      const expected = cards.filter(({ state, priority }) => state === 'new' && priority === 'low');
      expect(new Set(buildStack(cards, NOW).bundle)).toEqual(new Set(expected));
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns a Later card exactly at its time', () => {
  const card = buildCard({ state: 'later', snoozed_until: getTimestamp(0) });

  expect(buildStack([card], NOW - 1).cards).toEqual([]);
  expect(buildStack([card], NOW).cards).toEqual([card]);
});
