import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { Card } from '@/components/ui/Card';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { progressCopy } from '@/copy/progress';
import {
  analyzeBestDays,
  listProductEntries,
  MIN_PRODUCT_ENTRY_COUNT,
  type ProductUsage,
} from '@/domain/progress/bestDays';
import { spacing } from '@/theme/layout';

const copy = progressCopy.bestDays;

export function BestDaysSection({ entries }: { entries: readonly ProgressEntry[] }) {
  const bestDays = useMemo(() => analyzeBestDays(entries), [entries]);
  if (!bestDays) return <LockedCard entryCount={listProductEntries(entries).length} />;

  const { bestEntryCount, usages } = bestDays;
  return (
    <FeatureCard overline={copy.title} title={copy.headline} emphasis={copy.emphasis}>
      {usages.map((usage) => (
        <UsageRow key={usage.product.id} usage={usage} bestEntryCount={bestEntryCount} />
      ))}
      <Text variant="caption" color="onDarkSecondary">
        {copy.describeBasis(bestEntryCount)}
      </Text>
    </FeatureCard>
  );
}

function UsageRow({ usage, bestEntryCount }: { usage: ProductUsage; bestEntryCount: number }) {
  const { product, bestCount } = usage;
  const openProduct = useOpenProduct();
  const usageText = copy.formatUsage(bestCount, bestEntryCount);
  return (
    <Pressable
      aria-label={joinLabels(product.name, product.brand, usageText)}
      onPress={() => openProduct(product.id)}
      style={styles.row}
    >
      <ProductImage product={product} size={52} />
      <View style={styles.fill}>
        <Text variant="smallStrong" color="onDark" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="caption" color="onDarkSecondary" numberOfLines={1}>
          {product.brand}
        </Text>
      </View>
      <Text variant="section" color="onDarkAccent">
        {usageText}
      </Text>
    </Pressable>
  );
}

function LockedCard({ entryCount }: { entryCount: number }) {
  const countText = copy.formatLockedCount(entryCount);
  return (
    <Card style={styles.lockedCard}>
      <ListRow icon={SparkleIcon} title={copy.title} subtitle={copy.lockedMessage} />
      <View style={styles.row}>
        <ProgressBar
          aria-label={countText}
          fraction={entryCount / MIN_PRODUCT_ENTRY_COUNT}
          style={styles.fill}
        />
        <Text aria-hidden variant="captionStrong" color="secondary">
          {countText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  lockedCard: { gap: 0, paddingTop: spacing.xs },
});
