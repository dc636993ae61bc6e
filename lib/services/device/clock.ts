import { AppState } from 'react-native';

import type { Clock } from '../types';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Timers stop while the app is suspended, so to the app a return to the foreground is a jump.
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
