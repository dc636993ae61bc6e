import type { AxiosAdapter } from 'axios';

import type { Card } from '@/lib/api/types';
import type { Stack } from '@/lib/triage/stack-order';
import { createFakeClock, type FakeClock } from '@/test/fake-clock';
import type { FakeServices } from '@/test/fake-services';

import type * as AppModules from './app-modules';
import { ProcessStorage } from './storage';

/** These hold no state of the app, and evaluating them again would slow every launch. */
const SHARED_LIBRARY_NAMES = ['axios', 'i18next', 'react', 'react-i18next'];
const sharedLibraries = SHARED_LIBRARY_NAMES.map((name) => [name, jest.requireActual(name)]);

type AppStateStatus = 'active' | 'background';

export interface Socket {
  /** Whether the server has accepted it. */
  isOpen: boolean;
  onmessage?: ((message: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
}

/** Lets every promise chain finish that needs neither a timer nor the network. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Runs the app without screens. Only the storage outlives a launch. */
export class Phone {
  app!: typeof AppModules;
  storage!: ProcessStorage;
  timers!: FakeClock;
  socket: Socket | null = null;
  isOnline = true;
  appState: AppStateStatus = 'active';
  /** The phone's time minus the server's. */
  clockOffsetMs = 0;
  private services!: FakeServices;
  private appStateListeners = new Set<(state: AppStateStatus) => void>();
  private readonly storedItems = new Map<string, string>();
  private uuidCount = 0;

  constructor(
    private readonly adapter: AxiosAdapter,
    private readonly startTime: Date,
  ) {}

  /** Abandons the running process, if any, and starts another as the root component does. */
  async launchApp(): Promise<void> {
    this.storage?.limitWrites(-1);
    const storage = (this.storage = new ProcessStorage(this.storedItems));
    this.timers = createFakeClock(this.timers?.getNow() ?? this.startTime);
    this.socket = null;
    this.appState = 'active';
    this.appStateListeners = new Set();
    this.app = this.loadModules();
    this.services = this.app.installFakeServices({
      clock: { getNow: () => new Date(this.getTime()), subscribe: this.timers.subscribe },
      timers: this.timers,
      secureStorage: storage,
    });
    this.services.network.setOnline(this.isOnline);
    this.app.apiClient.defaults.adapter = (config) =>
      storage.hasCrashed ? new Promise(() => {}) : this.adapter(config);
    await this.app.restoreAppData();
    this.app.startAppData();
    this.app.startPlanUpdates();
    await flushPromises();
  }

  getTime(): number {
    return this.timers.getNow().getTime() + this.clockOffsetMs;
  }

  getCards(): readonly Card[] {
    return this.app.useDisplayStore.getState().cards;
  }

  getStack(): Stack {
    return this.app.buildStack(this.getCards(), this.getTime());
  }

  getAccounts() {
    return this.app.selectAccounts(this.app.useProfileStore.getState());
  }

  /** The plans as displayed, by title. */
  getPlans() {
    return (this.app.usePlansStore.getState().plans ?? [])
      .map((plan) => this.app.applyPlanActions(plan, this.app.getActions()))
      .sort((left, right) => left.title.localeCompare(right.title));
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.services.network.setOnline(isOnline);
  }

  setAppState(appState: AppStateStatus): void {
    if (appState === this.appState) return;
    this.appState = appState;
    for (const listener of [...this.appStateListeners]) listener(appState);
  }

  /** The event is lost unless the socket is open. */
  receiveEvent(type: string): void {
    if (this.socket?.isOpen) this.socket.onmessage?.({ data: JSON.stringify({ type }) });
  }

  dropSocket(): void {
    this.socket?.onclose?.({ code: 1006 });
  }

  private loadModules(): typeof AppModules {
    const getAppState = () => this.appState;
    const listeners = this.appStateListeners;
    const AppState = {
      get currentState() {
        return getAppState();
      },
      addEventListener(_type: string, listener: (state: AppStateStatus) => void) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
    const randomUUID = () =>
      `00000000-0000-4000-8000-${String(++this.uuidCount).padStart(12, '0')}`;
    const modules = {
      ...Object.fromEntries(sharedLibraries),
      'react-native': { AppState },
      '@react-native-async-storage/async-storage': this.storage,
      'expo-crypto': { randomUUID },
      'expo-localization': { getCalendars: () => [{ uses24hourClock: true }] },
      '@/navigation/navigation-ref': { navigationRef: { navigate() {} } },
    };
    const createSocket = () =>
      (this.socket = Object.assign({ isOpen: false }, { close: () => (this.socket = null) }));
    Object.assign(globalThis, { WebSocket: jest.fn(createSocket) });

    jest.resetModules();
    for (const [name, exports] of Object.entries(modules)) jest.doMock(name, () => exports);
    return jest.requireActual('./app-modules');
  }
}
