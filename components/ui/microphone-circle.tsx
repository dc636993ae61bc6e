import { GradientCircle } from './gradient-circle';
import type { IconName } from './icon';

/** The face of a voice button. The caller makes it pressable. */
export function MicrophoneCircle({ size, icon = 'mic' }: { size: number; icon?: IconName }) {
  return <GradientCircle size={size} icon={icon} gradient="primary" shadow="glow" />;
}
