import BackgroundTimer from 'react-native-background-timer';

import type { Timers } from '../types';

/** The Android module converts the delay to a signed 32-bit integer. */
const MAX_DELAY_MS = 2 ** 31 - 1;

export const deviceTimers: Timers = {
  schedule(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(
      callback,
      Math.min(Math.max(Math.ceil(delayMs), 0), MAX_DELAY_MS),
    );
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};
