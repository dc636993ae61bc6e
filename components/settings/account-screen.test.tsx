import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises, startSignedInApp } from '@/test/app-data';
import { buildAccount, buildProfile, WORK_ACCOUNT_ID } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { renderScreen } from '@/test/render';

import { AccountScreen } from './account-screen';

const ACCOUNT_PATH = `/accounts/${WORK_ACCOUNT_ID}`;

async function renderAccount(profile = buildProfile()) {
  const api = await startSignedInApp([], profile);
  api.requests.length = 0;
  renderScreen(<AccountScreen />, { accountId: WORK_ACCOUNT_ID });
  return api;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

async function renameAccount(label: string) {
  await pressButton(/^Name/);
  fireEvent.changeText(screen.getByLabelText('Name'), label);
  await pressButton('Save');
}

test('a new name is saved without surrounding spaces', async () => {
  const { requests } = await renderAccount();

  await renameAccount('  Studio ');

  expect(requests[0]).toMatchObject({ route: `PATCH ${ACCOUNT_PATH}`, body: { label: 'Studio' } });
});

test('a blank name is explained and not sent', async () => {
  const { requests } = await renderAccount();

  await renameAccount('   ');

  expect(screen.getByText(/Enter a name/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a failed rename keeps the typed name', async () => {
  const { routes } = await renderAccount();
  routes[`PATCH ${ACCOUNT_PATH}`] = failWith(null);

  await renameAccount('Studio');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
});

test('Reconnect suggests the account’s own address to Google', async () => {
  const account = buildAccount({ status: 'reauth_needed' });
  const { requests, routes } = await renderAccount(buildProfile({ accounts: [account] }));
  routes['POST /auth/attempts'] = () => ({ authorization_url: 'https://accounts.example/consent' });

  await pressButton('Reconnect');

  expect(requests[0]?.body).toMatchObject({ login_hint: account.email });
});

test('nothing is removed before the confirmation', async () => {
  const { requests } = await renderAccount();

  await pressButton('Remove this account');

  expect(requests).toEqual([]);
});

test('a failed removal is shown in the confirmation', async () => {
  const { routes } = await renderAccount();
  routes[`DELETE ${ACCOUNT_PATH}`] = failWith(503);
  await pressButton('Remove this account');

  await pressButton('Remove');

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});

test('removing the only account deletes the user', async () => {
  const { requests } = await renderAccount(buildProfile({ accounts: [buildAccount()] }));
  await pressButton('Remove this account');

  await pressButton('Remove');

  expect(requests.map(({ route }) => route)).toContain('DELETE /me');
});
