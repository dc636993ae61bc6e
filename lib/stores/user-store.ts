import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Sign-out deletes every AsyncStorage key that starts with this prefix. */
export const USER_STORAGE_PREFIX = 'user/';

export interface Persistence<State> {
  /** The storage key. Android cannot read a value over about 2 MB, so keep the state bounded. */
  name: string;
  version: number;
  /** Converts stored state of another version. Without it, that state is discarded. */
  migrate?: (storedState: unknown, version: number) => Partial<State>;
  /** Selects the part of the state to store; the default is all of it. */
  partialize?: (state: State) => Partial<State>;
}

const signOutCallbacks = new Set<() => void | Promise<void>>();
const hydrations: Promise<void>[] = [];

/** Registers `callback` to clear data that is not in a `createUserStore` store at sign-out. */
export function onSignOut(callback: () => void | Promise<void>): () => void {
  signOutCallbacks.add(callback);
  return () => signOutCallbacks.delete(callback);
}

/**
 * Creates a zustand store for the signed-in user's data, which sign-out resets to `initialState`.
 * With `persistence`, it is stored on the phone, and `restoreAppData` waits for it to load.
 */
export function createUserStore<State extends object>(
  initialState: State,
  persistence?: Persistence<State>,
): UseBoundStore<StoreApi<State>> {
  const store = persistence
    ? createPersistedStore(initialState, persistence)
    : create<State>(() => initialState);
  onSignOut(() => store.setState(initialState, true));
  return store;
}

function createPersistedStore<State extends object>(
  initialState: State,
  { name, version, migrate = () => ({}), partialize = (state) => state }: Persistence<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name: USER_STORAGE_PREFIX + name,
      version,
      partialize,
      storage: createJSONStorage(() => AsyncStorage),
      migrate,
      skipHydration: true,
    }),
  );
  hydrations.push(Promise.resolve(store.persist.rehydrate()));
  return store;
}

export async function waitForUserStores(): Promise<void> {
  await Promise.all(hydrations);
}

export async function clearUserData(): Promise<void> {
  await Promise.all([...signOutCallbacks].map((callback) => callback()));
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(USER_STORAGE_PREFIX)));
}
