import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setPriority } from '@/components/mail/card-commands';
import { CardSheets } from '@/components/mail/card-sheets';
import type { Profile } from '@/lib/api/profile';
import type { Card } from '@/lib/api/types';
import { getActions } from '@/lib/stores/queue-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import {
  advanceTime,
  emitServerEvent,
  flushPromises,
  setOnline,
  startSignedInApp,
} from '@/test/app-data';
import { buildAccount, buildCard, buildProfile, PERSONAL_ACCOUNT_ID } from '@/test/factories';
import { getFakeServices } from '@/test/fake-services';
import { getCurrentRoute, renderScreen } from '@/test/render';
import { getTimestamp } from '@/test/triage-arbitraries';

import { InboxScreen } from './inbox-screen';
import { STREAK_TIMEOUT_MS } from './use-deck';

async function renderInbox(cards: Card[], profile?: Profile) {
  const app = await startSignedInApp(cards, profile);
  renderScreen(
    <>
      <InboxScreen />
      <CardSheets />
    </>,
  );
  await flushPromises();
  return app;
}

function buildCards(...subjects: string[]): Card[] {
  return subjects.map((subject) => buildCard({ subject, thread_id: subject }));
}

function getTopCard() {
  return within(screen.getByTestId('top-card'));
}

function expectTopSubject(subject: string) {
  expect(getTopCard().getByTestId('card-subject')).toHaveTextContent(subject);
}

