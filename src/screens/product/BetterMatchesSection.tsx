import { StyleSheet, View, type ViewProps } from 'react-native';

import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { productCopy as copy } from '@/copy/product';
import { useIsOnline } from '@/store/syncStatus';
import { spacing } from '@/theme/layout';

import type { BetterMatches } from './useBetterMatches';

interface BetterMatchesSectionProps extends Pick<ViewProps, 'onLayout'> {
  betterMatches: BetterMatches;
}

export function BetterMatchesSection({ betterMatches, onLayout }: BetterMatchesSectionProps) {
  const { products, error, refetch } = betterMatches;
  const isOnline = useIsOnline();

  if (error && isOnline) {
    return (
      <Notice
        variant="warning"
        title={copy.betterMatchesFailed}
        message={getErrorMessage(error)}
        action={{ label: commonCopy.retry, onPress: () => void refetch() }}
      />
    );
  }
  if (products.length === 0) return null;
  return (
    <View onLayout={onLayout} style={styles.section}>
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
