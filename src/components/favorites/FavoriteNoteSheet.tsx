import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import type { Favorite } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { UnsavedChangesSheet } from '@/components/ui/UnsavedChangesSheet';
import { getErrorMessage } from '@/copy/errors';
import { favoriteNoteCopy as copy } from '@/copy/favorites';

const NOTE_LIMITS = INPUT_LIMITS.FavoriteInput.note;
const noteSchema = z.object({ note: createTextSchema(NOTE_LIMITS) });

interface FavoriteNoteSheetProps {
  favorite: Favorite;
  onClose: () => void;
}

/** Edits the private note of `favorite`. It is open while it is mounted. */
export function FavoriteNoteSheet({ favorite, onClose }: FavoriteNoteSheetProps) {
  const { favorites } = useStores();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: favorite.note },
  });

  const saveNote = handleSubmit(async ({ note }) => {
    try {
      await favorites.saveFavorite({ ...favorite, note });
      onClose();
    } catch (error) {
      setError('note', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <Sheet
        visible={!isConfirmingClose}
        overline={favorite.product.brand}
        title={favorite.product.name}
        onClose={formState.isDirty ? () => setIsConfirmingClose(true) : onClose}
      >
        <FormTextField
          control={control}
          name="note"
          label={copy.title}
          placeholder={copy.placeholder}
          hint={copy.hint}
          characterLimit={NOTE_LIMITS.maxLength}
          multiline
        />
        <Button label={copy.save} loading={formState.isSubmitting} onPress={saveNote} />
      </Sheet>
      <UnsavedChangesSheet
        visible={isConfirmingClose}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirmingClose(false)}
      />
    </>
  );
}
