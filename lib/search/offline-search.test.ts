import { buildCard } from '@/test/factories';

import { searchCards } from './offline-search';

const CARDS = [
  buildCard({
    subject: 'Café budget',
    sender: { name: 'Priya Nair', address: 'priya@example.com' },
    attachment_names: ['plan.pdf'],
  }),
  buildCard({
    subject: 'Lunch',
    summary: 'Priya mentioned the travel budget.',
    sender: { name: 'Tom Weber', address: 'tom@example.com' },
  }),
];

test.each([
  ['CAFE', ['Café budget']],
  ['from:priya', ['Café budget']],
  ['subject:budget', ['Café budget']],
  ['budget has:attachment', ['Café budget']],
  ['"travel budget"', ['Lunch']],
  ['What is the travel budget?', ['Lunch']],
  ['zanzibar', []],
  ['""', []],
])('%s finds %j', (query, expectedSubjects) => {
  expect(searchCards(CARDS, query).map(({ card }) => card.subject)).toEqual(expectedSubjects);
});

test('a card that is in both the Stack and the List appears once', () => {
  expect(searchCards([...CARDS, ...CARDS], 'lunch')).toHaveLength(1);
});
