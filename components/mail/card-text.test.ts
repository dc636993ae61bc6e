import { buildCard } from '@/test/factories';

import { getShortTitle } from './card-text';

test('a left-to-right title is unchanged', () => {
  expect(getShortTitle(buildCard({ subject: 'Lunch' }))).toBe('Lunch');
});

test('a right-to-left title is isolated from the sentence around it', () => {
  expect(getShortTitle(buildCard({ subject: 'שלום' }))).toBe('\u2068שלום\u2069');
});
