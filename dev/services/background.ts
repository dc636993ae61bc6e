import type { BackgroundService } from '@/lib/services/notifications';

const PERIODIC_TASK_INTERVAL_MS = 15 * 60_000;

/** A hidden tab keeps running, so holding the socket is all that instant notifications need. */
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
    foregroundService: {
      start: async () => console.info('[foreground service] started'),
      stop: async () => console.info('[foreground service] stopped'),
    },
  };
}
