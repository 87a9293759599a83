import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { Product } from '@/api/schema';
import { useAppContext, useStores } from '@/AppProvider';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { labelTextSchema } from '@/components/labels/fieldSchemas';
import { LabelTextField } from '@/components/labels/LabelTextField';
import { SubmissionFormNotices } from '@/components/submissions/SubmissionFormNotices';
import { SubmittedProductRow } from '@/components/submissions/SubmittedProductRow';
import { usePhotoSlot } from '@/components/submissions/usePhotoSlot';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { labelCorrectionCopy as copy, submissionsCopy } from '@/copy/submissions';
import { formatLabelText } from '@/domain/labelChanges';
import { useIsAtPendingLimit, useUnpublishedSubmission } from '@/store/submissions';
import { spacing } from '@/theme/layout';

function createFormSchema(currentText: string) {
  return z.object({
    labelText: labelTextSchema.refine((text) => text !== currentText, copy.unchanged),
    panelPhotoId: z.string().nullable(),
  });
}

type FormValues = z.infer<ReturnType<typeof createFormSchema>>;

interface CorrectionFormProps {
  product: Product;
  scannedValues: Partial<FormValues>;
  onClose: () => void;
}

/** Starts a correction, or revises the member's unpublished one for the same product. */
export function CorrectionForm({ product, scannedValues, onClose }: CorrectionFormProps) {
  const { generateId } = useAppContext().services;
  const { saveSubmission } = useStores().submissions;
  const entry = useUnpublishedSubmission(product.id);
  const [newId] = useState(generateId);
  const id = entry?.record.id ?? newId;
  const isAtLimit = useIsAtPendingLimit(id);
  const currentText = formatLabelText(product.label);
  const form = useForm({
    resolver: zodResolver(createFormSchema(currentText)),
    defaultValues: {
      labelText: scannedValues.labelText ?? entry?.record.labelText ?? '',
      panelPhotoId: scannedValues.panelPhotoId ?? entry?.record.panelPhotoId ?? null,
    },
  });
  const { control, setValue } = form;
  const panelPhoto = usePhotoSlot(control, 'panelPhotoId', 'panel');
  const isTextEmpty = useWatch({ control, name: 'labelText', compute: (text) => text === '' });

  const { submitButtonProps, unsavedChangesSheet } = useFormSubmission(form, {
    saveValues: (values) =>
      saveSubmission({ id, kind: 'correction', product, frontPhotoId: null, ...values }),
    savedMessage: copy.saved,
    isImportingPhotos: panelPhoto.isImporting,
  });

  return (
    <Screen
      {...copy.heading}
      headerLabel={copy.headerLabel}
      onClose={onClose}
      footer={
        <Button
          label={isAtLimit ? submissionsCopy.saveForLater : copy.submit}
          {...submitButtonProps}
        />
      }
    >
      <SubmissionFormNotices entry={entry} isAtLimit={isAtLimit} />
      <Card>
        <SubmittedProductRow
          product={product}
          caption={copy.describeCurrentList(product.label.ingredients.length)}
        >
          {isTextEmpty && currentText !== '' && (
            <Button
              variant="link"
              label={copy.copyCurrentList}
              onPress={() => setValue('labelText', currentText)}
              style={styles.copyButton}
            />
          )}
        </SubmittedProductRow>
      </Card>
      <View style={styles.photoRow}>{panelPhoto.slot}</View>
      {panelPhoto.picker}
      <LabelTextField control={control} name="labelText" photoId={panelPhoto.photoId} />
      {unsavedChangesSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs, so that the card keeps its height when the button goes.
  copyButton: { marginVertical: -spacing.md },
  photoRow: { flexDirection: 'row' },
});
