import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Routine } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { routineNameSchema } from '@/components/routine/fieldSchemas';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/copy/errors';
import { routinesCopy as copy } from '@/copy/routines';

const renameSchema = z.object({ name: routineNameSchema });

export function RenameSheet({ routine, onClose }: { routine: Routine; onClose: () => void }) {
  const { renameRoutine } = useStores().routines;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { name: routine.name },
  });
  const submitForm = handleSubmit(({ name }) =>
    renameRoutine(routine.id, name).then(onClose, (error: unknown) =>
      setError('name', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <Sheet visible title={copy.rename} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={copy.name.label}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={copy.saveName} onPress={submitForm} />
    </Sheet>
  );
}
