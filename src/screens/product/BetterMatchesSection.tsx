import type { Ref } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';

import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { productCopy as copy } from '@/copy/product';
import { useIsOnline } from '@/store/syncStatus';
import { spacing } from '@/theme/layout';

import type { BetterMatches } from './useBetterMatches';

interface BetterMatchesSectionProps {
  ref: Ref<HostInstance>;
  betterMatches: BetterMatches;
}

export function BetterMatchesSection({ ref, betterMatches }: BetterMatchesSectionProps) {
  const { products, error, refetch } = betterMatches;
  const isOnline = useIsOnline();

  if (error && isOnline) {
    return <RetryNotice title={copy.betterMatchesFailed} error={error} onRetry={refetch} />;
  }
  if (products.length === 0) return null;
  return (
    <View ref={ref} style={styles.section}>
      <SectionHeader title={copy.betterMatches} />
      {products.map((product) => (
        <ScoredProductCard key={product.id} product={product} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
