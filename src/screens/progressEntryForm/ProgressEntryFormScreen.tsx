import { useRef, useState } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { progressEntryCopy } from '@/copy/progressEntry';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import { listProductEntries } from '@/domain/progress/bestDays';
import { listMeasuredEntries } from '@/domain/progress/growth';
import { RATING_NAMES } from '@/domain/progress/ratings';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';

import { DateHeader } from './DateHeader';
import { ENTRY_LIMITS, type EntryFormInput } from './entryFormSchema';
import { LengthField } from './LengthField';
import { ProductsField } from './ProductsField';
import { RatingField } from './RatingField';
import { useEntryForm } from './useEntryForm';

export function ProgressEntryFormScreen({
  navigation,
  route,
}: RootScreenProps<'ProgressEntryForm'>) {
  const today = useToday();
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const { form, isEditing, maxDate, earlierEntries, saveEntry } = useEntryForm(route.params, today);
  const { control } = form;
  const { submitButtonProps, unsavedChangesSheet } = useFormSubmission(form, {
    saveValues: (values) => saveEntry(values).then(() => triggerHaptic('success')),
    savedMessage: isOnline ? copy.saved : copy.savedOffline,
    onInvalid: scrollToErrors,
    isImportingPhotos,
  });

  function scrollToErrors({ hairLength, note }: FieldErrors<EntryFormInput>) {
    // An invalid text field is focused, which scrolls to it. The other fields are at the top.
    if (!hairLength && !note) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onClose={navigation.goBack}
      headerLabel={isEditing ? progressEntryCopy.edit : copy.newLabel}
      footer={<Button label={copy.save} {...submitButtonProps} />}
    >
      <DateHeader control={control} today={today} maxDate={maxDate} />
      <Controller
        control={control}
        name="photoIds"
        render={({ field }) => (
          <PhotoField
            photoIds={field.value}
            maxCount={ENTRY_LIMITS.photoIds.maxItems}
            hint={copy.photoHint}
            onChange={field.onChange}
            onImportingChange={setIsImportingPhotos}
          />
        )}
      />
      <ListCard>
        {RATING_NAMES.map((name) => (
          <RatingField key={name} control={control} name={name} />
        ))}
      </ListCard>
      <Card>
        <LengthField
          control={control}
          previousLengthCm={listMeasuredEntries(earlierEntries).at(-1)?.lengthCm}
        />
        <Divider />
        <FormTextField
          multiline
          control={control}
          name="note"
          label={progressEntryCopy.note}
          placeholder={copy.notePlaceholder}
          characterLimit={ENTRY_LIMITS.note.maxLength}
        />
      </Card>
      <ProductsField
        control={control}
        previousProducts={listProductEntries(earlierEntries).at(-1)?.products}
      />
      {unsavedChangesSheet}
    </Screen>
  );
}
