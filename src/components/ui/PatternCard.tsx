import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { CurlPattern } from '@/api/schema';
import { Strand } from '@/components/art/Strand';
import { STRAND_SHAPES } from '@/components/art/strandGeometry';
import { DarkCard } from '@/components/ui/DarkCard';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { artColors } from '@/theme/artColors';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const STRAND_WIDTH = 28;
const ART_HEIGHT = 120;
const STRANDS = [
  { stroke: colors.onDarkAccent, height: 104 },
  { stroke: artColors.strandWarm, height: 124 },
  { stroke: colors.onDark, height: 94 },
];

interface PatternCardProps {
  pattern: CurlPattern;
  title: string;
  message: string;
  emphasis?: string;
  overline?: string;
  children?: ReactNode;
}

/** A dark title card with strands of `pattern` along its top right edge. */
export function PatternCard({
  pattern,
  title,
  message,
  emphasis,
  overline,
  children,
}: PatternCardProps) {
  const isNarrow = useIsNarrow();
  const strands = isNarrow ? STRANDS.slice(0, -1) : STRANDS;
  return (
    <DarkCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          {overline !== undefined && (
            <Text variant="overline" color="onDarkAccent">
              {overline}
            </Text>
          )}
          <Title variant={isNarrow ? 'headline' : 'title'} color="onDark" emphasis={emphasis}>
            {title}
          </Title>
          <Text variant="small" color="onDarkSecondary">
            {message}
          </Text>
        </View>
        <Svg
          aria-hidden
          width={STRAND_WIDTH * strands.length}
          height={ART_HEIGHT}
          style={styles.art}
        >
          {strands.map((strand, index) => (
            <Strand
              {...strand}
              key={strand.stroke}
              shape={STRAND_SHAPES[pattern]}
              x={index * STRAND_WIDTH}
              y={-spacing.sm}
              width={STRAND_WIDTH}
              strokeWidth={2.4}
            />
          ))}
        </Svg>
      </View>
      {children}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xs },
  art: { marginTop: -spacing.gutter, marginRight: -spacing.sm },
});
