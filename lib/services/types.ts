import type { ComponentType } from 'react';

import type { FilePicker } from './file-picker';
import type { FileCache, Files } from './files';
import type { HtmlViewProps } from './html-view';
import type { BackgroundService, Notifier, PushService } from './notifications';
import type { Speech } from './speech';
import type { SubscriptionService } from './subscriptions';

export type Unsubscribe = () => void;

export type Clock = {
  getNow(): Date;
  /** Calls `listener` when the time may have jumped, so that pending deadlines are re-evaluated. */
  subscribe(listener: () => void): Unsubscribe;
};

export type Timers = {
  /** Runs `callback` once, also with the app in the background. Returns a cancel function. */
  schedule(callback: () => void, delayMs: number): () => void;
};

export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type SignInChallenge = { state: string; codeChallenge: string };

export type SignInResult =
  | { type: 'granted'; code: string; state: string; codeVerifier: string }
  | { type: 'refused' }
  | { type: 'cancelled' };

export type SignInPrompt = {
  /** Creates a PKCE challenge, opens the URL that `getAuthorizationUrl` returns, and awaits consent. */
  requestConsent(
    getAuthorizationUrl: (challenge: SignInChallenge) => Promise<string>,
  ): Promise<SignInResult>;
};

export type Network = {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export type Haptics = { play(effect: HapticEffect): void };

export type Links = {
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings. */
  openSystemSettings(): Promise<void>;
};

export type Clipboard = { copyText(text: string): Promise<void> };

export type CrashReports = {
  /** Reports the error's class and stack frames. Its message is dropped, as it may quote mail. */
  recordError(error: unknown): void;
};

export type DateTimePickerProps = {
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
};

/** Everything that depends on the device. The entry point creates it and hands it to the app. */
export type Services = {
  apiBaseUrl: string;
  clock: Clock;
  timers: Timers;
  secureStorage: SecureStorage;
  signInPrompt: SignInPrompt;
  network: Network;
  haptics: Haptics;
  links: Links;
  clipboard: Clipboard;
  crashReports: CrashReports;
  subscriptions: SubscriptionService;
  notifier: Notifier;
  push: PushService;
  background: BackgroundService;
  files: Files;
  fileCache: FileCache;
  filePicker: FilePicker;
  speech: Speech;
  HtmlView: ComponentType<HtmlViewProps>;
  /** An inline control that edits a date and a time. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
