import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorName, Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
};

/** Decorative: the enclosing control supplies the screen-reader label. */
export function Icon({ name, size = 24, color = 'textSecondary', tone }: IconProps) {
  const { colors, tones } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].foreground : colors[color]}
    />
  );
}
