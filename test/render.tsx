import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui/toast-host';
import { queryClient } from '@/lib/query-client';
import { ServicesContext } from '@/lib/services/context';
import { getServices } from '@/lib/services/registry';
import { navigationRef } from '@/navigation/navigation-ref';
import type { RootStackParamList } from '@/navigation/types';

const Stack = createNativeStackNavigator();

const DESTINATIONS: (keyof RootStackParamList)[] = [
  'Tabs',
  'Search',
  'Thread',
  'Compose',
  'Bundle',
  'BacklogRun',
  'Settings',
  'AccountSettings',
  'PrivacySettings',
  'PlanSettings',
  'ConsentRefused',
];

function EmptyScreen() {
  return null;
}

/** The services, the query client and the toast host, without navigation. */
export function TestProviders({ children }: PropsWithChildren) {
  return (
    <ServicesContext value={getServices()}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          {children}
          <ToastHost />
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/**
 * Renders `element` as a screen above an empty `Tabs` route, with `params` as its route params.
 * The other routes are empty screens: assert on navigation with `getCurrentRoute`.
 */
export function renderScreen(element: ReactElement, params?: object) {
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <TestProviders>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'Subject', params }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
            {DESTINATIONS.map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </TestProviders>
    );
  }
  return render(element, { wrapper: Wrapper });
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}
