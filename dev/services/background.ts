import type { BackgroundService, ForegroundService } from '@/lib/services/notifications';

const PERIODIC_TASK_INTERVAL_MS = 15 * 60_000;

/** Set in localStorage to preview the screens of Android's instant notifications. */
const FOREGROUND_SERVICE_KEY = 'topcard.dev.foregroundService';

const consoleForegroundService: ForegroundService = {
  start: async () => console.info('[foreground service] started'),
  stop: async () => console.info('[foreground service] stopped'),
};

export function createBrowserBackgroundService(): BackgroundService {
  let periodicTask = async () => {};
  let interval: ReturnType<typeof setInterval> | undefined;

  return {
    setPeriodicTask(task) {
      periodicTask = task;
    },
    async setPeriodicTaskEnabled(isEnabled) {
      clearInterval(interval);
      if (!isEnabled) return;
      interval = setInterval(() => periodicTask().catch(console.warn), PERIODIC_TASK_INTERVAL_MS);
    },
    foregroundService: localStorage.getItem(FOREGROUND_SERVICE_KEY)
      ? consoleForegroundService
      : null,
  };
}
