import { waitFor } from '@testing-library/react-native';

import type { NotificationResponse } from '@/lib/services/notifications';
import { useToastStore } from '@/lib/stores/toast-store';
import { navigationRef } from '@/navigation/navigation-ref';
import { TEST_NOW } from '@/test/fake-clock';
import { getFakeServices } from '@/test/fake-services';
import { buildCodePayload, buildMailPayload } from '@/test/notification-factories';
import { signInWithNotifications } from '@/test/notification-setup';
import { renderScreen } from '@/test/render';

import { NotificationHost } from './notification-host';

beforeEach(() => signInWithNotifications());

function launchWithResponse(response: NotificationResponse) {
  jest.spyOn(getFakeServices().notifier, 'getLaunchResponse').mockResolvedValue(response);
  renderScreen(<NotificationHost />);
}

test.each([
  [buildMailPayload().target, ['Thread', { accountId: 'account-work', threadId: 'budget' }]],
  [{ type: 'search', query_id: 'query' } as const, ['Search', { queryId: 'query' }]],
  [{ type: 'plans' } as const, ['Tabs', { screen: 'Plans' }, { pop: true }]],
])('a tap from a cold start opens %j', async (target, expectedArguments) => {
  const navigate = jest.spyOn(navigationRef, 'navigate').mockImplementation();

  launchWithResponse({ action: 'open', payload: buildMailPayload({ target }) });

  await waitFor(() => expect(navigate).toHaveBeenLastCalledWith(...expectedArguments));
});

test('Copy from a cold start copies the code', async () => {
  const expiresAt = new Date(TEST_NOW.getTime() + 1);

  launchWithResponse({ action: 'copy', payload: buildCodePayload(expiresAt) });

  await waitFor(() => expect(getFakeServices().clipboard.copyText).toHaveBeenCalledWith('482913'));
});

test('Copy after expiry explains and copies nothing', async () => {
  launchWithResponse({ action: 'copy', payload: buildCodePayload(TEST_NOW) });

  await waitFor(() => expect(useToastStore.getState().toasts[0]?.message).toMatch(/new one/));
  expect(getFakeServices().clipboard.copyText).not.toHaveBeenCalled();
});
