import { render } from '@testing-library/react-native';

import { setInstantNotifications } from '@/lib/notifications/permission';
import { flushPromises, startSignedInApp } from '@/test/app-data';
import { getFakeServices } from '@/test/fake-services';

import { createApp } from './create-app';

jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('@/navigation/root-navigator', () => ({ RootNavigator: () => null }));

test('background delivery continues after Android destroys the activity', async () => {
  const { background, notifier } = getFakeServices();
  notifier.getPermission.mockResolvedValue('granted');
  const { routes } = await startSignedInApp();
  routes['GET /notifications'] = () => ({ notifications: [], withdrawn_ids: [] });
  routes['GET /plans'] = () => ({ plans: [] });
  setInstantNotifications(true);
  const App = createApp(getFakeServices());
  const { unmount } = render(<App />);
  await flushPromises();

  unmount();

  expect(background.setPeriodicTaskEnabled.mock.calls).toEqual([[true]]);
  expect(background.foregroundService.start).toHaveBeenCalled();
  expect(background.foregroundService.stop).not.toHaveBeenCalled();
});
