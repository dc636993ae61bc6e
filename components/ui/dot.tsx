import { View } from 'react-native';

import { radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/lib/theme/use-theme';

export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }) {
  const backgroundColor = useTheme().tones[tone].foreground;
  return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor }} />;
}
