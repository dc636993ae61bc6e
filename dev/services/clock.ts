import AsyncStorage from '@react-native-async-storage/async-storage';
import { isAxiosError } from 'axios';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceClock } from '@/lib/services/device/clock';
import type { Clock } from '@/lib/services/types';

import { advanceServerClock, fetchServerClock } from '../dev-api';

// Persisted, so that a restart while offline keeps the server's time.
const useOffsetStore = create<{ offsetSeconds: number }>()(
  persist(() => ({ offsetSeconds: 0 }), {
    name: 'topcard.dev.clock',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The device's time plus the offset by which the development server's clock was advanced. */
export const devClock: Clock = {
  getNow: () => new Date(Date.now() + useOffsetStore.getState().offsetSeconds * 1000),
  subscribe(listener) {
    const unsubscribeFunctions = [
      deviceClock.subscribe(listener),
      useOffsetStore.subscribe(() => listener()),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  },
};

export async function syncDevClock(): Promise<void> {
  try {
    const { offset_seconds } = await fetchServerClock();
    useOffsetStore.setState({ offsetSeconds: offset_seconds });
  } catch (error) {
    // While the server is unreachable, the stored offset stays in use.
    if (!isAxiosError(error)) throw error;
  }
}

export async function advanceDevClock(seconds: number): Promise<void> {
  const { offset_seconds } = await advanceServerClock(seconds);
  useOffsetStore.setState({ offsetSeconds: offset_seconds });
}

// End-to-end tests dispatch this event after advancing the server's clock.
if (Platform.OS === 'web') addEventListener('topcard-clock-changed', () => void syncDevClock());
