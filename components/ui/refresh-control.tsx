import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/lib/theme/use-theme';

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
