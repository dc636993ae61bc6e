import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/components/app/create-app';
import type { DeviceServices } from '@/lib/services/device/device-services';

import { installTouchCorrections } from './browser-touches';
import { DemoControls } from './controls/demo-controls';
import { devApiUrl } from './dev-settings';
import { NotificationBanners } from './notification-banners';
import { createBrowserServices } from './services/browser-services';
import { devClock, syncDevClock } from './services/clock';
import { createConsolePushService } from './services/push';
import { devSubscriptions } from './services/subscriptions';
import { SpeechPanel } from './speech-panel';

function createPhoneServices(): DeviceServices {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- native modules throw on import in a browser
  return require('@/lib/services/device/device-services').createDeviceServices();
}

const browserServices = Platform.OS === 'web' ? createBrowserServices() : null;
const platformServices = browserServices ?? createPhoneServices();

function DevOverlay() {
  return (
    <>
      <DemoControls />
      {browserServices && <SpeechPanel speech={browserServices.speech} />}
      {browserServices && <NotificationBanners notifier={browserServices.notifier} />}
    </>
  );
}

if (browserServices) installTouchCorrections();
void syncDevClock();

registerRootComponent(
  createApp(
    {
      ...platformServices,
      apiBaseUrl: devApiUrl,
      clock: devClock,
      crashReports: { recordError: (error) => console.error(error) },
      push: createConsolePushService(platformServices.notifier),
      subscriptions: devSubscriptions,
    },
    DevOverlay,
  ),
);
