import { fireEvent, screen } from '@testing-library/react-native';

import type { Card } from '@/lib/api/types';
import { getActions } from '@/lib/stores/queue-store';
import { flushPromises, startSignedInApp } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { renderScreen } from '@/test/render';

import { LaterSheet } from './later-sheet';
import { TodoSheet } from './todo-sheet';

const THURSDAY = new Date(2027, 0, 14, 9).toISOString();
const LAST_FRIDAY = new Date(2027, 0, 8, 9).toISOString();

async function renderSheet(Sheet: typeof TodoSheet, overrides: Partial<Card> = {}) {
  const card = buildCard(overrides);
  await startSignedInApp([card]);
  renderScreen(<Sheet card={card} onApplied={jest.fn()} onClose={jest.fn()} />);
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

describe('the Todo sheet', () => {
  it("proposes the email's date and quotes its phrase", async () => {
    await renderSheet(TodoSheet, { proposed_due: { due_at: THURSDAY, phrase: 'by Thursday' } });
    expect(screen.getByText('The email says “by Thursday”')).toBeOnTheScreen();

    await press('Add Todo');

    expect(getActions()[0]?.payload).toMatchObject({
      due_at: THURSDAY,
      source_text: 'by Thursday',
    });
  });

  it('rejects a date that has passed until the user picks another', async () => {
    await renderSheet(TodoSheet, { proposed_due: { due_at: LAST_FRIDAY, phrase: 'by Friday' } });
    expect(screen.getByRole('button', { name: 'Add Todo' })).toBeDisabled();

    await press('Tomorrow');
    await press('Add Todo');

    expect(getActions()[0]?.payload).toMatchObject({
      due_at: new Date(2027, 0, 12, 9).toISOString(),
      source_text: null,
    });
  });
});

describe('the Later sheet', () => {
  it('saves until a preset', async () => {
    await renderSheet(LaterSheet);

    await press(/This evening/);

    expect(getActions()[0]?.payload).toMatchObject({
      until: new Date(2027, 0, 11, 18).toISOString(),
    });
  });

  it('rejects a picked time in the past', async () => {
    await renderSheet(LaterSheet);
    await press('Pick a date and time');

    fireEvent.changeText(screen.getByTestId('date-time-picker'), LAST_FRIDAY);

    expect(screen.getByText('That time has passed. Pick one in the future.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save for later' })).toBeDisabled();
  });
});
