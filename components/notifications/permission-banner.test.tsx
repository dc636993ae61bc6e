import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Preferences } from '@/lib/api/types';
import { useNotificationStore } from '@/lib/notifications/notification-store';
import { getFakeServices } from '@/test/fake-services';
import { signInWithNotifications } from '@/test/notification-setup';
import { renderScreen } from '@/test/render';

import { NotificationPermissionBanner } from './permission-banner';

async function renderWithoutPermission(preferences: Partial<Preferences> = {}) {
  await signInWithNotifications(preferences);
  useNotificationStore.setState({ permission: 'denied' });
  renderScreen(<NotificationPermissionBanner />);
}

test('disappears once the permission is granted', async () => {
  await renderWithoutPermission();

  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  await waitFor(() => expect(screen.queryByRole('button')).toBeNull());
});

test("leads to the phone's settings after a refusal", async () => {
  await renderWithoutPermission();
  getFakeServices().notifier.requestPermission.mockResolvedValue('denied');
  fireEvent.press(screen.getByRole('button', { name: 'Turn on' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(getFakeServices().links.openSystemSettings).toHaveBeenCalled();
});

test('is hidden when the user turned notifications off', async () => {
  await renderWithoutPermission({ notify_level: 'off' });

  expect(screen.queryByRole('button')).toBeNull();
});
