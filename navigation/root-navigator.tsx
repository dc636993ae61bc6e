import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';

import { ConsentRefusedScreen } from '@/components/auth/consent-refused-screen';
import { OnboardingScreen } from '@/components/auth/onboarding-screen';
import { WelcomeScreen } from '@/components/auth/welcome-screen';
import { BacklogRunScreen } from '@/components/backlog/run-screen';
import { ComposeScreen } from '@/components/compose/compose-screen';
import { ThreadScreen } from '@/components/detail/thread-screen';
import { BundleScreen } from '@/components/inbox/bundle-screen';
import { CardSheets } from '@/components/mail/card-sheets';
import { NotificationHost } from '@/components/notifications/notification-host';
import { SearchScreen } from '@/components/search/search-screen';
import { MutedAndBlockedScreen } from '@/components/senders/muted-and-blocked-screen';
import { SenderSheets } from '@/components/senders/sender-sheets';
import { AccountScreen } from '@/components/settings/account-screen';
import { PlanScreen } from '@/components/settings/plan-screen';
import { PrivacyScreen } from '@/components/settings/privacy-screen';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { useProfileStore } from '@/lib/stores/profile-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { useTheme } from '@/lib/theme/use-theme';

import { linking } from './linking';
import { navigationRef } from './navigation-ref';
import { TabNavigator } from './tab-navigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme() {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [colors, scheme]);
}

export function RootNavigator() {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const isSignedIn = useSessionStore((state) => state.status === 'signed_in');
  const isOnboarded = useProfileStore((state) => state.profile?.preferences.is_onboarded === true);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={() => setIsReady(true)}
      documentTitle={{ enabled: false }}
    >
      {/* No screen uses a modal presentation: on iOS it would cover toasts and block sheets. */}
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!isSignedIn && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="ConsentRefused" component={ConsentRefusedScreen} />
          </>
        )}
        {isSignedIn && !isOnboarded && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {isSignedIn && isOnboarded && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Thread" component={ThreadScreen} />
            <Stack.Screen name="Compose" component={ComposeScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Bundle" component={BundleScreen} />
            <Stack.Screen name="BacklogRun" component={BacklogRunScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="AccountSettings" component={AccountScreen} />
            <Stack.Screen name="PrivacySettings" component={PrivacyScreen} />
            <Stack.Screen name="PlanSettings" component={PlanScreen} />
            <Stack.Screen name="MutedAndBlocked" component={MutedAndBlockedScreen} />
          </>
        )}
      </Stack.Navigator>
      <CardSheets />
      <SenderSheets />
      {isReady && isSignedIn && isOnboarded && <NotificationHost />}
    </NavigationContainer>
  );
}
