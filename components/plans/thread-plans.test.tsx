import { fireEvent, screen } from '@testing-library/react-native';

import type { CalendarCheck } from '@/lib/api/plans';
import type { Card } from '@/lib/api/types';
import { flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { buildInvite } from '@/test/plan-factories';
import { renderScreen } from '@/test/render';

import { ThreadPlans } from './thread-plans';

async function renderThread(overrides: Partial<Card> = {}, check: Partial<CalendarCheck> = {}) {
  const app = await startSignedInApp();
  app.routes['GET /plans/plan-1/calendar'] = () => ({
    is_on_calendar: false,
    clashes: [],
    ...check,
  });
  app.routes['POST /actions/rsvp'] = () => buildInvite();
  renderScreen(<ThreadPlans card={buildCard({ plans: [buildInvite()], ...overrides })} />);
  await flushPromises();
  return app;
}

async function chooseResponse(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await flushPromises();
}

test('a response given offline is shown at once', async () => {
  await renderThread();
  await setOnline(false);

  await chooseResponse('Maybe');

  expect(screen.getByRole('radio', { name: 'Maybe' })).toBeChecked();
});

test('of several responses given offline only the last is sent', async () => {
  const app = await renderThread();
  await setOnline(false);
  await chooseResponse('Yes');
  await chooseResponse('No');

  await setOnline(true);

  const requests = app.requests.filter(({ route }) => route === 'POST /actions/rsvp');
  expect(requests.map(({ body }) => body.response)).toEqual(['declined']);
});

test('a clash names the other event', async () => {
  const { at } = buildInvite().start;
  await renderThread({}, { clashes: [{ title: 'Hiring sync', start_at: at, end_at: at }] });

  expect(await screen.findByText(/Clashes with Hiring sync/)).toBeOnTheScreen();
});

test('an invite that is not on the calendar can be added', async () => {
  await renderThread();

  expect(await screen.findByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
});

test('an invite that is on the calendar has no Add button', async () => {
  await renderThread({}, { is_on_calendar: true });

  expect(await screen.findByText('In your calendar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to calendar' })).toBeNull();
});

test('a cancelled invite takes no response', async () => {
  await renderThread({ plans: [buildInvite({ is_cancelled: true })] });

  expect(screen.getByText('Cancelled by the sender')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a malformed invite gets a note', async () => {
  await renderThread({ plans: [], has_malformed_invite: true });

  expect(screen.getByText(/invitation in this email can’t be read/)).toBeOnTheScreen();
});