async function drag(translationX: number, translationY = 0) {
  const offset = { translationX, translationY };
  fireGestureHandler(getByGestureTestId('top-card-pan'), [
    { state: State.BEGAN },
    { state: State.ACTIVE },
    { state: State.ACTIVE, ...offset },
    { state: State.END, ...offset },
  ]);
  await flushPromises();
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

describe('swipes', () => {
  it.each([
    ['right', 150, 0, 'done'],
    ['left', -150, 0, 'later'],
    ['down', 0, 220, 'mute'],
  ])('a swipe %s shows the next card and sends its action', async (_name, x, y, kind) => {
    const app = await renderInbox(buildCards('A', 'B'));

    await drag(x, y);
    expectTopSubject('B');
    await advanceTime(UNDO_WINDOW_MS);

    expect(app.getSentActions()).toEqual([`${kind} A`]);
  });

  it('a short drag changes nothing', async () => {
    await renderInbox(buildCards('A', 'B'));

    await drag(60);

    expectTopSubject('A');
    expect(getActions()).toEqual([]);
  });

  it('a haptic marks the threshold', async () => {
    await renderInbox(buildCards('A'));

    await drag(150);

    expect(getFakeServices().haptics.play.mock.calls).toEqual([['impact']]);
  });

  it('three quick swipes undo in turn, each toast naming its email', async () => {
    const app = await renderInbox(buildCards('A', 'B', 'C', 'D'));
    for (let count = 0; count < 3; count += 1) await drag(150);

    for (const subject of ['C', 'B']) {
      expect(screen.getByText(`Archived “${subject}”`)).toBeOnTheScreen();
      await press('Undo');
      expectTopSubject(subject);
    }
    await advanceTime(UNDO_WINDOW_MS);

    expect(app.getSentActions()).toEqual(['done A']);
  });

  it('muting someone the user has written to asks first', async () => {
    await renderInbox([buildCard({ has_written_to_sender: true })]);

    await drag(0, 220);

    expect(screen.getByText(/You’ve written to .* before\./)).toBeOnTheScreen();
    expect(getActions()).toEqual([]);
  });

  it('a screen-reader action does what the swipe does', async () => {
    await renderInbox(buildCards('A', 'B'));

    fireEvent(getTopCard().getByTestId('card-heading'), 'accessibilityAction', {
      nativeEvent: { actionName: 'done' },
    });
    await flushPromises();

    expectTopSubject('B');
  });

  it('the gesture hint goes away after the first swipe', async () => {
    await renderInbox(buildCards('A', 'B'));
    expect(screen.getByTestId('gesture-hint')).toBeOnTheScreen();

    await drag(150);

    expect(screen.queryByTestId('gesture-hint')).toBeNull();
  });
});

describe('arrivals', () => {
  const buildUrgentCard = () => buildCard({ subject: 'Urgent', priority: 'high' });

  it('a higher-ranked one takes the top of an idle Stack', async () => {
    const app = await renderInbox(buildCards('A'));

    app.server.cards = [...app.server.cards, buildUrgentCard()];
    await emitServerEvent('mail_changed');

    expectTopSubject('Urgent');
  });

  it('wait underneath until a streak ends', async () => {
    const app = await renderInbox(buildCards('A', 'B'));
    await drag(150);

    app.server.cards = [...app.server.cards, buildUrgentCard()];
    await emitServerEvent('mail_changed');
    expectTopSubject('B');

    await advanceTime(STREAK_TIMEOUT_MS);
    expectTopSubject('Urgent');
  });

  it('a Todo takes the top with its badge when it comes due offline', async () => {
    const todo = { due_at: getTimestamp(1), source_text: null };
    await renderInbox([buildUrgentCard(), buildCard({ subject: 'Todo', state: 'todo', todo })]);
    await setOnline(false);

    await advanceTime(3_600_000);

    expectTopSubject('Todo');
    expect(getTopCard().getByText('Due today')).toBeOnTheScreen();
  });
});

describe('the Bundle', () => {
  const buildLowCards = () => [buildCard({ priority: 'low' }), buildCard({ priority: 'low' })];

  it('does not swipe left', async () => {
    await renderInbox(buildLowCards());

    await drag(-600);

    expect(getActions()).toEqual([]);
  });

  it('does not take the top card when its priority drops', async () => {
    const card = buildCard({ subject: 'A' });
    const app = await renderInbox([card]);

    app.server.cards = [{ ...card, priority: 'low', version: card.version + 1 }];
    await emitServerEvent('mail_changed');

    expectTopSubject('A');
  });

  it('takes the top card when the user sets it to Low', async () => {
    const card = buildCard();
    await renderInbox([card]);

    act(() => setPriority(card, 'low'));
    await flushPromises();

    expect(getTopCard().getByText('1 email that can wait')).toBeOnTheScreen();
  });

  it('counts as one card in the chips', async () => {
    await renderInbox([buildCard(), ...buildLowCards()]);

    expect(screen.getByRole('button', { name: /^All/ })).toHaveTextContent('All2');
  });

  it('clears only the mail that it showed', async () => {
    const app = await renderInbox(buildLowCards());
    app.server.cards = [...app.server.cards, buildCard({ priority: 'low' })];
    await emitServerEvent('mail_changed');

    await drag(150);

    expect(screen.getByText('Cleared 2 emails')).toBeOnTheScreen();
    expect(getTopCard().getByText('1 email that can wait')).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  it("filters to a card's account from its badge", async () => {
    const personalCard = buildCard({ subject: 'Personal', account_id: PERSONAL_ACCOUNT_ID });
    await renderInbox([personalCard, ...buildCards('Work')]);

    await press(/Personal account/);
    await drag(150);

    expect(screen.getByText('Personal is clear')).toBeOnTheScreen();
  });

  it('opens the reply screen for the displayed message', async () => {
    const card = buildCard();
    await renderInbox([card]);

    await press('Reply');

    expect(getCurrentRoute()).toMatchObject({
      name: 'Compose',
      params: { mode: 'reply', threadId: card.thread_id, messageId: card.message_id },
    });
  });

  it("counts pending actions in Inbox zero's total", async () => {
    await renderInbox(buildCards('A'));

    await press('Done');

    expect(screen.getByText('You cleared 1 email today.')).toBeOnTheScreen();
  });

  it('shows sync progress instead of Inbox zero during a first sync', async () => {
    const accounts = [buildAccount({ sync: { fetched_count: 12, total_count: 180 } })];

    await renderInbox([], buildProfile({ accounts }));

    expect(screen.getByText('Sorting your mail · 12 of 180')).toBeOnTheScreen();
  });

  it('counts the changes that wait for the network', async () => {
    await renderInbox(buildCards('A', 'B'));
    await setOnline(false);

    await drag(150);

    expect(screen.getByText('Offline. 1 change is waiting.')).toBeOnTheScreen();
  });
});
