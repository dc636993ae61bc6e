import { LinearGradient } from 'expo-linear-gradient';

import { gradients, radii } from '@/constants/theme';
import { makeStyles } from '@/lib/theme/make-styles';

import { Icon, type IconName } from './icon';

/** The face of a voice button. The caller makes it pressable. */
export function MicrophoneCircle({ size, icon = 'mic' }: { size: number; icon?: IconName }) {
  return (
    <LinearGradient
      colors={gradients.primary}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[useStyles().circle, { width: size, height: size }]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color="onPrimary" />
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ shadows }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.glow,
  },
}));
