import { StyleSheet, View } from 'react-native';

import { DarkBackground } from '@/components/art/DarkBackground';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { editorQueueCopy as copy } from '@/copy/editor';
import { formatNumber } from '@/copy/format';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

const TABS = ['product', 'correction', 'report'] as const;

export type QueueTab = (typeof TABS)[number];

interface QueueTabsProps {
  value: QueueTab;
  /** Undefined until the tab's list has loaded. */
  counts: Record<QueueTab, number | undefined>;
  onChange: (tab: QueueTab) => void;
}

export function QueueTabs({ value, counts, onChange }: QueueTabsProps) {
  return (
    <View role="radiogroup" aria-label={copy.tabsLabel} style={styles.row}>
      {TABS.map((tab) => {
        const count = counts[tab];
        const isSelected = tab === value;
        return (
          <View key={tab} style={styles.cell}>
            <Pressable
              role="radio"
              aria-label={joinLabels(
                copy.tabs[tab],
                count !== undefined && copy.describeCount(count),
              )}
              aria-checked={isSelected}
              haptic="selection"
              onPress={() => onChange(tab)}
              style={[styles.tile, isSelected && styles.selected]}
            >
              {isSelected && <DarkBackground />}
              <Text variant="headline" color={isSelected ? 'onDark' : 'primary'} numberOfLines={1}>
                {count === undefined ? '–' : formatNumber(count)}
              </Text>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onDarkAccent' : 'accent'}
                maxFontSizeMultiplier={maxFontScales.fixedLayout}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {copy.tabs[tab]}
              </Text>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
  tile: {
    padding: spacing.md,
    paddingTop: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.dark },
});
