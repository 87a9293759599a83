import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ComponentRef } from 'react';
import { Controller, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { INPUT_LIMITS } from '@/api/limits';
import type { ProductReference } from '@/api/schema';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { PhotoField } from '@/components/photos/PhotoField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { reviewFormCopy as copy } from '@/copy/reviewForm';
import { formatHairType } from '@/copy/reviews';
import { useAuth } from '@/store/auth';
import { useIsOnline } from '@/store/syncStatus';

import { DeleteReviewButton } from './DeleteReviewButton';
import { RatingCard } from './RatingCard';
import { useReviewForm, type ReviewFormValues } from './useReviewForm';

const LIMITS = INPUT_LIMITS.ReviewInput;

export function ReviewForm({ product }: { product: ProductReference }) {
  const navigation = useNavigation();
  const { user } = useAuth();
  const isOnline = useIsOnline();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [isImportingPhotos, setIsImportingPhotos] = useState(false);
  const { form, editedReview, hairType, saveReview } = useReviewForm(product);
  const { control } = form;
  const { submitButtonProps, unsavedChangesSheet, closeForm } = useFormSubmission(form, {
    saveValues: saveReview,
    savedMessage: isOnline ? copy.saved : copy.queued,
    onInvalid: scrollToErrors,
    isImportingPhotos,
  });
  const modeCopy = editedReview ? copy.edit : copy.create;

  function scrollToErrors(errors: FieldErrors<ReviewFormValues>) {
    if (errors.stars || errors.wouldRebuy) scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      onClose={navigation.goBack}
      headerLabel={modeCopy.label}
      title={copy.title}
      emphasis={copy.emphasis}
      scrollRef={scrollRef}
      footer={<Button label={modeCopy.submit} {...submitButtonProps} />}
    >
      <RatingCard product={product} control={control} />
      <FormTextField
        control={control}
        name="text"
        label={copy.text}
        placeholder={copy.textPlaceholder}
        multiline
        characterLimit={LIMITS.text.maxLength}
      />
      <Controller
        control={control}
        name="photoIds"
        render={({ field }) => (
          <PhotoField
            photoIds={field.value}
            onChange={field.onChange}
            maxCount={LIMITS.photoIds.maxItems}
            hint={copy.photoHint}
            onImportingChange={setIsImportingPhotos}
          />
        )}
      />
      {hairType && (
        <Controller
          control={control}
          name="showHairType"
          render={({ field }) => (
            <ListCard>
              <SwitchRow
                title={copy.showHairType}
                subtitle={formatHairType(hairType)}
                value={field.value}
                onChange={field.onChange}
              />
            </ListCard>
          )}
        />
      )}
      {user && (
        <Text variant="caption" color="secondary" align="center">
          {copy.describeVisibility(user.displayName)}
        </Text>
      )}
      {editedReview && <DeleteReviewButton reviewId={editedReview.id} onDeleted={closeForm} />}
      {unsavedChangesSheet}
    </Screen>
  );
}
