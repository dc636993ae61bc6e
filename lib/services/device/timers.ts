import BackgroundTimer from 'react-native-background-timer';

import type { Timers } from '../types';

export const deviceTimers: Timers = {
  schedule(callback, delayMs) {
    const timerId = BackgroundTimer.setTimeout(callback, Math.max(Math.ceil(delayMs), 0));
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};
