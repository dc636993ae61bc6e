import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { typography, type ColorName, type TextVariant, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

const MAX_FONT_SCALE = 2;
const MAX_LARGE_TEXT_FONT_SCALE = 1.4;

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
  const isLargeText = typography[variant].fontSize >= typography.title.fontSize;

  return (
    <NativeText
      maxFontSizeMultiplier={isLargeText ? MAX_LARGE_TEXT_FONT_SCALE : MAX_FONT_SCALE}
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
