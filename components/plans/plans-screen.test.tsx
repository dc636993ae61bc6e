import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Plan } from '@/lib/api/plans';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import { advanceTime, flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildAccount, buildProfile } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { buildPlan } from '@/test/plan-factories';
import { getCurrentRoute, renderScreen } from '@/test/render';

import { PlansScreen } from './plans-screen';

const ADD_LABEL = 'Add Dinner at Rossi to your calendar';

async function renderPlans(plans: Plan[], profile = buildProfile()) {
  const app = await startSignedInApp([], profile);
  app.routes['GET /plans'] = () => ({ plans });
  app.routes['POST /actions/add_plan'] = () => ({ ...plans[0], status: 'added' });
  app.routes['POST /actions/dismiss_plan'] = () => ({ ...plans[0], status: 'dismissed' });
  renderScreen(<PlansScreen />);
  await flushPromises();
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

test('Add moves the plan to the calendar section', async () => {
  const app = await renderPlans([buildPlan()]);

  await pressButton(ADD_LABEL);

  expect(within(screen.getByTestId('plans-added')).getByText('Dinner at Rossi')).toBeOnTheScreen();
  expect(app.getSentActions()).toEqual(['add_plan']);
});

test('Add while offline is shown at once and sent on reconnecting', async () => {
  const app = await renderPlans([buildPlan()]);
  await setOnline(false);

  await pressButton(ADD_LABEL);
  expect(screen.getByTestId('plans-added')).toBeOnTheScreen();
  await setOnline(true);

  expect(app.getSentActions()).toEqual(['add_plan']);
});

test('Undo brings a dismissed plan back without a request', async () => {
  const app = await renderPlans([buildPlan()]);
  await pressButton('Dismiss Dinner at Rossi');
  expect(screen.getByText('No plans coming up')).toBeOnTheScreen();

  await pressButton('Undo');
  await advanceTime(UNDO_WINDOW_MS);

  expect(screen.getByText('Dinner at Rossi')).toBeOnTheScreen();
  expect(app.getSentActions()).toEqual([]);
});

test('a refused Add returns the plan to the suggestions and says why', async () => {
  const app = await renderPlans([buildPlan()]);
  app.routes['POST /actions/add_plan'] = failWith(403, 'permission_denied');

  await pressButton(ADD_LABEL);

  expect(screen.getByTestId('plans-found')).toBeOnTheScreen();
  expect(screen.getByText(/Google didn’t allow/)).toBeOnTheScreen();
});

test('Add without calendar access asks for it and sends nothing', async () => {
  const profile = buildProfile({ accounts: [buildAccount({ has_calendar_scope: false })] });
  const app = await renderPlans([buildPlan()], profile);

  await pressButton(ADD_LABEL);

  expect(screen.getByText('Topcard needs access to your Work calendar.')).toBeOnTheScreen();
  expect(app.getSentActions()).toEqual([]);
});

test('a changed plan says what changed and offers to update the calendar', async () => {
  const previous_start_at = new Date(2027, 0, 15, 19).toISOString();
  await renderPlans([
    buildPlan({ status: 'added', previous_start_at, is_calendar_outdated: true }),
  ]);

  expect(screen.getByText(/Changed from Fri/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Update calendar' })).toBeOnTheScreen();
});

test('a cancelled plan is flagged and stays in the calendar', async () => {
  await renderPlans([buildPlan({ status: 'added', is_cancelled: true })]);

  expect(screen.getByText('Cancelled by the sender')).toBeOnTheScreen();
  expect(screen.getByText('Still in your calendar')).toBeOnTheScreen();
});

test('the heading opens the email', async () => {
  await renderPlans([buildPlan()]);

  fireEvent.press(screen.getByText('Dinner at Rossi'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Thread', params: { threadId: 'thread-plan' } });
});

test('the switch saves automatic adding', async () => {
  const app = await renderPlans([]);

  fireEvent.press(screen.getByRole('switch'));
  await flushPromises();

  const request = app.requests.find(({ route }) => route === 'PATCH /preferences');
  expect(request?.body).toEqual({ auto_calendar: true });
});

test('a failed first load offers Retry', async () => {
  const app = await startSignedInApp();
  app.routes['GET /plans'] = failWith(503);
  renderScreen(<PlansScreen />);
  await flushPromises();
  app.routes['GET /plans'] = () => ({ plans: [buildPlan()] });

  await pressButton('Retry');

  expect(screen.getByText('Dinner at Rossi')).toBeOnTheScreen();
});
