import Svg, { Path, Rect } from 'react-native-svg';

import type { Density, Porosity, Thickness } from '@/api/schema';
import { Strand } from '@/components/art/Strand';
import { STRAND_SHAPES } from '@/components/art/strandGeometry';
import { artColors } from '@/theme/artColors';
import { colors } from '@/theme/colors';

const STRAND_COUNTS: Record<Density, number> = { low: 3, medium: 5, high: 9 };
const STROKE_WIDTHS: Record<Thickness, number> = { fine: 1, medium: 2.8, coarse: 5.5 };
const STRAND_PROPS = { shape: STRAND_SHAPES['2A'], y: 3, width: 20, height: 34 };

/** How far each cuticle scale stands off the shaft. */
const CUTICLE_OFFSETS: Record<Porosity, number> = { low: 2, medium: 5.5, high: 11 };
const CUTICLE_Y_POSITIONS = [17, 28, 39, 50];
/** The water droplets: outside the shaft at low porosity, and inside it at high. */
const DROPLET_POSITIONS: Record<Porosity, string[]> = {
  low: ['8 14', '56 24', '9 36'],
  medium: ['5 12', '32 25', '59 36'],
  high: ['32 10', '32 25', '32 40'],
};

export function DensityArt({ density, color }: { density: Density; color: string }) {
  const strandCount = STRAND_COUNTS[density];
  return (
    <Svg aria-hidden width={60} height={40}>
      {Array.from({ length: strandCount }, (_, index) => (
        <Strand
          {...STRAND_PROPS}
          key={index}
          x={(index * 40) / (strandCount - 1)}
          stroke={color}
          strokeWidth={1.6}
        />
      ))}
    </Svg>
  );
}

export function ThicknessArt({ thickness, color }: { thickness: Thickness; color: string }) {
  return (
    <Svg aria-hidden width={20} height={40}>
      <Strand {...STRAND_PROPS} x={0} stroke={color} strokeWidth={STROKE_WIDTHS[thickness]} />
    </Svg>
  );
}

/** A magnified hair shaft, whose cuticle opens and admits more water as `porosity` rises. */
export function PorosityArt({ porosity, size = 56 }: { porosity: Porosity; size?: number }) {
  const offset = CUTICLE_OFFSETS[porosity];
  const cuticlePath = CUTICLE_Y_POSITIONS.map(
    (y) => `M22 ${y} q0 -5 ${-offset} -10 M42 ${y} q0 -5 ${offset} -10`,
  ).join(' ');
  const dropletsPath = DROPLET_POSITIONS[porosity]
    .map((position) => `M${position} q3.4 4 3.4 6 a3.4 3.4 0 0 1 -6.8 0 q0 -2 3.4 -6 z`)
    .join(' ');

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 60">
      <Rect
        x={22}
        y={3}
        width={20}
        height={54}
        rx={5}
        fill={colors.card}
        stroke={artColors.strand}
        strokeWidth={1.6}
      />
      <Path
        d={cuticlePath}
        fill="none"
        stroke={artColors.strand}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Path d={dropletsPath} fill={colors.accent} />
    </Svg>
  );
}
