import type { Services } from '../types';
import { createDeviceBackgroundService } from './background';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { DeviceDateTimePicker } from './date-time-picker';
import { deviceFilePicker } from './file-picker';
import { deviceFileCache, deviceFiles } from './files';
import { deviceHaptics } from './haptics';
import { DeviceHtmlView } from './html-view';
import { deviceLinks } from './links';
import { createDeviceNetwork } from './network';
import { createNotifeeNotifier } from './notifee';
import { createPushService } from './push';
import { deviceSecureStorage } from './secure-storage';
import { deviceSignInPrompt } from './sign-in-prompt';
import { deviceSpeech } from './speech';
import { deviceTimers } from './timers';

/** The services that need neither a server address nor a vendor account. */
export type DeviceServices = Omit<Services, 'apiBaseUrl' | 'crashReports' | 'subscriptions'>;

export function createDeviceServices(): DeviceServices {
  const notifier = createNotifeeNotifier();
  return {
    clock: deviceClock,
    timers: deviceTimers,
    secureStorage: deviceSecureStorage,
    signInPrompt: deviceSignInPrompt,
    network: createDeviceNetwork(),
    haptics: deviceHaptics,
    links: deviceLinks,
    clipboard: deviceClipboard,
    notifier,
    push: createPushService(notifier),
    background: createDeviceBackgroundService(),
    files: deviceFiles,
    fileCache: deviceFileCache,
    filePicker: deviceFilePicker,
    speech: deviceSpeech,
    HtmlView: DeviceHtmlView,
    DateTimePicker: DeviceDateTimePicker,
  };
}
