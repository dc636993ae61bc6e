/** Keeps the socket open while another app is in front, which is when a login code is needed. */
import { AppState } from 'react-native';

import { holdConnection } from '@/lib/realtime/connection';
import { getServices } from '@/lib/services/registry';

import { useNotificationStore } from './notification-store';

/** iOS suspends an app about 30 s after it leaves the screen. */
export const GRACE_PERIOD_MS = 25_000;

/** Holds the socket for `GRACE_PERIOD_MS` each time the app goes to the background. */
export function holdConnectionForGracePeriod(): () => void {
  let endGracePeriod = () => {};
  const subscription = AppState.addEventListener('change', (state) => {
    endGracePeriod();
    if (state !== 'background') return;
    const releaseConnection = holdConnection();
    // The timer service keeps the process running until the timer fires.
    const cancelTimer = getServices().timers.schedule(releaseConnection, GRACE_PERIOD_MS);
    endGracePeriod = () => {
      cancelTimer();
      releaseConnection();
    };
  });
  return () => {
    subscription.remove();
    endGracePeriod();
  };
}

/** Runs the foreground service and holds the socket while instant notifications are on. */
export function runInstantNotifications(): () => void {
  const { background, crashReports } = getServices();
  const { foregroundService } = background;
  if (!foregroundService) return () => {};
  let releaseConnection: (() => void) | null = null;

  const stopService = () => {
    if (!releaseConnection) return;
    releaseConnection();
    releaseConnection = null;
    foregroundService.stop().catch(crashReports.recordError);
  };
  const updateService = () => {
    if (!useNotificationStore.getState().isInstantEnabled) return stopService();
    if (releaseConnection || AppState.currentState !== 'active') return;
    releaseConnection = holdConnection();
    foregroundService.start().catch(crashReports.recordError);
  };

  const subscription = AppState.addEventListener('change', updateService);
  const unsubscribe = useNotificationStore.subscribe(updateService);
  updateService();
  return () => {
    subscription.remove();
    unsubscribe();
    stopService();
  };
}
