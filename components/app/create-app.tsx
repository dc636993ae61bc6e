import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ui/toast-host';
import '@/lib/i18n';
import { registerBackgroundHandlers } from '@/lib/notifications/start';
import { queryClient } from '@/lib/query-client';
import { ServicesContext } from '@/lib/services/context';
import { registerServices } from '@/lib/services/registry';
import type { Services } from '@/lib/services/types';
import { ThemeProvider } from '@/lib/theme/theme-provider';
import { RootNavigator } from '@/navigation/root-navigator';

import { CrashScreen } from './crash-screen';
import { SystemAppearance } from './system-appearance';
import { useAppStartup } from './use-app-startup';

/** Returns the root component. `Overlay` is drawn above every screen, inside the providers. */
export function createApp(services: Services, Overlay?: ComponentType): ComponentType {
  // Background tasks use the services without ever rendering a component.
  registerServices(services);
  registerBackgroundHandlers();
  void SplashScreen.preventAutoHideAsync();

  function AppContent() {
    if (!useAppStartup()) return null;
    return (
      <>
        <RootNavigator />
        <ToastHost />
        {Overlay && <Overlay />}
      </>
    );
  }

  return function App() {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <SystemAppearance />
                  <ErrorBoundary
                    FallbackComponent={CrashScreen}
                    onError={(error) => services.crashReports.recordError(error)}
                  >
                    <AppContent />
                  </ErrorBoundary>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
