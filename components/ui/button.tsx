import { ActivityIndicator, StyleSheet } from 'react-native';

import { fontScaleLimits, radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type VariantColors = { text: ColorName; fill?: ColorName; border?: ColorName };

const VARIANTS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tinted: { text: 'link', fill: 'primaryTint' },
  secondary: { text: 'text', fill: 'surface', border: 'border' },
  plain: { text: 'link' },
  destructive: { text: 'onPrimary', fill: 'dangerFill' },
} satisfies Record<string, VariantColors>;

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  /** Replaces the variant's label and icon colour. */
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  color,
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { text, fill, border }: VariantColors = VARIANTS[variant];
  const contentColor = color ?? text;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={22} color={contentColor} />}
      <Text
        variant="bodyStrong"
        color={contentColor}
        isCentered
        maxFontSizeMultiplier={fontScaleLimits.control}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1 },
});
