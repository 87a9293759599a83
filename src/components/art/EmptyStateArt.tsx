import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Strand } from '@/components/art/Strand';
import { STRAND_SHAPES } from '@/components/art/strandGeometry';
import type { IconComponent } from '@/components/ui/iconComponent';
import { artColors } from '@/theme/artColors';
import { colors, tones, type Tone } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

interface EmptyStateArtProps {
  icon?: IconComponent;
  tone?: Tone;
  size: number;
}

/** A wave, a coil and a zigzag on a tinted disc, with an optional icon that names the subject. */
export function EmptyStateArt({ icon: Icon, tone = 'accent', size }: EmptyStateArtProps) {
  const { tint, graphic } = tones[tone];
  const sideStrandProps = {
    y: 42,
    width: 28,
    height: 64,
    stroke: artColors.strand,
    strokeWidth: 2.2,
  };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 148 148">
        <Circle cx={74} cy={74} r={74} fill={tint} opacity={0.55} />
        <Circle cx={74} cy={74} r={62} fill={tint} stroke={graphic} strokeOpacity={0.14} />
        <Strand {...sideStrandProps} shape={STRAND_SHAPES['2B']} x={28} />
        <Strand
          shape={STRAND_SHAPES['3B']}
          x={58}
          y={30}
          width={32}
          height={90}
          stroke={graphic}
          strokeWidth={2.8}
        />
        <Strand {...sideStrandProps} shape={STRAND_SHAPES['4B']} x={92} />
      </Svg>
      {Icon && (
        <View style={[styles.iconBadge, { padding: size / 12 }]}>
          <Icon size={20} color={graphic} weight="duotone" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  iconBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
