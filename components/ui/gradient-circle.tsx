import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients, radii, type Theme } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

import { Icon, type IconName } from './icon';

type GradientCircleProps = {
  size: number;
  icon: IconName;
  gradient: keyof typeof gradients;
  shadow: keyof Theme['shadows'];
};

export function GradientCircle({ size, icon, gradient, shadow }: GradientCircleProps) {
  const boxShadow = useTheme().shadows[shadow];
  // The shadow has its own View, because on iOS the gradient's layer clips to its bounds.
  return (
    <View style={[styles.circle, { boxShadow }]}>
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={[styles.fill, { width: size, height: size, borderRadius: size / 2 }]}
      >
        <Icon name={icon} size={Math.round(size * 0.48)} color="onPrimary" />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.pill },
  fill: { alignItems: 'center', justifyContent: 'center' },
});
