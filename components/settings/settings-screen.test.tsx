import { act, fireEvent, screen } from '@testing-library/react-native';

import { enqueueAction } from '@/lib/stores/action-queue';
import { useSessionStore } from '@/lib/stores/session-store';
import { getCardRef } from '@/lib/triage/cards';
import { flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard, buildProfile } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { renderScreen } from '@/test/render';

import { SettingsScreen } from './settings-screen';

async function renderSettings(profile = buildProfile()) {
  const api = await startSignedInApp([], profile);
  renderScreen(<SettingsScreen />);
  await flushPromises();
  return api;
}

async function pressControl(role: 'button' | 'radio' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushPromises();
}

test('choosing a notification level saves it', async () => {
  const { requests } = await renderSettings();

  await pressControl('button', /^Notifications/);
  await pressControl('radio', /^Off/);

  expect(requests.find(({ route }) => route === 'PATCH /preferences')?.body).toEqual({
    notify_level: 'off',
  });
});

test('a preference that the server rejects is reverted with a message', async () => {
  const { routes } = await renderSettings();
  routes['PATCH /preferences'] = failWith(503);

  await pressControl('switch', 'Add plans automatically');

  expect(screen.getByRole('switch', { name: 'Add plans automatically' })).not.toBeChecked();
  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
});

test('the configured model is named as the reader of the mail', async () => {
  await renderSettings(buildProfile({ model_name: 'llama-4' }));

  expect(screen.getByText('llama-4 reads your mail')).toBeOnTheScreen();
});

test('adding an account that another user has linked is explained', async () => {
  const { routes } = await renderSettings();
  routes['POST /auth/attempts'] = () => ({ authorization_url: 'https://accounts.example/consent' });
  routes['POST /accounts'] = failWith(409, 'account_in_use');

  await pressControl('button', 'Add an account');

  expect(screen.getByText(/already has its own Topcard sign-in/)).toBeOnTheScreen();
});

test('Sign out waits for its confirmation', async () => {
  await renderSettings();

  await pressControl('button', 'Sign out');

  expect(useSessionStore.getState().status).toBe('signed_in');
});

test('Sign out warns about changes that are still waiting', async () => {
  await renderSettings();
  await setOnline(false);
  act(
    () =>
      void enqueueAction({
        kind: 'done',
        payload: { card: getCardRef(buildCard()) },
        label: 'Archived',
      }),
  );

  await pressControl('button', 'Sign out');

  expect(screen.getByText(/^1 change hasn’t reached Gmail/)).toBeOnTheScreen();
});
