import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/lib/theme/use-theme';

/** Matches the status bar, and the window that shows during transitions, to the theme. */
export function SystemAppearance() {
  const { colors, scheme } = useTheme();

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
