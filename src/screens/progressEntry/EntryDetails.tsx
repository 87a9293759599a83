import { useNavigation } from '@react-navigation/native';
import { SquareSplitHorizontalIcon } from 'phosphor-react-native/src/icons/SquareSplitHorizontal';

import type { ProgressEntry } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { ProductRow } from '@/components/product/ProductRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import { progressEntryCopy as copy } from '@/copy/progressEntry';
import type { CalendarDate } from '@/domain/calendarDate';
import { listEarlierEntries } from '@/domain/progress/entries';
import { listMeasuredEntries } from '@/domain/progress/growth';
import { chooseEntryComparison, getComparedPhotoIds } from '@/domain/progress/photoComparison';
import { useProgressEntries } from '@/store/progress';

import { EntryLength } from './EntryLength';
import { EntryPhotos } from './EntryPhotos';
import { EntryRatings } from './EntryRatings';

export function EntryDetails({ entry, today }: { entry: ProgressEntry; today: CalendarDate }) {
  const { date, photoIds, lengthCm, note, products } = entry;
  const { navigate } = useNavigation();
  const openProduct = useOpenProduct();
  const entries = useProgressEntries();
  const earlierEntries = listEarlierEntries(entries, entry);
  const comparison = chooseEntryComparison(entries, entry);

  return (
    <>
      <EntryPhotos photoIds={photoIds} title={formatDate(date, today, 'long')} />
      {comparison && (
        <Button
          compact
          variant="secondary"
          icon={SquareSplitHorizontalIcon}
          label={copy.compare}
          onPress={() => navigate('ProgressComparison', getComparedPhotoIds(comparison))}
        />
      )}
      <EntryRatings entry={entry} previousEntry={earlierEntries.at(-1)} today={today} />
      {lengthCm !== null && (
        <EntryLength
          lengthCm={lengthCm}
          previousEntry={listMeasuredEntries(earlierEntries).at(-1)}
          today={today}
        />
      )}
      {note !== '' && (
        <Card>
          <SectionHeader variant="overline" title={copy.note} />
          <Text selectable variant="quote">
            {note}
          </Text>
        </Card>
      )}
      {products.length > 0 && (
        <>
          <SectionHeader title={copy.products} />
          <ListCard>
            {products.map((product) => (
              <ProductRow
                key={product.id}
                product={product}
                onPress={() => openProduct(product.id)}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
