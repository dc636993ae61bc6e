import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './types';

export function Bus({ colors }: DrawingProps) {
  return (
    <>
      <G fill={colors.charcoal}>
        <Rect x={8} y={86} width={10} height={14} rx={3} />
        <Rect x={48} y={86} width={10} height={14} rx={3} />
        <Rect y={50} width={3} height={10} rx={1.5} />
        <Rect x={63} y={50} width={3} height={10} rx={1.5} />
      </G>
      <Path d="M4 12Q4 0 16 0h34q12 0 12 12v77q0 4-4 4H8q-4 0-4-4z" fill={colors.red} />
      <G fill={colors.glass}>
        <Rect x={9} y={9} width={23} height={19} rx={4} />
        <Rect x={34} y={9} width={23} height={19} rx={4} />
        <Rect x={9} y={48} width={48} height={22} rx={4} />
      </G>
      <Rect x={15} y={33} width={36} height={10} rx={2} fill={colors.ink} />
      <Path d="M20 38h4m5 0h17" stroke={colors.amber} strokeWidth={2.5} strokeLinecap="round" />
      <Path
        d="m20 69 8-9m12 9 8-9"
        stroke={colors.charcoal}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path d="M25 77h16m-16 4h16" stroke={colors.redShade} strokeWidth={2} strokeLinecap="round" />
      <Circle cx={14} cy={79} r={4} fill={colors.amber} />
      <Circle cx={52} cy={79} r={4} fill={colors.amber} />
      <Rect x={3} y={87} width={60} height={6} rx={3} fill={colors.redShade} />
    </>
  );
}

export function House({ colors }: DrawingProps) {
  return (
    <>
      <Rect x={66} y={6} width={10} height={22} rx={1} fill={colors.brown} />
      <Rect x={10} y={34} width={76} height={66} fill={colors.amber} />
      <Rect x={10} y={34} width={76} height={7} fill={colors.amberShade} />
      <Path
        d="M3 35 48 2l45 33z"
        fill={colors.red}
        stroke={colors.red}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={48} cy={22} r={5.5} fill={colors.glass} />
      <G fill={colors.glass} stroke={colors.white} strokeWidth={1.8}>
        <Rect x={20} y={47} width={18} height={16} rx={1} />
        <Rect x={58} y={47} width={18} height={16} rx={1} />
        <Rect x={58} y={73} width={18} height={16} rx={1} />
        <Path d="M29 47v16m-9-8h18M67 47v16m-9-8h18M67 73v16m-9-8h18" />
      </G>
      <Path d="M21 100V81a8 8 0 0 1 16 0v19z" fill={colors.greenShade} />
      <Circle cx={33.5} cy={88} r={1.3} fill={colors.amber} />
      <Path d="M76 100a6 6 0 0 1 4-9 7 7 0 0 1 13 1 5 5 0 0 1 1 8z" fill={colors.green} />
    </>
  );
}

export function Tree({ colors }: DrawingProps) {
  return (
    <>
      <G fill={colors.greenShade}>
        <Circle cx={18} cy={48} r={18} />
        <Circle cx={70} cy={48} r={18} />
        <Circle cx={44} cy={48} r={20} />
      </G>
      <Path
        d="M33 100q6-5 6-18v-9L26 58l3-3 12 11V50h6v14l12-11 3 3-13 16v10q0 13 6 18z"
        fill={colors.brown}
      />
      <G fill={colors.green}>
        <Circle cx={44} cy={20} r={20} />
        <Circle cx={23} cy={32} r={18} />
        <Circle cx={65} cy={31} r={18} />
        <Circle cx={44} cy={38} r={16} />
      </G>
      <Path
        d="M18 32q4 5 9 1M38 16q5 5 10 0M58 34q5 4 9-1M38 39q4 4 9 0"
        fill="none"
        stroke={colors.greenShade}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </>
  );
}
