import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAppContext, useStores } from '@/AppProvider';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { LabelTextField } from '@/components/labels/LabelTextField';
import { ProductIdentityFields } from '@/components/submissions/ProductIdentityFields';
import { SubmissionFormNotices } from '@/components/submissions/SubmissionFormNotices';
import { useBarcodeConflict } from '@/components/submissions/useBarcodeConflict';
import { useChipErrorToast } from '@/components/submissions/useChipErrorToast';
import { usePhotoSlot } from '@/components/submissions/usePhotoSlot';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { productFieldsCopy, submissionsCopy, submitProductCopy as copy } from '@/copy/submissions';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsAtPendingLimit, useUnpublishedSubmission } from '@/store/submissions';
import { spacing } from '@/theme/layout';

import {
  getDefaultValues,
  submissionFormSchema,
  type SubmissionFormValues,
} from './submissionForm';

export function SubmitProductScreen({ navigation, route }: RootScreenProps<'SubmitProduct'>) {
  const { generateId } = useAppContext().services;
  const { saveSubmission } = useStores().submissions;
  const reportMissingCategory = useChipErrorToast('category', productFieldsCopy.categoryRequired);
  // A submission and its product share one id.
  const [id] = useState(() => route.params?.submissionId ?? generateId());
  const entry = useUnpublishedSubmission(id);
  const isAtLimit = useIsAtPendingLimit(id);
  const form = useForm<SubmissionFormValues>({
    resolver: zodResolver(submissionFormSchema),
    defaultValues: getDefaultValues(entry?.record, route.params),
  });
  const { control, setError } = form;
  const conflict = useBarcodeConflict(useWatch({ control, name: 'barcode' }), id);
  const frontPhoto = usePhotoSlot(control, 'frontPhotoId', 'front');
  const panelPhoto = usePhotoSlot(control, 'panelPhotoId', 'panel');

  const { submitButtonProps, unsavedChangesSheet } = useFormSubmission(form, {
    saveValues({ barcode, name, brand, category, ...content }) {
      const product = { id, barcode, name, brand, category, imageUrl: null };
      return saveSubmission({ id, kind: 'product', product, ...content });
    },
    onSaved: () => navigation.popTo('MySubmissions'),
    onInvalid: reportMissingCategory,
    isImportingPhotos: frontPhoto.isImporting || panelPhoto.isImporting,
  });

  function reportConflict() {
    setError('barcode', { message: productFieldsCopy.barcodeTaken }, { shouldFocus: true });
  }

  return (
    <Screen
      {...(route.params?.submissionId ? copy.revise : copy.create)}
      headerLabel={copy.headerLabel}
      onClose={navigation.goBack}
      footer={
        <Button
          label={isAtLimit ? submissionsCopy.saveForLater : copy.submit}
          {...submitButtonProps}
          onPress={conflict ? reportConflict : submitButtonProps.onPress}
        />
      }
    >
      <SubmissionFormNotices entry={entry} isAtLimit={isAtLimit} />
      <View style={styles.photos}>
        {frontPhoto.slot}
        {panelPhoto.slot}
      </View>
      {frontPhoto.picker}
      {panelPhoto.picker}
      <Text variant="caption" color="secondary">
        {copy.photoHint}
      </Text>
      <FormProvider {...form}>
        <ProductIdentityFields conflict={conflict} />
      </FormProvider>
      <SectionHeader title={copy.ingredientsTitle} />
      <LabelTextField control={control} name="labelText" photoId={panelPhoto.photoId} />
      {unsavedChangesSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: spacing.sm },
});
