import { useRef, useState } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { triggerHaptic } from '@/components/ui/haptics';
import { ListCard } from '@/components/ui/ListCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/useToast';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { getErrorMessage } from '@/copy/errors';
import { progressEntryCopy } from '@/copy/progressEntry';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import { listProductEntries } from '@/domain/progress/bestDays';
import { listMeasuredEntries } from '@/domain/progress/growth';
import { RATING_NAMES } from '@/domain/progress/ratings';
import type { RootScreenProps } from '@/navigation/routes';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';

import { DateHeader } from './DateHeader';
import { ENTRY_LIMITS, type EntryFormInput, type EntryFormOutput } from './entryFormSchema';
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
  const showToast = useToast();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const { form, isEditing, maxDate, earlierEntries, saveEntry } = useEntryForm(route.params, today);
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { unsavedChangesSheet, allowLeaving } = useUnsavedChangesGuard(
    isDirty || isImportingPhotos,
  );

  async function saveAndClose(values: EntryFormOutput) {
    try {
      await saveEntry(values);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    triggerHaptic('success');
    showToast({ variant: 'success', message: isOnline ? copy.saved : copy.savedOffline });
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function revealErrors({ hairLength, note }: FieldErrors<EntryFormInput>) {
    // An invalid text field is focused, which scrolls to it. The other fields are at the top.
    if (!hairLength && !note) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onClose={navigation.goBack}
      headerLabel={isEditing ? progressEntryCopy.edit : copy.newLabel}
      footer={
        <>
          {errors.root?.message !== undefined && (
            <Notice variant="error" message={errors.root.message} />
          )}
          <Button
            label={copy.save}
            loading={isSubmitting}
            disabled={isImportingPhotos}
            onPress={() => void form.handleSubmit(saveAndClose, revealErrors)()}
          />
        </>
      }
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
