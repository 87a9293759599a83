import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ProductIdentityFields } from '@/components/submissions/ProductIdentityFields';
import { TagField } from '@/components/submissions/TagField';
import { useBarcodeConflict } from '@/components/submissions/useBarcodeConflict';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { catalogCopy } from '@/copy/catalog';
import { editorSubmissionCopy, submissionEditCopy as copy } from '@/copy/editor';

import type { EditFormValues } from './editForm';

const PRICE_TIER_OPTIONS = [
  { value: null, label: editorSubmissionCopy.notSet },
  ...copy.priceTiers.map((name, index) => ({
    value: index + 1,
    label: catalogCopy.formatPriceTier(index + 1),
    'aria-label': name,
  })),
];

export function ProductDetailsFields({ productId }: { productId: string }) {
  const { control } = useFormContext<EditFormValues>();
  const conflict = useBarcodeConflict(useWatch({ control, name: 'barcode' }), productId);
  const { value, onChange } = useController({ control, name: 'priceTier' }).field;

  return (
    <>
      <ProductIdentityFields conflict={conflict} />
      <SectionHeader title={copy.packTitle} />
      <Card>
        <View style={styles.field}>
          <Text variant="smallStrong">{editorSubmissionCopy.priceTier}</Text>
          <SegmentedControl
            aria-label={editorSubmissionCopy.priceTier}
            options={PRICE_TIER_OPTIONS}
            value={value}
            onChange={onChange}
          />
        </View>
        <TagField control={control} name="claims" {...copy.claims} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
