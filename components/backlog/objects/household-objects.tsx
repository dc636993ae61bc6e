import { Circle, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './types';

export function Mug({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M24-6q-5-4.5 0-9t0-9M40-6q-5-4.5 0-9t0-9"
        fill="none"
        stroke={colors.paperEdge}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M62 26h4a20 20 0 0 1 0 40h-4"
        fill="none"
        stroke={colors.amberShade}
        strokeWidth={8}
      />
      <Path d="M0 0h63v86a14 14 0 0 1-14 14H14A14 14 0 0 1 0 86z" fill={colors.amber} />
      <Rect width={63} height={7} fill={colors.amberShade} />
      <Path
        d="M9 18v42"
        stroke={colors.white}
        strokeWidth={3.5}
        strokeLinecap="round"
        opacity={0.45}
      />
    </>
  );
}

export function Bottle({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M9.5 2h9v22C18.5 32 28 33 28 44v52q0 4-4 4H4q-4 0-4-4V44c0-11 9.5-12 9.5-20z"
        fill={colors.greenShade}
      />
      <Rect x={8.5} width={11} height={16} rx={1.5} fill={colors.red} />
      <Rect x={8.5} y={13} width={11} height={3} fill={colors.amber} />
      <Rect y={56} width={28} height={29} fill={colors.cream} />
      <G fill={colors.redShade}>
        <Circle cx={11.5} cy={65} r={2.5} />
        <Circle cx={16.5} cy={65} r={2.5} />
        <Circle cx={14} cy={69.3} r={2.5} />
      </G>
      <Path d="M7 76h14M10 80h8" stroke={colors.brown} strokeWidth={1.3} strokeLinecap="round" />
      <Path
        d="M4.5 51v-6q0-4 3-7"
        fill="none"
        stroke={colors.white}
        strokeWidth={2}
        strokeLinecap="round"
        opacity={0.45}
      />
    </>
  );
}

export function Chair({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M10 4v93M46 4v93M22 10v24M34 10v24M10 35h36M10 79h36"
        stroke={colors.brownShade}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Rect x={5} width={46} height={12} rx={5} fill={colors.brown} />
      <Path d="M6 58 3 97M50 58l3 39" stroke={colors.brown} strokeWidth={6} strokeLinecap="round" />
      <Rect y={54} width={56} height={7} rx={3} fill={colors.brown} />
      <Path d="M2 54q0-8 8-8h36q8 0 8 8z" fill={colors.red} />
    </>
  );
}

export function Door({ colors }: DrawingProps) {
  return (
    <>
      <Rect width={50} height={100} rx={2} fill={colors.cream} />
      <Rect x={3.5} y={3.5} width={43} height={96.5} fill={colors.red} />
      <Path d="M11 27a14 14 0 0 1 28 0z" fill={colors.glass} />
      <Path d="M25 27V13m0 14L15 17m10 10 10-10" stroke={colors.red} strokeWidth={1.3} />
      <G fill={colors.redShade}>
        <Rect x={11} y={33} width={12} height={22} rx={1} />
        <Rect x={27} y={33} width={12} height={22} rx={1} />
        <Rect x={11} y={69} width={12} height={23} rx={1} />
        <Rect x={27} y={69} width={12} height={23} rx={1} />
      </G>
      <Rect x={18} y={60} width={14} height={4} rx={1} fill={colors.amber} />
      <Circle cx={42} cy={58} r={2.4} fill={colors.amber} />
    </>
  );
}
