import { View, type ViewProps } from 'react-native';

import { radii } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

type ProgressBarProps = Pick<ViewProps, 'style'> & {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
};

export function ProgressBar({ progress, label, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
