import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

export const PALETTE = {
  skin: '#FFC2D1',
  shadow: '#FFA6BC',
  belly: '#FFE3EA',
  cheek: '#FF94B0',
  gill: '#F4628C',
  ink: '#2B2140',
  glint: '#FFFFFF',
} as const;

type StrokeProps = { d: string; width?: number; color?: string };

export function Stroke({ d, width = 4.5, color = PALETTE.ink }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

/** An arm that hangs from the shoulder at `x`, `y`, rotated by `angle` degrees. */
export function Arm({ x, y, angle }: { x: number; y: number; angle: number }): ReactElement {
  return (
    <Rect
      x={x - 7.5}
      y={y - 7}
      width={15}
      height={34}
      rx={7.5}
      fill={PALETTE.shadow}
      transform={`rotate(${angle} ${x} ${y})`}
    />
  );
}

export function OpenEyes({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      <Ellipse cx={72} cy={90} rx={8.5} ry={10} fill={PALETTE.ink} />
      <Circle cx={75} cy={86} r={3.2} fill={PALETTE.glint} />
      <Ellipse cx={128} cy={90} rx={8.5} ry={10} fill={PALETTE.ink} />
      <Circle cx={131} cy={86} r={3.2} fill={PALETTE.glint} />
    </G>
  );
}

export function Tail(): ReactElement {
  return (
    <G>
      <Path d="M118 180C152 190 180 172 178 138C164 152 146 158 122 152Z" fill={PALETTE.gill} />
      <Path d="M118 176C144 180 164 170 171 151C158 160 142 161 122 156Z" fill={PALETTE.skin} />
    </G>
  );
}

export function Torso(): ReactElement {
  return (
    <G>
      <Rect x={74} y={172} width={21} height={22} rx={10} fill={PALETTE.shadow} />
      <Rect x={105} y={172} width={21} height={22} rx={10} fill={PALETTE.shadow} />
      <Path d="M72 124H128C138 150 138 186 100 186C62 186 62 150 72 124Z" fill={PALETTE.skin} />
      <Circle cx={100} cy={160} r={20} fill={PALETTE.belly} />
      <Path d="M72 124H128L131 134Q100 146 69 134Z" fill={PALETTE.shadow} />
    </G>
  );
}

const GILLS = [
  { tipX: 8, transform: 'translate(8 -12) rotate(52 58 84)' },
  { tipX: 4, transform: 'rotate(16 58 84)' },
  { tipX: 10, transform: 'translate(-2 12) rotate(-18 58 84)' },
];

function Gills({ transform }: { transform?: string }): ReactElement {
  return (
    <G transform={transform}>
      {GILLS.map(({ tipX, transform: gillTransform }) => (
        <G key={tipX} transform={gillTransform}>
          <Path
            d={`M62 84C52 70 ${tipX + 8} 70 ${tipX} 84C${tipX + 8} 98 52 98 62 84Z`}
            fill={PALETTE.gill}
          />
          <Stroke d={`M58 84H${tipX + 14}`} width={4} color={PALETTE.skin} />
        </G>
      ))}
    </G>
  );
}

export function Head(): ReactElement {
  return (
    <G>
      <Gills />
      <Gills transform="translate(200 0) scale(-1 1)" />
      <Path
        d="M100 44C138 44 160 66 160 96C160 122 136 134 100 134C64 134 40 122 40 96C40 66 62 44 100 44Z"
        fill={PALETTE.skin}
      />
      <Ellipse cx={58} cy={107} rx={9} ry={6} fill={PALETTE.cheek} />
      <Ellipse cx={142} cy={107} rx={9} ry={6} fill={PALETTE.cheek} />
      <Circle cx={91} cy={57} r={3} fill={PALETTE.shadow} />
      <Circle cx={102} cy={54} r={4} fill={PALETTE.shadow} />
      <Circle cx={112} cy={59} r={2.5} fill={PALETTE.shadow} />
    </G>
  );
}
