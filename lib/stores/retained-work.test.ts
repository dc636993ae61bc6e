import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { createNewDraft } from '@/lib/compose/draft';
import { getCardRef } from '@/lib/triage/cards';
import { flushPromises, readStoredText, startSignedInApp } from '@/test/app-data';
import { buildCard, buildProfile, WORK_ACCOUNT_ID } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { buildPickedFile } from '@/test/fake-file-picker';
import { getFakeServices } from '@/test/fake-services';

import { enqueueAction } from './action-queue';
import { getDrafts, saveDraft } from './draft-store';
import { restoreSession, signIn, signOut, useSessionStore } from './session-store';

const CARD = buildCard({ thread_id: 'budget' });
const FILE = buildPickedFile();
const DRAFT = {
  ...createNewDraft('draft', { account_id: WORK_ACCOUNT_ID, address: 'alex@example.com' }),
  subject: 'Lunch',
  files: [FILE],
};
const OTHER_PROFILE = { ...buildProfile(), user_id: 'other-user' };

function enqueueDone(hasUndoWindow = false) {
  const payload = { card: getCardRef(CARD) };
  enqueueAction({ kind: 'done', payload, card: CARD, label: 'Done', hasUndoWindow });
}

/** The server rejects the session at the request of a Done, while a draft is saved. */
async function expireSessionWithUnsentWork() {
  const app = await startSignedInApp([CARD, buildCard({ subject: 'Cached subject' })]);
  saveDraft(DRAFT);
  app.routes['POST /actions/done'] = failWith(401, 'invalid_session');
  enqueueDone();
  await flushPromises();
  app.routes['POST /actions/done'] = () => undefined;
  app.requests.length = 0;
  return app;
}

async function signInAgain() {
  await act(() => signIn({ code: 'code', state: 'state', code_verifier: 'verifier' }));
  await flushPromises();
}

it('marks a rejected session as expired', async () => {
  await expireSessionWithUnsentWork();

  expect(useSessionStore.getState()).toMatchObject({ status: 'signed_out', hasExpired: true });
});

it('deletes the cached mail of a rejected session', async () => {
  await expireSessionWithUnsentWork();

  expect(await readStoredText()).not.toContain('Cached subject');
});

it('sends a retained action when the same user signs in', async () => {
  const app = await expireSessionWithUnsentWork();

  await signInAgain();

  expect(app.getSentActions()).toEqual(['done budget']);
});

it('returns a retained draft with its files after a restart', async () => {
  await expireSessionWithUnsentWork();
  await restoreSession(Promise.resolve());

  await signInAgain();

  expect(getDrafts()).toEqual([DRAFT]);
  expect(getFakeServices().filePicker.removeAllFiles).not.toHaveBeenCalled();
});

it('sends nothing of the retained work for another user', async () => {
  const app = await expireSessionWithUnsentWork();
  app.server.profile = OTHER_PROFILE;

  await signInAgain();

  expect(app.getSentActions()).toEqual([]);
});

it('deletes the retained drafts and their files when another user signs in', async () => {
  const app = await expireSessionWithUnsentWork();
  app.server.profile = OTHER_PROFILE;

  await signInAgain();

  expect(await readStoredText()).not.toContain(DRAFT.subject);
  expect(getFakeServices().filePicker.removeFile).toHaveBeenCalledWith(FILE);
});

it('holds the retained work back while the user is unknown', async () => {
  const app = await expireSessionWithUnsentWork();
  app.routes['GET /me'] = failWith(503);

  await signInAgain();

  expect(app.getSentActions()).toEqual([]);
  expect(await readStoredText()).toContain(DRAFT.subject);
});

it('retains nothing when the session is rejected during a sign-out', async () => {
  const app = await startSignedInApp([CARD]);
  app.routes['POST /actions/done'] = failWith(401, 'invalid_session');
  enqueueDone(true);

  await signOut();
  await flushPromises();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
