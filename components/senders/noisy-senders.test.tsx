import { fireEvent, screen } from '@testing-library/react-native';

import type { NoisySender, UnsubscribeAttempt } from '@/lib/api/senders';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import {
  advanceTime,
  flushPromises,
  setAppState,
  setOnline,
  startSignedInApp,
} from '@/test/app-data';
import { buildAccount, buildProfile } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';
import { buildAttempt, buildNoisySender, buildOptions, buildStatus } from '@/test/sender-factories';

import { NoisySenders } from './noisy-senders';
import { SenderSheets } from './sender-sheets';

type Setup = { sender?: NoisySender; attempt?: UnsubscribeAttempt; hasFilterScope?: boolean };

async function renderSenders({
  sender = buildNoisySender(),
  attempt = buildAttempt(),
  hasFilterScope = true,
}: Setup = {}) {
  const accounts = [buildAccount({ has_filter_scope: hasFilterScope })];
  const app = await startSignedInApp([], buildProfile({ accounts }));
  app.routes['GET /senders/noisy'] = () => ({ senders: [sender] });
  app.routes['GET /senders'] = () => ({ senders: [] });
  app.routes['POST /actions/unsubscribe'] = () => {
    app.routes['GET /senders'] = () => ({
      senders: [buildStatus({ unsubscribe_attempt: attempt })],
    });
    return { sender, attempt };
  };
  renderScreen(
    <>
      <NoisySenders />
      <SenderSheets />
    </>,
  );
  await flushPromises();
  return app;
}

async function pressButtons(...names: string[]) {
  for (const name of names) {
    // A row's button can have the same text as a sheet's or a toast's, which are rendered later.
    const buttons = await screen.findAllByRole('button', { name });
    fireEvent.press(buttons.at(-1)!);
    await flushPromises();
  }
}

test('a sender shows as unsubscribed only after the server says so', async () => {
  await renderSenders();

  await pressButtons('Unsubscribe from Digest');
  expect(screen.queryByText('Unsubscribed')).toBeNull();
  await advanceTime(UNDO_WINDOW_MS);

  expect(screen.getByText('Unsubscribed')).toBeOnTheScreen();
});

test('Undo cancels an unsubscribe before it is sent', async () => {
  const app = await renderSenders();

  await pressButtons('Unsubscribe from Digest', 'Undo');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual([]);
});

test('cancelling the email sends nothing', async () => {
  const sender = buildNoisySender({ unsubscribe_options: buildOptions({ has_one_click: false }) });
  const app = await renderSenders({ sender });

  await pressButtons('Unsubscribe from Digest', 'Cancel');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual([]);
});

test('opening the page does not mark the sender as unsubscribed', async () => {
  const options = buildOptions({ has_one_click: false, email: null });
  await renderSenders({ sender: buildNoisySender({ unsubscribe_options: options }) });

  await pressButtons('Unsubscribe from Digest', 'Open their page');

  expect(getFakeServices().links.openUrl).toHaveBeenCalledWith('https://digest.example/leave');
  expect(screen.queryByText('Unsubscribed')).toBeNull();
});

test('after a failed request, Unsubscribe continues with the email', async () => {
  await renderSenders({ attempt: buildAttempt({ outcome: 'refused' }) });
  await pressButtons('Unsubscribe from Digest');
  await advanceTime(UNDO_WINDOW_MS);

  await pressButtons('Unsubscribe from Digest');

  expect(await screen.findByText('leave@digest.example')).toBeOnTheScreen();
});

test('a failure in the background is shown on returning to the app', async () => {
  await renderSenders({ attempt: buildAttempt({ outcome: 'unreachable' }) });
  await pressButtons('Unsubscribe from Digest');
  await setAppState('background');
  await advanceTime(60_000);

  await setAppState('active');

  expect(screen.getByText('Couldn’t unsubscribe from Digest')).toBeOnTheScreen();
});

test('cancelling Block creates no filter', async () => {
  const app = await renderSenders();

  await pressButtons('Block Digest', 'Cancel');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual([]);
});

test('Undo after a Block was sent unblocks', async () => {
  const app = await renderSenders();

  await pressButtons('Block Digest', 'Block', 'Undo');

  expect(app.getSentActions()).toEqual(['block', 'unblock']);
});

test('Block while offline is shown at once and sent on reconnecting', async () => {
  const app = await renderSenders();
  await setOnline(false);

  await pressButtons('Block Digest', 'Block');
  expect(screen.getByText('Blocked')).toBeOnTheScreen();
  await setOnline(true);

  expect(app.getSentActions()).toEqual(['block']);
});

test('the filter limit takes the Block back and offers Mute', async () => {
  const app = await renderSenders();
  app.routes['POST /actions/block'] = failWith(409, 'filter_limit');

  await pressButtons('Block Digest', 'Block');
  expect(screen.queryByText('Blocked')).toBeNull();
  await pressButtons('Mute');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual(['block', 'mute_sender']);
});

test('without the filter scope, Block offers Mute instead', async () => {
  const app = await renderSenders({ hasFilterScope: false });

  await pressButtons('Block Digest', 'Mute instead');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual(['mute_sender']);
});
