import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();

  // An error during startup happens while the splash screen still covers the app.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen isScrollable>
      <EmptyState
        icon="healing"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
