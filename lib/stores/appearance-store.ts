import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearanceStore = create<{ appearance: Appearance }>()(
  persist(() => ({ appearance: 'system' as Appearance }), {
    name: 'topcard.appearance',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // The root component restores it while the splash screen is showing.
    skipHydration: true,
  }),
);

export function setAppearance(appearance: Appearance): void {
  useAppearanceStore.setState({ appearance });
}
