import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import { formatLength, formatLengthDelta } from '@/copy/length';
import { progressEntryCopy as copy } from '@/copy/progressEntry';
import type { CalendarDate } from '@/domain/calendarDate';
import type { MeasuredEntry } from '@/domain/progress/growth';
import { useSettings } from '@/store/settings';

interface EntryLengthProps {
  lengthCm: number;
  previousEntry: MeasuredEntry | undefined;
  today: CalendarDate;
}

export function EntryLength({ lengthCm, previousEntry, today }: EntryLengthProps) {
  const { lengthUnit } = useSettings();
  const subtitle = previousEntry
    ? copy.describeLengthChange(
        `${formatLengthDelta(lengthCm - previousEntry.lengthCm, lengthUnit)} ${lengthUnit}`,
        formatDate(previousEntry.date, today),
      )
    : copy.firstLength;

  return (
    <ListCard>
      <ListRow
        title={copy.length}
        subtitle={subtitle}
        trailing={<Text variant="headline">{formatLength(lengthCm, lengthUnit)}</Text>}
      />
    </ListCard>
  );
}
