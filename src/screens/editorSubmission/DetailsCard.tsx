import { StyleSheet, View } from 'react-native';

import type { EditorProduct } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatBarcode } from '@/copy/barcode';
import { catalogCopy } from '@/copy/catalog';
import { editorSubmissionCopy as copy } from '@/copy/editor';
import { productFieldsCopy } from '@/copy/submissions';
import { spacing } from '@/theme/layout';

export function DetailsCard({ product }: { product: EditorProduct }) {
  const { barcode, priceTier, claims } = product;
  const details = [
    { label: productFieldsCopy.barcode, value: barcode && formatBarcode(barcode) },
    { label: copy.priceTier, value: priceTier && catalogCopy.formatPriceTier(priceTier) },
    { label: copy.claims, value: claims.length },
  ];

  return (
    <Card style={styles.card}>
      {details.map(({ label, value }) => (
        <View key={label} accessible>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="smallStrong" color={value ? 'primary' : 'secondary'}>
            {value || copy.notSet}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
