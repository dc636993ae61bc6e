import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fontScaleLimits,
  typography,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...props
}: TextProps) {
  const { colors, tones } = useTheme();
  const isTitle = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isTitle ? fontScaleLimits.compact : fontScaleLimits.body}
      style={[
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
