import { act, fireEvent, screen } from '@testing-library/react-native';

import { useProfileStore } from '@/lib/stores/profile-store';
import { flushPromises, startSignedInApp } from '@/test/app-data';
import { buildAccount, buildProfile } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { renderScreen } from '@/test/render';

import { OnboardingScreen } from './onboarding-screen';

async function renderOnboarding() {
  const accounts = [buildAccount({ sync: { fetched_count: 64, total_count: 180 } })];
  const api = await startSignedInApp(
    [],
    buildProfile({ accounts, preferences: { is_onboarded: false } }),
  );
  renderScreen(<OnboardingScreen />);
  return api;
}

test('the first sync’s progress is shown', async () => {
  await renderOnboarding();

  expect(screen.getByText('Sorting your mail · 64 of 180')).toBeOnTheScreen();
});

test('the chosen Done action is saved as onboarding ends', async () => {
  const { requests } = await renderOnboarding();

  fireEvent.press(screen.getByRole('radio', { name: /Mark it as read/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Show my mail' }));
  await flushPromises();

  expect(requests.find(({ route }) => route === 'PATCH /preferences')?.body).toEqual({
    done_action: 'mark_read',
    is_onboarded: true,
  });
});

test('a profile that failed to load can be retried', async () => {
  const { routes, server } = await renderOnboarding();
  routes['GET /me'] = failWith(503);
  act(() => void useProfileStore.setState({ profile: null }));
  await screen.findByRole('button', { name: 'Retry' });
  routes['GET /me'] = () => server.profile;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Show my mail' })).toBeOnTheScreen();
});
