import { useState } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/lib/theme/use-theme';

/** Returns the props that show a RefreshControl's spinner while `refresh` runs. */
export function usePullToRefresh(refresh: () => Promise<void>) {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}

/** Passes every prop on: on Android a ScrollView gives its content and style to this element. */
export function RefreshControl(props: RefreshControlProps) {
  const { colors } = useTheme();
  return (
    <NativeRefreshControl
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
