import { fireEvent, screen } from '@testing-library/react-native';

import { writeCachedThread } from '@/lib/reading/thread-cache';
import { emitServerEvent, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { renderThread, showThreadScreen } from '@/test/render-thread';
import {
  buildBody,
  buildTextContent,
  buildThread,
  getBodyRoute,
  getThreadRoute,
} from '@/test/thread-factories';

import { REVEALED_PAGE_SIZE } from './message-list';

const BODY_TEXT = 'Can you approve the budget?';

test('opening records one open', async () => {
  const thread = buildThread();

  const { getSentActions } = await renderThread(thread);

  expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
  expect(getSentActions()).toEqual([`open ${thread.card.thread_id}`]);
});

test('a long thread reveals its earlier messages a page at a time', async () => {
  await renderThread(buildThread({ card: buildCard({ message_count: 150 }) }));

  fireEvent.press(await screen.findByText('149 earlier messages'));

  expect(screen.getAllByTestId('collapsed-message')).toHaveLength(REVEALED_PAGE_SIZE);
  expect(screen.getByText(`${149 - REVEALED_PAGE_SIZE} earlier messages`)).toBeOnTheScreen();
});

test('pressing an earlier message loads its body', async () => {
  const card = buildCard({ message_count: 2 });
  const earlierBody = buildBody({ content: buildTextContent('The first message') });
  await renderThread(buildThread({ card }), {
    [getBodyRoute(card, 'earlier-0')]: () => earlierBody,
  });

  fireEvent.press(await screen.findByText('Snippet of earlier-0'));

  expect(await screen.findByText('The first message')).toBeOnTheScreen();
});

test('a missing summary is requested', async () => {
  const card = buildCard({ message_count: 4 });

  await renderThread(buildThread({ card, has_summary: true }), {
    [`${getThreadRoute(card)}/summary`]: () => ({ text: 'The team agreed.' }),
  });

  expect(await screen.findByText('The team agreed.')).toBeOnTheScreen();
});

test('a failed summary leaves the messages readable', async () => {
  const card = buildCard({ message_count: 4 });

  await renderThread(buildThread({ card, has_summary: true }), {
    [`${getThreadRoute(card)}/summary`]: failWith(503),
  });

  expect(await screen.findByText('The summary didn’t load.')).toBeOnTheScreen();
  expect(screen.getByText(BODY_TEXT)).toBeOnTheScreen();
});

test('a message that arrives while the thread is open appears', async () => {
  const thread = buildThread();
  const { routes, server } = await renderThread(thread);
  await screen.findByText(BODY_TEXT);
  const card = { ...thread.card, message_id: 'newer', message_count: 2, version: '2' };
  const body = buildBody({ content: buildTextContent('Friday is fine.') });

  server.cards = [card];
  routes[getThreadRoute(card)] = () => buildThread({ card, body });
  await emitServerEvent('mail_changed');

  expect(await screen.findByText('Friday is fine.')).toBeOnTheScreen();
});

test('a stored thread opens offline', async () => {
  const thread = buildThread();
  await startSignedInApp([thread.card]);
  await writeCachedThread(thread);
  await setOnline(false);

  await showThreadScreen(thread.card);

  expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
});

test('an outdated stored thread says so while offline', async () => {
  const thread = buildThread();
  await startSignedInApp([{ ...thread.card, message_id: 'newer', version: '2' }]);
  await writeCachedThread(thread);
  await setOnline(false);

  await showThreadScreen(thread.card);

  expect(await screen.findByText(/may be missing/)).toBeOnTheScreen();
});

test('a thread that is not stored shows its card while offline', async () => {
  const card = buildCard({ summary: 'Priya needs your approval.' });
  await startSignedInApp([card]);
  await setOnline(false);

  await showThreadScreen(card);

  expect(await screen.findByText(/Connect to read the full email/)).toBeOnTheScreen();
  expect(screen.getByText(/Priya needs your approval/)).toBeOnTheScreen();
});

test('Retry loads a thread that failed', async () => {
  const thread = buildThread();
  const route = getThreadRoute(thread.card);
  const { routes } = await renderThread(thread, { [route]: failWith(503) });
  const retryButton = await screen.findByText('Retry');

  routes[route] = () => thread;
  fireEvent.press(retryButton);

  expect(await screen.findByText(BODY_TEXT)).toBeOnTheScreen();
});

test('a deleted thread says that it is gone', async () => {
  const thread = buildThread();

  await renderThread(thread, { [getThreadRoute(thread.card)]: failWith(404, 'not_found') });

  expect(await screen.findByText('This email is gone')).toBeOnTheScreen();
});
