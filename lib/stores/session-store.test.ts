import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTimeZone } from '@/lib/format/dates';
import { getCardRef } from '@/lib/triage/cards';
import { emitServerEvent, flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard, buildProfile } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { getFakeServices } from '@/test/fake-services';

import { enqueueAction } from './action-queue';
import { useCardsStore } from './cards-store';
import { updatePreferences, useProfileStore } from './profile-store';
import { signOut, useSessionStore } from './session-store';

it('sends the token with every request after sign-in', async () => {
  const app = await startSignedInApp();

  const headers = app.requests.slice(1).map(({ authorization }) => authorization);
  expect(new Set(headers)).toEqual(new Set(['Bearer token']));
});

it('signs out when the server rejects the token', async () => {
  const app = await startSignedInApp();
  app.routes['GET /stack'] = failWith(401, 'invalid_session');

  await emitServerEvent('mail_changed');

  expect(useSessionStore.getState().status).toBe('signed_out');
});

it('clears the phone at sign-out, even offline', async () => {
  await startSignedInApp([buildCard()]);
  await setOnline(false);

  await signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await getFakeServices().secureStorage.getItem('session-token')).toBeNull();
  expect(useCardsStore.getState().cards.size).toBe(0);
});

it('sends an action that is still in its Undo window before signing out', async () => {
  const card = buildCard({ thread_id: 'a' });
  const app = await startSignedInApp([card]);
  const payload = { card: getCardRef(card) };
  enqueueAction({ kind: 'done', payload, card, label: 'Done', hasUndoWindow: true });

  await signOut();

  expect(app.getSentActions()).toEqual(['done a']);
});

it('discards a response that arrives after sign-out', async () => {
  const app = await startSignedInApp();
  let respond = (_profile: unknown) => {};
  app.routes['GET /me'] = () => new Promise((resolve) => (respond = resolve));
  await emitServerEvent('account_changed');
  await signOut();

  respond(buildProfile());
  await flushPromises();

  expect(useProfileStore.getState().profile).toBeNull();
});

it('reports the time zone when the server has another one', async () => {
  const profile = buildProfile({ preferences: { time_zone: 'Pacific/Chatham' } });

  const app = await startSignedInApp([], profile);

  const request = app.requests.find(({ route }) => route === 'PATCH /preferences');
  expect(request?.body).toEqual({ time_zone: getTimeZone() });
});

it('keeps a changed preference when an older profile response arrives', async () => {
  const app = await startSignedInApp();
  let respond = (_profile: unknown) => {};
  app.routes['GET /me'] = () => new Promise((resolve) => (respond = resolve));
  await emitServerEvent('account_changed');
  await updatePreferences({ done_action: 'mark_read' });

  respond(buildProfile());
  await flushPromises();

  expect(useProfileStore.getState().profile?.preferences.done_action).toBe('mark_read');
  respond(buildProfile());
});

it('reverts a preference that the server did not save', async () => {
  const app = await startSignedInApp();
  app.routes['PATCH /preferences'] = failWith(503);

  await expect(updatePreferences({ done_action: 'mark_read' })).rejects.toMatchObject({
    status: 503,
  });

  expect(useProfileStore.getState().profile?.preferences.done_action).toBe('archive');
});
