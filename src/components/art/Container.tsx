import { memo, useId } from 'react';
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import type { ProductCategory } from '@/api/schema';
import { getBrandInitials, getBrandPalette } from '@/components/art/brandIdentity';
import { CONTAINER_SHAPES } from '@/components/art/containerGeometry';
import { Strand } from '@/components/art/Strand';
import { artColors } from '@/theme/artColors';
import { fontFamilies } from '@/theme/typography';

const LABEL_STRAND = { cycleCount: 4, amplitude: 1, loopDepth: 0.1 };
const TOP_MARGIN = 8;

interface ContainerProps {
  category: ProductCategory;
  brand: string;
}

/** A drawn bottle, tube or jar that fills its parent: the shape by category, the palette by brand. */
export const Container = memo(function Container({ category, brand }: ContainerProps) {
  const gradientId = useId();
  const { bodyPath, capPath, label, top } = CONTAINER_SHAPES[category];
  const palette = getBrandPalette(brand);
  const viewBoxTop = top - TOP_MARGIN;

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`-8 ${viewBoxTop} 136 ${160 - viewBoxTop}`}
    >
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={artColors.shade} stopOpacity={0.1} />
          <Stop offset={0.2} stopColor={artColors.highlight} stopOpacity={0.34} />
          <Stop offset={0.45} stopColor={artColors.highlight} stopOpacity={0} />
          <Stop offset={0.5} stopColor={artColors.shade} stopOpacity={0} />
          <Stop offset={1} stopColor={artColors.shade} stopOpacity={0.22} />
        </LinearGradient>
      </Defs>
      <Ellipse
        cx={60}
        cy={151}
        rx={label.width * 0.85}
        ry={4}
        fill={artColors.shadow}
        opacity={0.13}
      />
      <Path d={bodyPath} fill={palette.body} />
      <Path d={bodyPath} fill={`url(#${gradientId})`} />
      <Path d={capPath} fill={palette.cap} />
      <Path d={capPath} fill={`url(#${gradientId})`} />
      <Rect {...label} rx={4} fill={palette.label} />
      <Text
        x={60}
        y={label.y + label.height * 0.48}
        textAnchor="middle"
        fontFamily={fontFamilies.serif}
        fontSize={17}
        fill={artColors.labelText}
      >
        {getBrandInitials(brand)}
      </Text>
      <G transform={`translate(49 ${label.y + label.height * 0.62 + 7}) rotate(-90)`}>
        <Strand
          shape={LABEL_STRAND}
          x={0}
          y={0}
          width={7}
          height={22}
          stroke={palette.body}
          strokeWidth={1.1}
        />
      </G>
    </Svg>
  );
});
