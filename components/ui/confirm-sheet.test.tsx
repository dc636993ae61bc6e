import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '@/test/render';

import { ConfirmSheet } from './confirm-sheet';

function TwoSheets() {
  const [openSheet, setOpenSheet] = useState<'first' | 'second' | null>('first');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ConfirmSheet
        isOpen={openSheet === 'second'}
        title="Second"
        confirmLabel="Finish"
        onConfirm={closeSheet}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'first'}
        title="First"
        confirmLabel="Next"
        onConfirm={() => setOpenSheet('second')}
        onClose={closeSheet}
      />
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('Cancel closes the sheet', () => {
  renderScreen(<TwoSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.queryByText('First')).toBeNull();
});

test('a sheet opens directly after another one closes', async () => {
  renderScreen(<TwoSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Next' }));

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});
