import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '@/lib/services/subscriptions';
import { RESTORE_TIMEOUT_MS, useEntitlementStore } from '@/lib/stores/entitlement-store';
import { getFakeServices } from '@/test/fake-services';
import { renderScreen } from '@/test/render';

import { PlanScreen } from './plan-screen';

const PLUS_PLAN = { id: 'plus', name: 'Plus', price: '$4.99 a month' };
const PLUS_ENTITLEMENT = { activePlan: PLUS_PLAN, plansOnSale: [PLUS_PLAN] };

async function renderPlanScreen() {
  renderScreen(<PlanScreen />);
  await act(async () => {});
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

beforeEach(() => void useEntitlementStore.setState({ entitlement: FREE_ENTITLEMENT }));

test('no purchase is offered while the service lists no plan', async () => {
  await renderPlanScreen();

  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a listed plan can be bought', async () => {
  const { subscriptions } = getFakeServices();
  subscriptions.getEntitlement.mockResolvedValue({ activePlan: null, plansOnSale: [PLUS_PLAN] });
  subscriptions.purchase.mockResolvedValue(PLUS_ENTITLEMENT);
  await renderPlanScreen();

  await pressButton('Subscribe');

  expect(await screen.findByText('You’re now on Plus')).toBeOnTheScreen();
});

test('the last known plan stays when the service refuses', async () => {
  useEntitlementStore.setState({ entitlement: PLUS_ENTITLEMENT });
  getFakeServices().subscriptions.getEntitlement.mockRejectedValue(new Error('Refused.'));

  await renderPlanScreen();

  expect(screen.getByText('Plus')).toBeOnTheScreen();
});

test('the last known plan shows while the service is slow', async () => {
  useEntitlementStore.setState({ entitlement: PLUS_ENTITLEMENT });
  getFakeServices().subscriptions.getEntitlement.mockReturnValue(new Promise(() => {}));

  await renderPlanScreen();

  expect(screen.getByText('Plus')).toBeOnTheScreen();
});

test('Restore brings back a purchased plan', async () => {
  getFakeServices().subscriptions.restore.mockResolvedValue(PLUS_ENTITLEMENT);
  await renderPlanScreen();

  await pressButton('Restore purchases');

  expect(await screen.findByText('Plus')).toBeOnTheScreen();
});

test('Restore gives up when the service never answers', async () => {
  const { clock, subscriptions } = getFakeServices();
  subscriptions.restore.mockReturnValue(new Promise(() => {}));
  await renderPlanScreen();
  await pressButton('Restore purchases');

  act(() => clock.advance(RESTORE_TIMEOUT_MS));

  expect(await screen.findByText(/Your plan hasn’t changed/)).toBeOnTheScreen();
});
