import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { requestSync } from '@/lib/api/cards';
import { apiClient, ignoreApiError } from '@/lib/api/client';
import { openConnection, useConnectionHolds } from '@/lib/realtime/connection';
import { subscribeToEvent } from '@/lib/realtime/events';
import { getServices } from '@/lib/services/registry';

import { flushActions } from './action-queue';
import { sendActionsNow, sendDueActions, stopSending } from './action-sender';
import { refreshCards, restoreCards, useCardsStore } from './cards-store';
import { refreshProfile, selectAccounts, useProfileStore } from './profile-store';
import { restoreQueue } from './queue-store';
import { resumeRetainedWork } from './retained-work';
import { expireSession, restoreSession, useSessionStore } from './session-store';
import { waitForUserStores } from './user-store';

let restoration: Promise<void> | null = null;

/**
 * Loads the session, the cached cards and the queue from the phone, without using the network.
 * The services must be registered. Safe to call again, as a background task does.
 */
export function restoreAppData(): Promise<void> {
  apiClient.defaults.baseURL = getServices().apiBaseUrl;
  restoration ??= restoreSession(
    Promise.all([waitForUserStores(), restoreCards(), restoreQueue()]),
  ).catch((error: unknown) => {
    // The keychain is unreadable until the first unlock after a reboot, so the next call retries.
    restoration = null;
    throw error;
  });
  return restoration;
}

function refreshAll(): void {
  refreshProfile().catch(ignoreApiError);
  refreshCards().catch(ignoreApiError);
}

function handleForeground(): void {
  refreshAll();
  requestSync().catch(ignoreApiError);
  void sendDueActions();
}

/** Keeps the socket open while the app is online and either visible or held by a feature. */
function manageConnection(token: string): () => void {
  const { network } = getServices();
  let closeConnection: (() => void) | null = null;

  function updateConnection(): void {
    const isNeeded =
      AppState.currentState !== 'background' || useConnectionHolds.getState().holdCount > 0;
    if (isNeeded && network.isOnline()) {
      closeConnection ??= openConnection({ token, onRejected: () => void expireSession() });
    } else {
      closeConnection?.();
      closeConnection = null;
    }
  }

  // Deferred, so that a feature can take its hold in its own listener for the same state change.
  const appStateSubscription = AppState.addEventListener('change', () =>
    queueMicrotask(updateConnection),
  );
  const unsubscribers = [
    network.subscribe(updateConnection),
    useConnectionHolds.subscribe(updateConnection),
  ];
  updateConnection();
  return () => {
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribers) unsubscribe();
    closeConnection?.();
  };
}

/** Reacts to an account being linked, removed, expired or reconnected. */
function watchAccounts(): () => void {
  const describeAccounts = () =>
    selectAccounts(useProfileStore.getState()).map(({ id, status }) => `${id}/${status}`);
  let previous = describeAccounts();
  return useProfileStore.subscribe(() => {
    const current = describeAccounts();
    if (shallow(current, previous)) return;
    previous = current;
    refreshCards().catch(ignoreApiError);
    void sendActionsNow(({ errorCode }) => errorCode === 'reauth_needed');
  });
}

/** Only the profile tells whose session this is, and it can arrive after the sign-in. */
function resumeWorkWithProfile(): () => void {
  let isResumed = false;
  function resumeWork(): void {
    const userId = useProfileStore.getState().profile?.user_id;
    if (!userId || isResumed) return;
    isResumed = true;
    resumeRetainedWork(userId).then(sendDueActions, getServices().crashReports.recordError);
  }
  resumeWork();
  return useProfileStore.subscribe(resumeWork);
}

function startSynchronizing(token: string): () => void {
  const { clock, network } = getServices();
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') handleForeground();
    if (state === 'background') void flushActions();
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    subscribeToEvent('ready', () => {
      refreshAll();
      void sendActionsNow(({ errorCode }) => errorCode === 'network' || errorCode === 'timeout');
    }),
    subscribeToEvent('mail_changed', () => void refreshCards().catch(ignoreApiError)),
    subscribeToEvent('account_changed', () => void refreshProfile().catch(ignoreApiError)),
    network.subscribe((isOnline) => {
      if (!isOnline) return;
      // A refresh that failed offline says nothing about the server.
      useCardsStore.setState({ hasRefreshFailed: false });
      refreshAll();
      void sendActionsNow(({ errorCode }) => errorCode !== null);
    }),
    clock.subscribe(() => void sendDueActions()),
    watchAccounts(),
    resumeWorkWithProfile(),
    manageConnection(token),
    stopSending,
  ];
  handleForeground();
  return () => {
    for (const stop of stopFunctions) stop();
  };
}

/**
 * Keeps the profile, the cards and the queue in step with the server whenever a user is signed in,
 * until the returned function is called.
 */
export function startAppData(): () => void {
  let stopSynchronizing: (() => void) | null = null;

  function followSession(): void {
    const { token } = useSessionStore.getState();
    stopSynchronizing?.();
    stopSynchronizing = token === null ? null : startSynchronizing(token);
  }

  const unsubscribe = useSessionStore.subscribe(followSession);
  followSession();
  return () => {
    unsubscribe();
    stopSynchronizing?.();
  };
}
