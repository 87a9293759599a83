import { memo } from 'react';
import { Path } from 'react-native-svg';

import { buildStrandPath, type StrandShape } from '@/components/art/strandGeometry';

interface StrandProps {
  shape: StrandShape;
  x: number;
  y: number;
  width: number;
  height: number;
  stroke: string;
  strokeWidth: number;
}

/** One strand inside an `Svg`, drawn in the box whose top left corner is (`x`, `y`). */
export const Strand = memo(function Strand({ shape, x, y, width, height, ...props }: StrandProps) {
  return (
    <Path
      {...props}
      d={buildStrandPath(shape, width, height)}
      transform={`translate(${x} ${y})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
