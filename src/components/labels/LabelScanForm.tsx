import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { useStores } from '@/AppProvider';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { photoOutcomeCopy } from '@/copy/labels';
import { labelFormCopy as copy } from '@/copy/labelScan';
import type { ScanTarget } from '@/domain/scanTarget';
import { useLabelScan } from '@/store/labelScans';

import { labelTextSchema } from './fieldSchemas';
import { LabelPhoto } from './LabelPhoto';
import { LabelTextField } from './LabelTextField';

const formSchema = z.object({
  text: labelTextSchema,
  productName: createTextSchema(INPUT_LIMITS.LabelAnalysisRequest.productName),
  isComplete: z.boolean(),
});

interface LabelScanFormProps {
  target: ScanTarget;
  /** Is offered for a partly read photo. */
  retakeAction?: Action;
  /** Omitted where the scan's new status replaces the form. */
  onSaved?: (scanId: string) => void;
}

/** A whole screen on which the member enters a list, or corrects that of `target.scanId`. */
export function LabelScanForm({ target, retakeAction, onSaved }: LabelScanFormProps) {
  const { goBack } = useNavigation();
  const { labelScans } = useStores();
  const scan = useLabelScan(target.scanId);
  const draft = scan && 'text' in scan ? scan : undefined;
  const photoId = scan?.status === 'unreadable' ? undefined : scan?.photoId;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      text: draft?.text ?? '',
      productName: target.productName ?? '',
      isComplete: !draft?.isPartial,
    },
  });
  const { control } = form;
  const { defaultValues } = form.formState;
  const { unsavedChangesSheet, submitButtonProps } = useFormSubmission(form, {
    saveValues: ({ text, productName, isComplete }) =>
      labelScans.addText({ ...target, productName }, { text, photoId, isPartial: !isComplete }),
    onSaved: (scanId) => onSaved?.(scanId),
  });
  // A queued photo can be read while the member types, so the layout follows the initial values.
  const isPartialRead = !defaultValues?.isComplete;

  return (
    <Screen
      {...(defaultValues?.text ? copy.review : copy.entry)}
      onBack={goBack}
      headerLabel={copy.headerLabel}
      titleAccessory={photoId !== undefined && <LabelPhoto photoId={photoId} />}
      footer={<Button label={copy.submit} {...submitButtonProps} />}
    >
      {isPartialRead && (
        <Notice variant="warning" {...photoOutcomeCopy.partial} action={retakeAction} />
      )}
      <LabelTextField control={control} name="text" />
      {isPartialRead && (
        <ListCard>
          <Controller
            control={control}
            name="isComplete"
            render={({ field }) => (
              <SwitchRow
                title={copy.completeTitle}
                subtitle={copy.completeHint}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </ListCard>
      )}
      <FormTextField
        control={control}
        name="productName"
        label={copy.productName}
        hint={copy.productNameHint}
        autoCapitalize="words"
      />
      {unsavedChangesSheet}
    </Screen>
  );
}
