import Svg from 'react-native-svg';

import type { CurlPattern } from '@/api/schema';
import { Strand } from '@/components/art/Strand';
import { STRAND_SHAPES } from '@/components/art/strandGeometry';
import { artColors } from '@/theme/artColors';

const STRAND_OFFSETS = [3, 28, 53];

interface CurlPatternArtProps {
  pattern: CurlPattern;
  size?: number;
  color?: string;
}

export function CurlPatternArt({
  pattern,
  size = 76,
  color = artColors.strand,
}: CurlPatternArtProps) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 80 80">
      {STRAND_OFFSETS.map((x) => (
        <Strand
          key={x}
          shape={STRAND_SHAPES[pattern]}
          x={x}
          y={1}
          width={23}
          height={78}
          stroke={color}
          strokeWidth={1.9}
        />
      ))}
    </Svg>
  );
}
