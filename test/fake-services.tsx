import { TextInput } from 'react-native';

import { createScriptedSpeech } from '@/dev/services/scripted-speech';
import { getServices, registerServices } from '@/lib/services/registry';
import { FREE_ENTITLEMENT } from '@/lib/services/subscriptions';
import type {
  DateTimePickerProps,
  SecureStorage,
  Services,
  SignInPrompt,
} from '@/lib/services/types';

import { createFakeClock } from './fake-clock';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeFileCache, createFakeFiles, FakeHtmlView } from './fake-files';
import { createFakeNotificationServices } from './fake-notifications';

function createFakeNetwork() {
  let isOnline = true;
  const listeners = new Set<(isOnline: boolean) => void>();
  return {
    isOnline: () => isOnline,
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

const grantConsent: SignInPrompt['requestConsent'] = async (getAuthorizationUrl) => {
  await getAuthorizationUrl({ state: 'state', codeChallenge: 'challenge' });
  return { type: 'granted', code: 'code', state: 'state', codeVerifier: 'verifier' };
};

/** Tests pick a time with `fireEvent.changeText(picker, isoTimestamp)`. */
function FakeDateTimePicker({ value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      testID="date-time-picker"
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

function createFakeServices() {
  const clock = createFakeClock();
  return {
    apiBaseUrl: 'http://api.test',
    clock,
    timers: clock,
    secureStorage: createFakeSecureStorage(),
    signInPrompt: { requestConsent: jest.fn(grantConsent) },
    network: createFakeNetwork(),
    haptics: { play: jest.fn() },
    links: {
      openUrl: jest.fn(async (_url: string) => {}),
      openSystemSettings: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    crashReports: { recordError: jest.fn() },
    subscriptions: {
      getEntitlement: jest.fn(async () => FREE_ENTITLEMENT),
      purchase: jest.fn(async (_planId: string) => FREE_ENTITLEMENT),
      restore: jest.fn(async () => FREE_ENTITLEMENT),
    },
    ...createFakeNotificationServices(clock),
    files: createFakeFiles(),
    filePicker: createFakeFilePicker(),
    speech: createScriptedSpeech(),
    fileCache: createFakeFileCache(),
    HtmlView: FakeHtmlView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Runs before every test. Call it again to replace a service. */
export function installFakeServices(overrides: Partial<Services> = {}): FakeServices {
  registerServices({ ...createFakeServices(), ...overrides });
  return getFakeServices();
}

export function getFakeServices(): FakeServices {
  return getServices() as FakeServices;
}
