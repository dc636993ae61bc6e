import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '@/components/app/create-app';
import type { DeviceServices } from '@/lib/services/device/device-services';

import { createBrowserServices } from './browser/browser-services';
import { DemoControls } from './controls/demo-controls';
import { devClock, syncDevClock } from './dev-clock';
import { devApiUrl } from './dev-settings';
import { devSubscriptions } from './dev-subscriptions';

function createPlatformServices(): DeviceServices {
  if (Platform.OS === 'web') return createBrowserServices();
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- native modules throw on import in a browser
  return require('@/lib/services/device/device-services').createDeviceServices();
}

void syncDevClock();

registerRootComponent(
  createApp(
    {
      ...createPlatformServices(),
      apiBaseUrl: devApiUrl,
      clock: devClock,
      crashReports: { recordError: (error) => console.error(error) },
      subscriptions: devSubscriptions,
    },
    DemoControls,
  ),
);
