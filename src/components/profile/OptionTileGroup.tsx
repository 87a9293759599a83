import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/components/ui/joinLabels';
import { OptionCard } from '@/components/ui/OptionCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { artColors } from '@/theme/artColors';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** The window width below which a tile would break its words. */
const MIN_TILE_LAYOUT_WIDTH = 320;

interface OptionTileGroupProps<TValue extends string> {
  title: string;
  detail?: string;
  values: readonly TValue[];
  /** Without labels, each value is its own label. */
  labels?: Record<TValue, string>;
  hints: Record<TValue, string>;
  renderArt: (value: TValue, color: string) => ReactNode;
  selectedValue: TValue | undefined;
  onChange: (value: TValue) => void;
}

/** A titled row of illustrated radio options, which stacks at large text sizes. */
export function OptionTileGroup<TValue extends string>({
  title,
  detail,
  values,
  labels,
  hints,
  renderArt,
  selectedValue,
  onChange,
}: OptionTileGroupProps<TValue>) {
  const isStacked = useIsNarrow(MIN_TILE_LAYOUT_WIDTH);

  return (
    <View style={styles.group}>
      <SectionHeader variant="overline" title={title} detail={detail} />
      <View role="radiogroup" aria-label={title} style={[styles.group, !isStacked && styles.row]}>
        {values.map((value) => {
          const label = labels?.[value] ?? value;
          const isSelected = value === selectedValue;
          return (
            <OptionCard
              key={value}
              layout={isStacked ? 'row' : 'tile'}
              title={label}
              hint={hints[value]}
              aria-label={joinLabels(title, label, hints[value])}
              art={renderArt(value, isSelected ? colors.accentFill : artColors.strand)}
              selected={isSelected}
              onPress={() => onChange(value)}
              style={!isStacked && styles.tile}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  tile: { paddingHorizontal: spacing.xs },
});
