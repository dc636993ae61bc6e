import { deviceClipboard } from '@/lib/services/device/clipboard';
import type { Links, Network, SecureStorage, Timers } from '@/lib/services/types';
import { showToast } from '@/lib/stores/toast-store';

import { createBrowserBackgroundService } from './background';
import { devClock } from './clock';
import { BrowserDateTimePicker } from './date-time-picker';
import { browserFilePicker } from './file-picker';
import { browserFileCache, browserFiles } from './files';
import { BrowserHtmlView } from './html-view';
import { createMemoryNotifier, createStoredPermissionPrompt } from './memory-notifier';
import { browserSignInPrompt } from './sign-in-prompt';
import { createBrowserSpeech } from './speech';

const timers: Timers = {
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const network: Network = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const controller = new AbortController();
    addEventListener('online', () => listener(true), { signal: controller.signal });
    addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

const links: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSystemSettings() {
    showToast({ message: 'On a phone, this opens the system settings.', icon: 'info' });
  },
};

export function createBrowserServices() {
  return {
    timers,
    secureStorage,
    signInPrompt: browserSignInPrompt,
    network,
    haptics: { play: () => undefined },
    links,
    clipboard: deviceClipboard,
    notifier: createMemoryNotifier(devClock, timers, createStoredPermissionPrompt(localStorage)),
    background: createBrowserBackgroundService(),
    files: browserFiles,
    fileCache: browserFileCache,
    filePicker: browserFilePicker,
    speech: createBrowserSpeech(),
    HtmlView: BrowserHtmlView,
    DateTimePicker: BrowserDateTimePicker,
  };
}
