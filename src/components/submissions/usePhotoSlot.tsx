import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { usePhotoPicker } from '@/components/photos/usePhotoPicker';
import { photoSlotCopy as copy } from '@/copy/submissions';

import { PhotoSlot, type PhotoSubject } from './PhotoSlot';

/** Binds one photo to a form. Render `slot` in a row, and `picker` at full width below the row. */
export function usePhotoSlot<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: FieldPathByValue<Values, string | null>,
  subject: PhotoSubject,
) {
  const { value, onChange } = useController({ control, name }).field;
  const photoId: string | null = value;
  const { openPicker, isImporting, pickerNotice, pickerSheet } = usePhotoPicker({
    maxCount: 1,
    title: copy.describeAdd(copy[subject].name),
    onPick: ([pickedId]) => onChange(pickedId),
  });

  return {
    photoId: photoId ?? undefined,
    isImporting,
    slot: (
      <PhotoSlot
        subject={subject}
        photoId={photoId}
        isImporting={isImporting}
        onAdd={openPicker}
        onRemove={() => onChange(null)}
      />
    ),
    picker: (
      <>
        {pickerNotice}
        {pickerSheet}
      </>
    ),
  };
}
