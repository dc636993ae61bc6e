import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/lib/stores/session-store';
import { flushPromises } from '@/test/app-data';
import { buildProfile } from '@/test/factories';
import { failWith, installFakeApi, type RouteHandler } from '@/test/fake-api';
import { getFakeServices } from '@/test/fake-services';
import { getCurrentRoute, renderScreen } from '@/test/render';

import { WelcomeScreen } from './welcome-screen';

async function pressContinue(routes: Record<string, RouteHandler> = {}) {
  installFakeApi({
    'POST /auth/attempts': () => ({ authorization_url: 'https://accounts.example/consent' }),
    'POST /auth/session': () => ({ token: 'token' }),
    'GET /me': () => buildProfile(),
    ...routes,
  });
  renderScreen(<WelcomeScreen />);
  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
  await flushPromises();
}

test('granting consent signs in', async () => {
  await pressContinue();

  expect(useSessionStore.getState().status).toBe('signed_in');
});

test('refusing consent leads to the explanation', async () => {
  getFakeServices().signInPrompt.requestConsent.mockResolvedValue({ type: 'refused' });

  await pressContinue();

  expect(getCurrentRoute()?.name).toBe('ConsentRefused');
});

test('consent without the mail scope leads to the explanation', async () => {
  await pressContinue({ 'POST /auth/session': failWith(403, 'mail_scope_missing') });

  expect(getCurrentRoute()?.name).toBe('ConsentRefused');
});

test('closing the browser stays on Welcome without an error', async () => {
  getFakeServices().signInPrompt.requestConsent.mockResolvedValue({ type: 'cancelled' });

  await pressContinue();

  expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy();
  expect(screen.queryByText(/try again/)).toBeNull();
});

test('an unreachable server is explained', async () => {
  await pressContinue({ 'POST /auth/attempts': failWith(null) });

  expect(await screen.findByText(/can’t connect right now/)).toBeOnTheScreen();
});

test('an expired session is explained', () => {
  useSessionStore.setState({ hasExpired: true });

  renderScreen(<WelcomeScreen />);

  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
