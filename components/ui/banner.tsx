import { StyleSheet, View, type ViewProps } from 'react-native';

import { fonts, fontScaleLimits, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTheme } from '@/lib/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type BannerProps = ViewProps & {
  message: string;
  icon: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function Banner({ message, icon, tone = 'warning', action, style, ...props }: BannerProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const isLargeText = useIsLargeText();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }, style]}
      {...props}
    >
      {!isLargeText && <Icon name={icon} size={18} tone={tone} />}
      <Text
        variant="secondary"
        tone={tone}
        maxFontSizeMultiplier={fontScaleLimits.control}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text
            variant="secondaryStrong"
            tone={tone}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.icon,
  },
  message: { flex: 1, paddingVertical: 10, fontFamily: fonts.medium },
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
