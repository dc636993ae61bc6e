import { StyleSheet, View, type ViewProps } from 'react-native';

import { fonts, radii, sizes, spacing, type Tone } from '@/constants/theme';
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
  return (
    <View role="alert" style={[styles.banner, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="secondary" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="secondaryStrong" tone={tone} maxFontSizeMultiplier={1.4}>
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
