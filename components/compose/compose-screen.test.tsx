import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Thread } from '@/lib/api/threads';
import { writeCachedThread } from '@/lib/reading/thread-cache';
import { retryAction } from '@/lib/stores/action-queue';
import { getDrafts } from '@/lib/stores/draft-store';
import { getActions } from '@/lib/stores/queue-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import {
  advanceTime,
  flushPromises,
  readStoredText,
  setOnline,
  startSignedInApp,
} from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { buildPickedFile } from '@/test/fake-file-picker';
import { getFakeServices } from '@/test/fake-services';
import { getCurrentRoute, renderScreen } from '@/test/render';
import { buildThread } from '@/test/thread-factories';

import { ComposeScreen } from './compose-screen';

const PRIYA = { name: 'Priya Nair', address: 'priya@harbor.example' };
const TOM = { name: 'Tom Weber', address: 'tom@harbor.example' };
const DRAFT_TEXT = 'Hi Priya,\n\nThursday works.';
const CARD = buildCard({
  reply: { from_address: 'design@harbor.example', to: [PRIYA], others: [TOM] },
});

async function openCompose(params: object = {}, cachedThread?: Thread) {
  const app = await startSignedInApp([CARD]);
  if (cachedThread) await writeCachedThread(cachedThread);
  Object.assign(app.routes, {
    'GET /compose/address-book': () => ({ identities: [], contacts: [TOM] }),
    'GET /compose/source': failWith(503),
    'POST /compose/draft': () => ({ text: DRAFT_TEXT }),
    'POST /compose/revise': () => ({ status: 'revised', text: 'Thursday works.' }),
    'POST /uploads': () => ({ id: 'upload-1' }),
  });
  renderScreen(<ComposeScreen />, {
    mode: 'reply',
    accountId: CARD.account_id,
    threadId: CARD.thread_id,
    messageId: CARD.message_id,
    ...params,
  });
  await flushPromises();
  const getSends = () =>
    app.requests.filter(({ route }) => route === 'POST /actions/send').map(({ body }) => body);
  return { ...app, getSends };
}

async function dictate(testId: string, phrase: string) {
  fireEvent(screen.getByTestId(testId), 'pressIn');
  await advanceTime(1_000);
  act(() => getFakeServices().speech.hearPhrase(phrase));
  fireEvent(screen.getByTestId(testId), 'pressOut');
  await flushPromises();
}

