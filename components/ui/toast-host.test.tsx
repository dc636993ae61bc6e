import { act, fireEvent, screen } from '@testing-library/react-native';

import { setToastInset, showToast } from '@/lib/stores/toast-store';
import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';

function showUndoToast(message: string, onPress = jest.fn()) {
  act(() => void showToast({ message, actions: [{ label: 'Undo', onPress }] }));
}

function advanceClock(durationMs: number) {
  act(() => getFakeServices().clock.advance(durationMs));
}

beforeEach(() => void renderScreen(<></>));

test('a toast disappears after five seconds', () => {
  showUndoToast('Archived');

  advanceClock(5_000);

  expect(screen.queryByText('Archived')).toBeNull();
});

test('Undo acts on the newest toast only', () => {
  const [undoFirst, undoSecond] = [jest.fn(), jest.fn()];
  showUndoToast('First', undoFirst);
  showUndoToast('Second', undoSecond);

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect([undoFirst.mock.calls.length, undoSecond.mock.calls.length]).toEqual([0, 1]);
});

test('an earlier toast returns while it has time left', () => {
  showUndoToast('First');
  advanceClock(4_000);
  showUndoToast('Second');

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('First')).toBeOnTheScreen();
});

test('a toast with the same id replaces the earlier one and restarts its time', () => {
  act(() => void showToast({ id: 'send', message: 'Sending' }));
  advanceClock(4_000);
  act(() => void showToast({ id: 'send', message: 'Sent' }));

  advanceClock(4_000);

  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

test('a toast sits above the highest bottom bar', () => {
  act(() => {
    setToastInset('tab-bar', 80);
    setToastInset('buttons', 180);
  });

  showUndoToast('Archived');

  expect(screen.getByTestId('toast-host')).toHaveStyle({ bottom: 192 });
});
