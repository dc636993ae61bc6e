import { StyleSheet, View, type ViewProps } from 'react-native';

import { fontScaleLimits, radii, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

import { Dot } from './dot';
import { Icon, type IconName } from './icon';
import { Text } from './text';

type BadgeProps = ViewProps & { label: string; tone?: Tone; icon?: IconName; hasDot?: boolean };

/** A small tinted pill that states a fact. Use Chip for one that can be pressed. */
export function Badge({ label, tone = 'neutral', icon, hasDot, style, ...props }: BadgeProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.badge, { backgroundColor }, style]} {...props}>
      {hasDot && <Dot tone={tone} />}
      {icon && <Icon name={icon} size={15} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 26,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