async function openDraftedReply() {
  const app = await openCompose();
  await dictate('hold-to-talk', 'tell her thursday works');
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

async function sendAndWait() {
  await pressButton('Send');
  await advanceTime(UNDO_WINDOW_MS);
}

const getTextInput = () => screen.getByLabelText('Email text');

describe('writing', () => {
  test('stores the draft on the phone', async () => {
    await openDraftedReply();

    expect(await readStoredText()).toContain('Thursday works.');
  });

  test('steps back to the text before a revision', async () => {
    await openDraftedReply();
    await pressButton('Shorter');
    expect(getTextInput()).toHaveDisplayValue('Thursday works.');

    await pressButton('Undo edit');

    expect(getTextInput()).toHaveDisplayValue(DRAFT_TEXT);
  });

  test('explains an instruction that cannot be followed', async () => {
    const { routes } = await openDraftedReply();
    routes['POST /compose/revise'] = () => ({ status: 'not_understood', text: DRAFT_TEXT });

    await dictate('voice-button', 'add a joke');

    expect(screen.getByText(/can’t do “add a joke”/)).toBeOnTheScreen();
  });

  test('uses the spoken words when drafting fails', async () => {
    const { routes } = await openCompose();
    routes['POST /compose/draft'] = failWith(503);

    await dictate('hold-to-talk', 'Thursday works');

    expect(getTextInput()).toHaveDisplayValue('Thursday works');
  });

  test('offers Settings and the keyboard when the microphone is denied', async () => {
    getFakeServices().speech.setPermission('denied');
    await openCompose();

    await pressButton('Open Settings');

    expect(getFakeServices().links.openSystemSettings).toHaveBeenCalled();
    expect(getTextInput()).toBeOnTheScreen();
  });

  test('gives the text the room above the keyboard, and keeps Send', async () => {
    await openDraftedReply();
    const keyboardState = jest.mocked(useKeyboardState);
    const defaultImplementation = keyboardState.getMockImplementation();
    keyboardState.mockReturnValue(300);

    fireEvent(getTextInput(), 'focus');
    keyboardState.mockImplementation(defaultImplementation);

    expect(screen.queryByLabelText('Subject')).toBeNull();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('refuses a file past 25 MB and keeps the draft', async () => {
    await openDraftedReply();
    const file = buildPickedFile({ byteCount: 25_000_001 });
    getFakeServices().filePicker.pickFiles.mockResolvedValue([file]);

    await pressButton('Attach files');

    expect(screen.getByText(/Gmail allows 25 MB/)).toBeOnTheScreen();
    expect(getDrafts()).toMatchObject([{ text: DRAFT_TEXT, files: [] }]);
  });

  test('replies to an opened thread outside the Stack while the server is down', async () => {
    const card = buildCard({ reply: { ...CARD.reply, to: [TOM] } });

    await openCompose(
      { threadId: card.thread_id, messageId: card.message_id },
      buildThread({ card }),
    );

    expect(await screen.findByText('Reply to Tom Weber')).toBeOnTheScreen();
  });

  test('offers Retry when the email cannot be loaded', async () => {
    await openCompose({ threadId: 'uncached', messageId: 'uncached' });

    expect(await screen.findByText('This email didn’t load')).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('takes “send it” as an instruction, not as Send', async () => {
    const { getSends } = await openDraftedReply();

    await dictate('voice-button', 'send it');
    await advanceTime(UNDO_WINDOW_MS);

    expect(getSends()).toEqual([]);
  });

  test('sends Reply all from the alias to everyone', async () => {
    const { getSends } = await openDraftedReply();

    await pressButton('Reply all (2)');
    await sendAndWait();

    expect(getSends()).toMatchObject([
      { from_address: 'design@harbor.example', to: [PRIYA], cc: [TOM], text: DRAFT_TEXT },
    ]);
  });

  test('returns to the Stack', async () => {
    await openDraftedReply();

    await pressButton('Send');

    expect(getCurrentRoute()?.name).toBe('Tabs');
  });

  test('queues one send for a double tap', async () => {
    await openDraftedReply();
    const button = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(getActions()).toHaveLength(1);
  });

  test('asks for a recipient instead of sending', async () => {
    await openCompose({ mode: 'new' });

    await pressButton('Send');

    expect(screen.getByText('Add someone to send this to.')).toBeOnTheScreen();
  });

  test('uploads a file and deletes it once the email is sent', async () => {
    const { getSends } = await openDraftedReply();
    const { filePicker } = getFakeServices();
    filePicker.pickFiles.mockResolvedValue([buildPickedFile()]);
    await pressButton('Attach files');

    await sendAndWait();

    expect(getSends()).toMatchObject([{ upload_ids: ['upload-1'] }]);
    expect(filePicker.removeFile).toHaveBeenCalledWith(buildPickedFile());
  });

  test('posts once when Retry is tapped while the queue resumes', async () => {
    const { getSends } = await openDraftedReply();
    await setOnline(false);
    await sendAndWait();
    const actionId = getActions()[0]?.id ?? '';

    act(() => {
      getFakeServices().network.setOnline(true);
      retryAction(actionId);
    });
    await flushPromises();

    expect(getSends()).toHaveLength(1);
  });

  test('repeats the same id after a lost response', async () => {
    const { routes, getSends } = await openDraftedReply();
    routes['POST /actions/send'] = failWith(null);

    await sendAndWait();
    await advanceTime(60_000);

    const [first, second] = getSends();
    expect(second).toEqual(first);
  });

  test.each([
    [409, 'send_unconfirmed', 'send_unconfirmed'],
    [400, 'google_rejected', 'refused'],
  ])('brings the draft back after %i %s', async (status, code, problem) => {
    const { routes } = await openDraftedReply();
    routes['POST /actions/send'] = failWith(status, code);

    await sendAndWait();

    expect(getActions()).toEqual([]);
    expect(getDrafts()).toMatchObject([{ text: DRAFT_TEXT, problem }]);
  });
});
