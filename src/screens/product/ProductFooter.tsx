import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { CompareButton } from '@/components/compare/CompareButton';
import { AddToRoutineButton } from '@/components/routine/AddToRoutineButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { spacing } from '@/theme/layout';

export function ProductFooter({ product }: { product: ProductSummary }) {
  const isNarrow = useIsNarrow();
  return (
    <ScreenFooter>
      <View style={styles.row}>
        <View style={!isNarrow && styles.secondary}>
          <CompareButton product={product} iconOnly={isNarrow} />
        </View>
        <View style={styles.primary}>
          <AddToRoutineButton product={product} />
        </View>
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  secondary: { flex: 4 },
  primary: { flex: 5 },
});
