import { act, fireEvent, screen } from '@testing-library/react-native';

import { MAX_QUERY_LENGTH, type AskedQuestion, type SearchMatch } from '@/lib/api/search';
import { advanceTime, flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';

import { SearchScreen } from './search-screen';
import { KEYSTROKE_DELAY_MS, TYPING_PAUSE_MS } from './use-search';
import { END_OF_SPEECH_MS } from './use-voice-query';

const QUESTION: AskedQuestion = {
  id: 'query',
  text: 'How much is the rent?',
  answer: { headline: '$2,450', time: null, text: 'The rent is $2,450.' },
  citations: [buildMatch('Lease')],
  follow_up_status: 'off',
  follow_up_at: null,
};

function buildMatch(subject: string): SearchMatch {
  const card = buildCard({ subject });
  return { card, message_id: card.message_id, snippet: '', highlights: [] };
}

async function openSearch(params?: object) {
  const api = await startSignedInApp([buildCard({ subject: 'Stored budget' })]);
  Object.assign(api.routes, {
    'POST /search/matches': () => ({ is_question: false, matches: [buildMatch('Indexed')] }),
    'POST /search/queries': () => ({ matches: [], question: QUESTION, account_notes: [] }),
  });
  renderScreen(<SearchScreen />, params);
  await flushPromises();
  const listFullSearches = () =>
    api.requests
      .filter(({ route }) => route === 'POST /search/queries')
      .map(({ body }) => body.text);
  return { ...api, listFullSearches };
}

async function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search or ask'), text);
  await advanceTime(KEYSTROKE_DELAY_MS);
}

async function submitText(text: string) {
  await typeText(text);
  fireEvent(screen.getByLabelText('Search or ask'), 'submitEditing');
  await flushPromises();
}

test('Gmail is searched once, after a pause in typing', async () => {
  const { listFullSearches } = await openSearch();
  for (const text of ['bud', 'budg', 'budget']) await typeText(text);
  await screen.findByText('Indexed');

  await advanceTime(TYPING_PAUSE_MS);

  await screen.findByText('$2,450');
  expect(listFullSearches()).toEqual(['budget']);
});

test('a late response never replaces the results of a newer query', async () => {
  const { routes } = await openSearch();
  let releaseResponse = () => {};
  routes['POST /search/matches'] = async ({ body }) => {
    if (body.text === 'old') await new Promise<void>((resolve) => (releaseResponse = resolve));
    return { is_question: false, matches: [buildMatch(`About ${body.text}`)] };
  };
  await typeText('old');
  await typeText('new');

  releaseResponse();
  await flushPromises();

  expect(await screen.findByText('About new')).toBeOnTheScreen();
  expect(screen.queryByText('About old')).toBeNull();
});

test('text past the limit gets a message and no request', async () => {
  const { requests } = await openSearch();

  await submitText('x'.repeat(MAX_QUERY_LENGTH + 1));

  expect(screen.getByText(/Keep it to 300 characters/)).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route.includes('/search'))).toEqual([]);
});

test('offline, the cards on the phone are searched', async () => {
  await openSearch();
  await setOnline(false);

  await typeText('budget');

  expect(screen.getByLabelText(/Stored budget/)).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('an unreachable server falls back to the cards on the phone', async () => {
  const { routes } = await openSearch();
  routes['POST /search/matches'] = failWith(null);

  await typeText('budget');

  expect(await screen.findByLabelText(/Stored budget/)).toBeOnTheScreen();
});

test('a failed full search keeps the indexed results and can be retried', async () => {
  const { routes } = await openSearch();
  const succeed = routes['POST /search/queries'];
  routes['POST /search/queries'] = failWith(503);
  await submitText('budget');
  const retryButton = await screen.findByText('Retry');
  expect(screen.getByText('Indexed')).toBeOnTheScreen();

  Object.assign(routes, { 'POST /search/queries': succeed });
  fireEvent.press(retryButton);

  expect(await screen.findByText('$2,450')).toBeOnTheScreen();
});

test('silence after speech submits the question', async () => {
  const { listFullSearches } = await openSearch({ startListening: true });
  act(() => getFakeServices().speech.hearPhrase('how much is the rent'));

  await advanceTime(END_OF_SPEECH_MS);

  await screen.findByText('$2,450');
  expect(listFullSearches()).toEqual(['how much is the rent']);
});

test('Type instead keeps what was heard without submitting it', async () => {
  const { listFullSearches } = await openSearch({ startListening: true });
  act(() => getFakeServices().speech.hearPhrase('how much'));

  fireEvent.press(screen.getByText('Type instead'));

  await screen.findByText('Indexed');
  expect(screen.getByLabelText('Search or ask')).toHaveDisplayValue('how much');
  expect(listFullSearches()).toEqual([]);
});

test('the timer refreshes the answer when no socket event arrives', async () => {
  const { routes } = await openSearch();
  const followUpAt = new Date(getFakeServices().clock.getNow().getTime() + 600_000).toISOString();
  routes['PUT /search/queries/query/follow-up'] = () => ({
    ...QUESTION,
    follow_up_status: 'scheduled',
    follow_up_at: followUpAt,
  });
  routes['GET /search/queries/query'] = () => ({ ...QUESTION, follow_up_status: 'updated' });
  await submitText(QUESTION.text);
  fireEvent.press(await screen.findByRole('switch'));
  await screen.findByText(/Looking again at/);

  await advanceTime(11 * 60_000);

  expect(await screen.findByText('Answer updated')).toBeOnTheScreen();
});

test('Keep looking switches back when it was not saved', async () => {
  const { routes } = await openSearch();
  routes['PUT /search/queries/query/follow-up'] = failWith(503);
  await submitText(QUESTION.text);

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText(/That wasn’t saved/);
  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('recent searches can be cleared', async () => {
  await openSearch();
  await submitText('budget');
  await typeText('');
  expect(screen.getByTestId('recent-searches')).toHaveTextContent(/budget/);

  fireEvent.press(screen.getByLabelText('Clear recent searches'));

  expect(screen.queryByTestId('recent-searches')).toBeNull();
});
