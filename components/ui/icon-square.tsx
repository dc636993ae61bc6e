import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

import { Icon, type IconName } from './icon';

type IconSquareProps = { icon: IconName; tone?: Tone; size?: number };

export function IconSquare({ icon, tone = 'primary', size = sizes.iconSquare }: IconSquareProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const borderRadius = radii.icon * (size / sizes.iconSquare);

  return (
    <View style={[styles.square, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ square: { alignItems: 'center', justifyContent: 'center' } });
