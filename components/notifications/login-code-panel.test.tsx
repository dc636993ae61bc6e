import { act, fireEvent, screen } from '@testing-library/react-native';

import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';

import { LoginCodePanel } from './login-code-panel';

function renderPanel(remainingMs: number) {
  const expiresAt = new Date(getFakeServices().clock.getNow().getTime() + remainingMs);
  renderScreen(
    <LoginCodePanel loginCode={{ code: '058213', expires_at: expiresAt.toISOString() }} />,
  );
}

test('shows the remaining time', () => {
  renderPanel(545_000);

  expect(screen.getByText('Disappears in 9:05')).toBeOnTheScreen();
});

test('labels the code digit by digit for screen readers', () => {
  renderPanel(60_000);

  expect(screen.getByLabelText('Login code 0 5 8 2 1 3')).toBeOnTheScreen();
});

test('copies the code with its leading zero', async () => {
  const copyText = jest.spyOn(getFakeServices().clipboard, 'copyText');
  renderPanel(60_000);

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Copy' })));

  expect(copyText).toHaveBeenCalledWith('058213');
});

test('hides the code when it expires', () => {
  renderPanel(60_000);

  act(() => getFakeServices().clock.advance(60_000));

  expect(screen.queryByText('058213')).toBeNull();
});
