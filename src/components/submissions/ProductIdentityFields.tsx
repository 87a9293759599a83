import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { useController, useFormContext } from 'react-hook-form';

import { productCategoryValues, type BarcodeAvailability } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { categoryLabels } from '@/copy/catalog';
import { productFieldsCopy as copy, submissionsCopy } from '@/copy/submissions';

import { ChipField } from './ChipField';
import type { ProductIdentityValues } from './productIdentitySchema';

/** The fields of `productIdentitySchema`, inside a FormProvider. */
export function ProductIdentityFields({ conflict }: { conflict: BarcodeAvailability | null }) {
  const { control, setFocus } = useFormContext<ProductIdentityValues>();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <Card>
      <FormTextField
        control={control}
        name="barcode"
        label={copy.barcode}
        placeholder={copy.barcodeHint}
        inputMode="numeric"
      />
      {conflict && <DuplicateNotice product={conflict.product} />}
      <FormTextField
        control={control}
        name="name"
        label={copy.name}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('brand')}
      />
      <FormTextField
        control={control}
        name="brand"
        label={copy.brand}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ChipField role="radiogroup" label={copy.category} error={fieldState.error?.message}>
        {productCategoryValues.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={categoryLabels[category]}
            selected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipField>
    </Card>
  );
}

function DuplicateNotice({ product }: Pick<BarcodeAvailability, 'product'>) {
  const openProduct = useOpenProduct();
  const isPublished = product?.status === 'published';
  const title = isPublished ? copy.duplicates.published : copy.duplicates.pending;
  useAnnouncement(title);

  if (!product) {
    return <Notice icon={HourglassMediumIcon} title={title} message={copy.duplicates.hidden} />;
  }
  return (
    <Notice
      variant={isPublished ? 'success' : 'info'}
      title={title}
      message={copy.describeProduct(product.name, product.brand)}
      action={{ label: submissionsCopy.openExisting, onPress: () => openProduct(product.id) }}
    />
  );
}
