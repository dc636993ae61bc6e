import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '@/components/app/create-app';
import { createCrashReports } from '@/lib/services/device/crash-reports';
import { createDeviceServices } from '@/lib/services/device/device-services';
import { freeSubscriptions } from '@/lib/services/device/subscriptions';

const { apiUrl, hasFirebase } = Constants.expoConfig?.extra ?? {};
if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set for this build.');

registerRootComponent(
  createApp({
    ...createDeviceServices(),
    apiBaseUrl: apiUrl,
    crashReports: createCrashReports({ hasFirebase: hasFirebase === true }),
    subscriptions: freeSubscriptions,
  }),
);
