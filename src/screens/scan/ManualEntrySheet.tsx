import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { barcodeSchema } from '@/components/labels/fieldSchemas';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { manualEntryCopy as copy } from '@/copy/scan';

const formSchema = z.object({ barcode: barcodeSchema });

interface ManualEntrySheetProps {
  visible: boolean;
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it by accident keeps the typed digits. */
export function ManualEntrySheet({ visible, onSubmit, onClose }: ManualEntrySheetProps) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { barcode: '' },
  });

  const submitForm = handleSubmit(({ barcode }) => {
    onSubmit(barcode);
    reset();
  });

  return (
    <Sheet visible={visible} title={copy.title} onClose={onClose}>
      <FormTextField
        control={control}
        name="barcode"
        label={copy.label}
        placeholder={copy.placeholder}
        hint={copy.hint}
        inputMode="numeric"
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={copy.submit} onPress={submitForm} />
    </Sheet>
  );
}
