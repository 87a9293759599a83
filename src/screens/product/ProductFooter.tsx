import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { CompareButton } from '@/components/compare/CompareButton';
import { AddToRoutineButton } from '@/components/routine/AddToRoutineButton';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/theme/layout';

/** The screen width that holds both labels on one line, at the default text size. */
const MIN_LABELED_WIDTH = 360;

export function ProductFooter({ product }: { product: ProductSummary }) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_LABELED_WIDTH * fontScale;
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
