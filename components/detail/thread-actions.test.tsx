import { fireEvent, screen } from '@testing-library/react-native';

import type { Thread } from '@/lib/api/threads';
import { getActions } from '@/lib/stores/queue-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import { advanceTime, flushPromises } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { getFakeServices } from '@/test/fake-services';
import { getCurrentRoute } from '@/test/render';
import { renderThread } from '@/test/render-thread';
import { buildBody, buildMessage, buildThread } from '@/test/thread-factories';

async function renderLoadedThread(thread: Thread = buildThread()) {
  const app = await renderThread(thread);
  await screen.findAllByTestId('message');
  return app;
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
  await flushPromises();
}

async function chooseMenuItem(title: string) {
  fireEvent.press(screen.getByLabelText('More options'));
  await pressText(title);
}

const getQueuedKinds = () => getActions().map(({ kind }) => kind);

test('Done queues the action and leaves the screen', async () => {
  await renderLoadedThread();

  await pressText('Done');

  expect(getQueuedKinds()).toContain('done');
  expect(getCurrentRoute()?.name).toBe('Tabs');
});

test('an archived email offers no Done', async () => {
  await renderLoadedThread(buildThread({ card: buildCard({ is_in_inbox: false, state: 'done' }) }));

  expect(screen.queryByLabelText('Done')).toBeNull();
});

test('Reply answers the last message, even when the card shows an earlier one', async () => {
  const thread = buildThread();
  thread.messages.push(buildMessage('own-reply', buildBody()));
  await renderLoadedThread(thread);

  await pressText('Reply');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Compose',
    params: { mode: 'reply', threadId: thread.card.thread_id, messageId: 'own-reply' },
  });
});

test('Reply all is offered when there are other recipients', async () => {
  const cc = [{ address: 'tom@example.com', name: 'Tom', is_user: false }];
  await renderLoadedThread(buildThread({ body: buildBody({ cc }) }));

  await chooseMenuItem('Reply all');

  expect(getCurrentRoute()?.params).toMatchObject({ mode: 'reply_all' });
});

test('an importance override shows at once', async () => {
  await renderLoadedThread();

  fireEvent.press(screen.getByLabelText(/Change importance/));
  await pressText('High');

  expect(screen.getByLabelText(/^Importance: High/)).toBeOnTheScreen();
});

test('Automatic is selected while there is no importance override', async () => {
  await renderLoadedThread();

  await chooseMenuItem('Change importance');

  expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(/Automatic/);
});

test('Automatic clears the importance override', async () => {
  const card = buildCard({ priority: 'high', priority_override: 'high' });
  await renderLoadedThread(buildThread({ card }));

  await chooseMenuItem('Change importance');
  await pressText('Automatic');

  expect(getActions().at(-1)).toMatchObject({ kind: 'set_priority', payload: { priority: null } });
});

test('Star shows a badge and keeps the email open', async () => {
  const thread = buildThread();
  const { routes, server } = await renderLoadedThread(thread);
  routes['POST /actions/star'] = ({ body }) => {
    server.cards = [{ ...thread.card, is_starred: body.is_starred === true, version: '2' }];
  };

  await chooseMenuItem('Star');

  expect(screen.getByText('Starred')).toBeOnTheScreen();
});

test('Move to Trash does nothing until it is confirmed', async () => {
  await renderLoadedThread();

  await chooseMenuItem('Move to Trash');

  expect(await screen.findByText('Move to Trash?')).toBeOnTheScreen();
  expect(getQueuedKinds()).not.toContain('trash');
});

test('Undo cancels a confirmed Move to Trash', async () => {
  const thread = buildThread();
  const { getSentActions } = await renderLoadedThread(thread);
  await chooseMenuItem('Move to Trash');
  await pressText('Move to Trash');

  await pressText('Undo');
  await advanceTime(UNDO_WINDOW_MS);

  expect(getSentActions()).toEqual([`open ${thread.card.thread_id}`]);
});

test('Open in Gmail opens the thread’s address', async () => {
  const thread = buildThread();
  await renderLoadedThread(thread);

  await chooseMenuItem('Open in Gmail');

  expect(getFakeServices().links.openUrl).toHaveBeenCalledWith(thread.gmail_url);
});
