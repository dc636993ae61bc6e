import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { DrawingProps } from './types';

export function SaltGrain({ colors }: DrawingProps) {
  return (
    <G stroke={colors.paperEdge} strokeWidth={1.5} strokeLinejoin="round">
      <Path d="M2 24 28 2l74-2 9 8-25 18z" fill={colors.white} />
      <Path d="m86 26 25-18-1 68-24 24z" fill={colors.paperTint} />
      <Path d="m2 24 84 2v74H9l-8-9z" fill={colors.glass} />
      <Path
        d="m14 54 18-18M14 70l34-34"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="m64 66 3 8 8 3-8 3-3 8-3-8-8-3 8-3z" fill={colors.white} stroke="none" />
    </G>
  );
}

export function Ant({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M76 58 58 66 46 97h-8M86 60l-4 18 4 19h8M98 58l20 16 10 23h8M42 30 34 8 14 3M48 30l8-20 18-7"
        fill="none"
        stroke={colors.brownShade}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Ellipse cx={148} cy={52} rx={41} ry={27} fill={colors.brown} />
      <Path
        d="M142 27q-9 25 0 50M164 29q-8 23 0 46"
        fill="none"
        stroke={colors.brownShade}
        strokeWidth={4}
      />
      <Ellipse cx={86} cy={52} rx={27} ry={15} fill={colors.brownShade} />
      <Ellipse cx={38} cy={45} rx={27} ry={22} fill={colors.brown} />
      <Circle cx={31} cy={40} r={8} fill={colors.white} />
      <Circle cx={29} cy={40} r={4} fill={colors.ink} />
      <Path
        d="M19 55q9 6 17 1"
        fill="none"
        stroke={colors.ink}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </>
  );
}

export function Ladybird({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="m62 82-8 15h-8M102 82v15h-8M138 82l8 15h8M24 44q-2-18-16-22M34 42q2-16-6-26"
        fill="none"
        stroke={colors.charcoal}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={32} cy={62} r={24} fill={colors.charcoal} />
      <Path d="M38 80C38 30 66 0 104 0s65 30 65 80q0 5-5 5H43q-5 0-5-5z" fill={colors.red} />
      <Path
        d="M66 28q10-14 26-17"
        fill="none"
        stroke={colors.white}
        strokeWidth={5}
        strokeLinecap="round"
        opacity={0.5}
      />
      <G fill={colors.ink}>
        <Circle cx={70} cy={56} r={11} />
        <Circle cx={110} cy={28} r={12} />
        <Circle cx={108} cy={66} r={9} />
        <Circle cx={144} cy={54} r={10} />
      </G>
      <Circle cx={24} cy={58} r={8} fill={colors.white} />
      <Circle cx={22} cy={58} r={4} fill={colors.ink} />
    </>
  );
}

export function Die({ colors }: DrawingProps) {
  return (
    <>
      <Rect width={100} height={100} rx={18} fill={colors.redShade} />
      <Rect width={93} height={93} rx={18} fill={colors.red} />
      <G fill={colors.white}>
        <Circle cx={25} cy={25} r={8.5} />
        <Circle cx={69} cy={25} r={8.5} />
        <Circle cx={47} cy={47} r={8.5} />
        <Circle cx={25} cy={69} r={8.5} />
        <Circle cx={69} cy={69} r={8.5} />
      </G>
    </>
  );
}

export function Strawberry({ colors }: DrawingProps) {
  return (
    <>
      <Path
        d="M42 20C20 10 0 22 2 44c2 24 26 56 40 56s38-32 40-56c2-22-18-34-40-24z"
        fill={colors.red}
      />
      <Path d="M42 100c14 0 38-32 40-56 1-9-2-16-7-21 3 26-14 64-33 77z" fill={colors.redShade} />
      <Path
        d="M16 42v3M34 46v3M52 44v3M67 44v3M24 60v3M42 62v3M59 60v3M34 77v3M49 77v3"
        stroke={colors.amber}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d="M42 18q-1-10 5-16"
        fill="none"
        stroke={colors.greenShade}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
      <Path
        d="m42 15-20-5 6 9-15 8 19 1 3 9 8-8 10 7 1-9 17-1-14-7 5-9z"
        fill={colors.green}
        stroke={colors.green}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}
