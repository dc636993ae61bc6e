import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

const HEIGHT = 46;
const BAR_WIDTH = 4;
const MIN_BAR_HEIGHT = 6;
/** Each bar's share of the full height at the highest volume. */
const BAR_WEIGHTS = [
  0.1, 0.25, 0.5, 0.3, 0.75, 1, 0.6, 0.9, 0.4, 0.7, 0.95, 0.5, 0.25, 0.55, 0.3, 0.1,
];

function Bar({ volume, weight }: { volume: SharedValue<number>; weight: number }) {
  // The square root keeps ordinary speech visible, since it is far below the highest volume.
  const heightStyle = useAnimatedStyle(() => ({
    height: MIN_BAR_HEIGHT + (HEIGHT - MIN_BAR_HEIGHT) * weight * Math.sqrt(volume.get()),
  }));
  return <Animated.View style={[useStyles().bar, heightStyle]} />;
}

export function Waveform({ volume }: { volume: SharedValue<number> }) {
  return (
    <View aria-hidden style={useStyles().waveform}>
      {BAR_WEIGHTS.map((weight, index) => (
        <Bar key={index} volume={volume} weight={weight} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  waveform: { height: HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
