import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { AppState } from 'react-native';

import { startNotifications } from '@/lib/notifications/start';
import { startPlanUpdates } from '@/lib/plans/plans-store';
import { queryClient } from '@/lib/query-client';
import { startThreadPrefetch } from '@/lib/reading/thread-prefetch';
import { useServices } from '@/lib/services/context';
import type { Network } from '@/lib/services/types';
import { useAppearanceStore } from '@/lib/stores/appearance-store';
import { restoreAppData, startAppData } from '@/lib/stores/start';
import { dismissAllToasts } from '@/lib/stores/toast-store';
import { onSignOut } from '@/lib/stores/user-store';

const FONT_ASSETS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialIcons.font,
};

onSignOut(() => {
  queryClient.clear();
  dismissAllToasts();
});

/** Makes queries refetch on reconnecting and on returning to the foreground. */
function startQueryRefetching(network: Network): void {
  onlineManager.setOnline(network.isOnline());
  network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

let isSynchronizing = false;

/**
 * Runs for the life of the process. Android unmounts the React tree whenever it destroys the
 * activity, and the socket, the foreground service and the periodic task must outlive that.
 */
function startSynchronizingOnce(network: Network): void {
  if (isSynchronizing) return;
  isSynchronizing = true;
  startAppData();
  startNotifications();
  startThreadPrefetch();
  startPlanUpdates();
  startQueryRefetching(network);
}

/** Loads fonts and stored state behind the splash screen. Returns true once the app can render. */
export function useAppStartup(): boolean {
  const { network } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isRestored, setIsRestored] = useState(false);
  // The system font is an acceptable fallback.
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    Promise.all([restoreAppData(), useAppearanceStore.persist.rehydrate()]).then(
      () => setIsRestored(true),
      showBoundary,
    );
  }, [showBoundary]);

  useEffect(() => {
    if (isRestored) startSynchronizingOnce(network);
  }, [isRestored, network]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
