import type { Services } from '../types';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceHaptics } from './haptics';
import { deviceLinks } from './links';
import { createDeviceNetwork } from './network';
import { deviceSecureStorage } from './secure-storage';
import { deviceSignInPrompt } from './sign-in-prompt';
import { deviceTimers } from './timers';

/** The services that need neither a server address nor a vendor account. */
export type DeviceServices = Omit<Services, 'apiBaseUrl' | 'crashReports' | 'subscriptions'>;

export function createDeviceServices(): DeviceServices {
  return {
    clock: deviceClock,
    timers: deviceTimers,
    secureStorage: deviceSecureStorage,
    signInPrompt: deviceSignInPrompt,
    network: createDeviceNetwork(),
    haptics: deviceHaptics,
    links: deviceLinks,
    clipboard: deviceClipboard,
    DateTimePicker: DeviceDateTimePicker,
  };
}
