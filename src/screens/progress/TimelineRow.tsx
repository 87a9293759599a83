import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryCard } from '@/components/progress/EntryCard';
import { RatingMeter } from '@/components/progress/RatingMeter';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate, formatRelativeDate } from '@/copy/dates';
import { ratingLabels } from '@/copy/hairRatings';
import { progressCopy } from '@/copy/progress';
import type { CalendarDate } from '@/domain/calendarDate';
import { RATING_NAMES } from '@/domain/progress/ratings';
import type { TimelineItem } from '@/domain/progress/timeline';
import { spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

interface TimelineRowProps {
  item: TimelineItem;
  today: CalendarDate;
}

export const TimelineRow = memo(function TimelineRow({ item, today }: TimelineRowProps) {
  const { navigate } = useNavigation();
  if (item.type === 'month') {
    return (
      <View style={styles.row}>
        <SectionHeader
          title={formatDate(item.monthStart, today, 'month')}
          detail={progressCopy.formatEntryCount(item.entryCount)}
        />
      </View>
    );
  }

  const { entry } = item;
  return (
    <View style={styles.row}>
      <EntryCard
        entry={entry}
        dateText={formatRelativeDate(entry.date, today, 'shortWithoutYear')}
        onPress={() => navigate('ProgressEntry', { entryId: entry.id })}
      >
        <View style={styles.ratings}>
          {RATING_NAMES.map((name) => (
            <View key={name} style={styles.rating}>
              <Text variant="micro" color="secondary" maxFontSizeMultiplier={maxFontScales.title}>
                {ratingLabels[name]} {entry[name]}
              </Text>
              <RatingMeter name={name} value={entry[name]} />
            </View>
          ))}
        </View>
      </EntryCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
  ratings: { flexDirection: 'row', gap: spacing.md, padding: spacing.xs, paddingTop: 0 },
  rating: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
});
