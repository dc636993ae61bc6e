import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';

import { ApiError } from '@/lib/api/client';
import { subscribeToEvent } from '@/lib/realtime/events';
import { getServices } from '@/lib/services/registry';
import { flushActions } from '@/lib/stores/action-queue';
import { refreshCards } from '@/lib/stores/cards-store';
import { subscribeToReminders } from '@/lib/stores/displayed-cards';
import { useProfileStore } from '@/lib/stores/profile-store';
import { useQueueStore } from '@/lib/stores/queue-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { restoreAppData } from '@/lib/stores/start';
import { onSignOut } from '@/lib/stores/user-store';
import { getThreadKey } from '@/lib/triage/cards';

import { holdConnectionForGracePeriod, runInstantNotifications } from './background-connection';
import { removeExpiredCodes, watchCodeExpiry } from './code-expiry';
import { findRecordIds, isDisplayed, useNotificationStore } from './notification-store';
import { refreshNotificationPermission } from './permission';
import { dismissThreadNotifications, synchronizeNotifications } from './presenter';
import { synchronizeReminderTriggers } from './reminder-triggers';
import { handleNotificationResponse } from './responses';

onSignOut(() => getServices().notifier.cancelAll());

/** Call it as the entry point loads, after `registerServices`: the system may mount no screen. */
export function registerBackgroundHandlers(): void {
  const { background, notifier } = getServices();
  notifier.setResponseHandler((response) =>
    handleNotificationResponse(response).catch(reportFailure),
  );
  background.setPeriodicTask(refreshInBackground);
}

async function refreshInBackground(): Promise<void> {
  await restoreAppData();
  if (useSessionStore.getState().status !== 'signed_in') return;
  await refreshNotificationPermission();
  await removeExpiredCodes();
  await flushActions();
  await synchronizeNotifications();
  await refreshCards();
  await synchronizeReminderTriggers();
}

/** A failed request is repeated at the next connection, so only other errors are reported. */
function reportFailure(error: unknown): void {
  if (!(error instanceof ApiError)) getServices().crashReports.recordError(error);
}

function runTask(task: () => Promise<void>): void {
  task().catch(reportFailure);
}

async function registerDevice(): Promise<void> {
  const pushToken = useNotificationStore.getState().pushToken ?? randomUUID();
  useNotificationStore.setState({ pushToken });
  await getServices().push.register(pushToken);
}

function dismissHandledNotifications(): () => void {
  return useQueueStore.subscribe(({ actions }, previous) => {
    for (const { cardRef } of actions.slice(previous.actions.length)) {
      if (cardRef) runTask(() => dismissThreadNotifications(getThreadKey(cardRef)));
    }
  });
}

/** Runs what is needed only while the user accepts notifications. */
function startDelivery(): () => void {
  const { background } = getServices();
  const synchronize = () => {
    runTask(registerDevice);
    runTask(synchronizeNotifications);
  };
  const stopFunctions = [
    subscribeToEvent('ready', synchronize),
    subscribeToEvent('notifications_changed', () => runTask(synchronizeNotifications)),
    subscribeToEvent('mail_changed', () => {
      // Only a displayed notification can be withdrawn.
      if (findRecordIds(isDisplayed).length > 0) runTask(synchronizeNotifications);
    }),
    holdConnectionForGracePeriod(),
    runInstantNotifications(),
    () => runTask(() => background.setPeriodicTaskEnabled(false)),
  ];
  runTask(() => background.setPeriodicTaskEnabled(true));
  synchronize();
  return () => stopFunctions.forEach((stop) => stop());
}

/** Follows the permission and the notification level. Returns a function that stops. */
function followSettings(): () => void {
  let stopDelivery: (() => void) | null = null;
  let previousSettings = '';

  function applySettings(): void {
    const { permission } = useNotificationStore.getState();
    const level = useProfileStore.getState().profile?.preferences.notify_level;
    if (!permission || !level || previousSettings === `${permission}/${level}`) return;
    previousSettings = `${permission}/${level}`;
    runTask(synchronizeReminderTriggers);
    if (permission === 'granted' && level !== 'off') {
      stopDelivery ??= startDelivery();
    } else {
      stopDelivery?.();
      stopDelivery = null;
    }
  }

  const unsubscribers = [
    useNotificationStore.subscribe(applySettings),
    useProfileStore.subscribe(applySettings),
  ];
  applySettings();
  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    stopDelivery?.();
  };
}

function startForSession(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') runTask(refreshNotificationPermission);
  });
  const stopFunctions = [
    () => subscription.remove(),
    subscribeToReminders(() => runTask(synchronizeReminderTriggers)),
    watchCodeExpiry(() => runTask(removeExpiredCodes)),
    dismissHandledNotifications(),
    followSettings(),
  ];
  runTask(refreshNotificationPermission);
  return () => stopFunctions.forEach((stop) => stop());
}

/** Presents notifications whenever a user is signed in, until the returned function is called. */
export function startNotifications(): () => void {
  let stopForSession: (() => void) | null = null;

  function followSession(): void {
    stopForSession?.();
    stopForSession = useSessionStore.getState().status === 'signed_in' ? startForSession() : null;
  }

  const unsubscribe = useSessionStore.subscribe(followSession);
  followSession();
  return () => {
    unsubscribe();
    stopForSession?.();
  };
}
