import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { sizes } from '@/constants/theme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  // An error during startup happens while the splash screen still covers the app.
  useEffect(() => SplashScreen.hide(), []);

  return (
    // `isScrollable` needs a navigator, and this screen replaces it.
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="healing"
          tone="warning"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: sizes.screenMargin },
});
