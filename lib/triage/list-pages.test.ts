import { buildCard } from '@/test/factories';

import { mergeFirstPage, mergeListSources, replaceRows } from './list-pages';

const [newest, newer, older, oldest] = [buildCard(), buildCard(), buildCard(), buildCard()];

it('keeps older pages and their cursor when the first page is refetched', () => {
  const pages = { cards: [newer, older, oldest], nextCursor: 'deep', isStale: false };

  expect(mergeFirstPage(pages, { cards: [newest, newer], next_cursor: 'shallow' })).toEqual({
    cards: [newest, newer, older, oldest],
    nextCursor: 'deep',
    isStale: false,
  });
});

it('drops older pages that a gap may separate from the refetched first page', () => {
  const pages = { cards: [older, oldest], nextCursor: 'deep', isStale: false };

  expect(mergeFirstPage(pages, { cards: [newest], next_cursor: 'shallow' })).toMatchObject({
    cards: [newest],
    nextCursor: 'shallow',
  });
});

it('lists working-set cards past the loaded pages only while offline', () => {
  const pages = { cards: [newer], nextCursor: 'next', isStale: false };

  expect(mergeListSources(pages, [oldest], true)).toEqual([newer]);
  expect(mergeListSources(pages, [oldest], false)).toEqual([newer, oldest]);
});

it('replaces a row whose version changed', () => {
  const pages = { cards: [newer, older], nextCursor: null, isStale: false };
  const archived = { ...older, version: older.version + 1, is_in_inbox: false };

  expect(replaceRows(pages, [older], [archived]).cards).toEqual([newer, archived]);
});

it('removes a requested row that the server no longer has', () => {
  const pages = { cards: [newer, older], nextCursor: null, isStale: false };

  expect(replaceRows(pages, [older], []).cards).toEqual([newer]);
});
