import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { barcodeSchema } from '@/components/labels/fieldSchemas';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { manualEntryCopy as copy } from '@/copy/scan';
import { motion } from '@/theme/motion';

const formSchema = z.object({ barcode: barcodeSchema });

interface ManualEntrySheetProps {
  visible: boolean;
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

/** The form outlives the sheet, so closing it by accident keeps the typed digits. */
export function ManualEntrySheet({ visible, onSubmit, onClose }: ManualEntrySheetProps) {
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { barcode: '' },
  });

  // The field takes focus once the sheet has slid into view.
  useEffect(() => {
    if (!visible) return;
    const timer = setTimeout(() => setFocus('barcode'), motion.transitionDurationMs);
    return () => clearTimeout(timer);
  }, [visible, setFocus]);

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
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={copy.submit} onPress={submitForm} />
    </Sheet>
  );
}
