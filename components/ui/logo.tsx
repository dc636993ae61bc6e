import Svg, { Path, Rect } from 'react-native-svg';

import { logoColors } from '@/constants/theme';

/** An envelope on a stack of cards. */
export function Logo({ size = 30 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect x={7} y={17} width={18} height={12} rx={3.5} fill={logoColors.back} />
      <Rect x={4.5} y={13} width={23} height={12.5} rx={4} fill={logoColors.middle} />
      <Rect x={2} y={3} width={28} height={19} rx={5} fill={logoColors.front} />
      <Path
        d="M8.5 9 16 14.5 23.5 9"
        fill="none"
        stroke={logoColors.flap}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
