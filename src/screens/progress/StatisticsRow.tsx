import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { StatTile } from '@/components/ui/StatTile';
import { formatNumber } from '@/copy/format';
import { formatLengthDelta } from '@/copy/length';
import { progressCopy } from '@/copy/progress';
import { calculateGrowth, listMeasuredEntries } from '@/domain/progress/growth';
import { convertLength } from '@/domain/progress/length';
import { listEntryPhotos } from '@/domain/progress/photoComparison';
import { useSettings } from '@/store/settings';
import { spacing } from '@/theme/layout';

const copy = progressCopy.stats;

/** Shows the latest length when the rate is unknown, and the photo count when the growth is. */
export function StatisticsRow({ entries }: { entries: readonly ProgressEntry[] }) {
  const { lengthUnit } = useSettings();
  const growth = calculateGrowth(entries);
  const monthlyCm = growth?.monthlyCm ?? null;
  const latestMeasurement = listMeasuredEntries(entries).at(-1);
  const photoCount = listEntryPhotos(entries).length;

  return (
    <View style={styles.row}>
      {growth && (
        <StatTile
          value={formatLengthDelta(growth.totalCm, lengthUnit)}
          label={copy.formatGrowthLabel(lengthUnit, growth.totalCm)}
        />
      )}
      {monthlyCm !== null && (
        <StatTile
          value={formatNumber(convertLength(monthlyCm, lengthUnit))}
          label={copy.formatRateLabel(lengthUnit)}
        />
      )}
      {monthlyCm === null && latestMeasurement && (
        <StatTile
          value={formatNumber(convertLength(latestMeasurement.lengthCm, lengthUnit))}
          label={copy.formatLengthLabel(lengthUnit)}
        />
      )}
      {!growth && (
        <StatTile value={formatNumber(photoCount)} label={copy.formatPhotoLabel(photoCount)} />
      )}
      <StatTile
        value={formatNumber(entries.length)}
        label={copy.formatEntryLabel(entries.length)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
