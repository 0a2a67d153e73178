import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';

import { colors } from '@/theme/tokens';

import { Arm, OpenEyes, PALETTE, Stroke } from './parts';

const VIOLET = '#8B5CF6';

/** What each pose draws behind and in front of the shared torso and head. */
export const POSES = {
  greeting: {
    back: (
      <>
        <Arm x={74} y={140} angle={35} />
        <Arm x={130} y={142} angle={-112} />
      </>
    ),
    front: (
      <>
        <OpenEyes />
        <Stroke d="M86 104Q100 117 114 104" />
      </>
    ),
  },
  thinking: {
    back: <Arm x={74} y={140} angle={30} />,
    front: (
      <>
        <OpenEyes transform="translate(3 -4)" />
        <Stroke d="M94 109Q101 106 109 108" />
        <Arm x={126} y={146} angle={140} />
        <Circle cx={112} cy={30} r={4} fill={colors.decorativeLight} />
        <Circle cx={123} cy={19} r={6} fill="#34D399" />
        <Circle cx={140} cy={10} r={8} fill={colors.decorative} />
      </>
    ),
  },
  celebrating: {
    back: (
      <>
        <Arm x={70} y={142} angle={112} />
        <Arm x={130} y={142} angle={-112} />
      </>
    ),
    front: (
      <>
        <Stroke d="M63 93Q72 81 81 93M119 93Q128 81 137 93" />
        <Path d="M86 102Q100 105 114 102Q112 119 100 119Q88 119 86 102Z" fill={PALETTE.ink} />
        <Path
          d="M92 115.5Q100 108 108 115.5Q104.5 119 100 119Q95.5 119 92 115.5Z"
          fill={PALETTE.gill}
        />
        <Path d="M100 8l4 10 10 4-10 4-4 10-4-10-10-4 10-4z" fill={colors.reward} />
        <Circle cx={72} cy={22} r={4} fill={VIOLET} />
        <Circle cx={130} cy={20} r={4} fill={colors.decorative} />
      </>
    ),
  },
  caring: {
    back: null,
    front: (
      <>
        <OpenEyes />
        <Stroke d="M63 76L78 72M137 76L122 72" width={3.5} />
        <Stroke d="M91 107Q100 113 109 107" />
        <Path
          d="M100 172C76 156 82 138 93 140Q98 141 100 146Q102 141 107 140C118 138 124 156 100 172Z"
          fill={PALETTE.gill}
        />
        <Arm x={68} y={142} angle={-38} />
        <Arm x={132} y={142} angle={38} />
      </>
    ),
  },
  sleeping: {
    back: (
      <>
        <Arm x={74} y={140} angle={22} />
        <Arm x={126} y={140} angle={-22} />
      </>
    ),
    front: (
      <>
        <Stroke d="M63 90Q72 99 81 90M119 90Q128 99 137 90" />
        <Ellipse cx={100} cy={109} rx={4.5} ry={5} fill={PALETTE.ink} />
        <Stroke d="M104 22h10l-10 12h10M122 6h14l-14 17h14" width={4} color={VIOLET} />
      </>
    ),
  },
} satisfies Record<string, { back: ReactNode; front: ReactNode }>;
