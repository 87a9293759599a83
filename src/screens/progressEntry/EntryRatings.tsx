import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { getChangeBadge } from '@/components/progress/getChangeBadge';
import { RatingMeter } from '@/components/progress/RatingMeter';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { joinLabels } from '@/components/ui/joinLabels';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import {
  describeRating,
  formatRatingDelta,
  ratingLabels,
  ratingValueLabels,
} from '@/copy/hairRatings';
import { progressEntryCopy as copy } from '@/copy/progressEntry';
import type { CalendarDate } from '@/domain/calendarDate';
import { RATING_NAMES, type RatingChange } from '@/domain/progress/ratings';
import { spacing } from '@/theme/layout';

interface EntryRatingsProps {
  entry: ProgressEntry;
  previousEntry: ProgressEntry | undefined;
  today: CalendarDate;
}

export function EntryRatings({ entry, previousEntry, today }: EntryRatingsProps) {
  return (
    <Card>
      <SectionHeader
        variant="overline"
        title={copy.ratingsTitle}
        detail={previousEntry && copy.describeBaseline(formatDate(previousEntry.date, today))}
      />
      {RATING_NAMES.map((name) => (
        <RatingRow
          key={name}
          name={name}
          value={entry[name]}
          delta={previousEntry ? entry[name] - previousEntry[name] : 0}
        />
      ))}
    </Card>
  );
}

function RatingRow({ name, value, delta }: RatingChange & { value: number }) {
  const valueLabel = ratingValueLabels[name][value];
  const deltaLabel = delta === 0 ? null : formatRatingDelta(delta);
  return (
    <View
      accessible
      aria-label={joinLabels(describeRating(name, value), valueLabel, deltaLabel)}
      style={styles.rating}
    >
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text variant="heading">{ratingLabels[name]}</Text>
          <Text variant="caption" color="secondary">
            {valueLabel}
          </Text>
        </View>
        {deltaLabel !== null && <Badge {...getChangeBadge({ name, delta })} label={deltaLabel} />}
        <Text variant="headline" align="right" style={styles.value}>
          {value}
        </Text>
      </View>
      <RatingMeter name={name} value={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { gap: 6, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
  value: { minWidth: spacing.lg },
});
