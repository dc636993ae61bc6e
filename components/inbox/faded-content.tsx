import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/lib/theme/use-theme';

const FADE_HEIGHT = 28;

/** Fills the rest of a card, and fades out whatever does not fit: a card cannot scroll. */
export function FadedContent({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const { surface } = useTheme().colors;
  return (
    <View style={styles.container}>
      <View style={style}>{children}</View>
      <LinearGradient colors={[`${surface}00`, surface]} style={styles.fade} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
