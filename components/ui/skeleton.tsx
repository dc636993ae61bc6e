import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

import { Group, PANEL_PADDING } from './panel';

const PULSE_DURATION_MS = 900;

type SkeletonProps = Pick<ViewProps, 'style'> & {
  width?: DimensionValue;
  height?: number;
  radius?: number;
};

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.pill,
  style,
}: SkeletonProps) {
  const backgroundColor = useTheme().colors.skeleton;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor }, pulseStyle, style]}
    />
  );
}

/** The loading state of a Group of rows with avatars. */
export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <Group accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} />
          <View style={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton width="80%" height={12} />
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: PANEL_PADDING },
  lines: { flex: 1, gap: spacing.sm },
});
