import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { useAppContext } from '@/AppProvider';
import { DataExportRow } from '@/components/account/DataExportRow';
import { RequestNotice } from '@/components/account/RequestNotice';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionCard } from '@/components/ui/OptionCard';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { deleteAccountCopy as copy } from '@/copy/accountData';
import type { RootScreenProps } from '@/navigation/routes';
import { DELETION_CONFIRMATION } from '@/store/accountDeletion';
import { useAuth } from '@/store/auth';

const deleteAccountSchema = z.object({
  deleteReviews: z.boolean(),
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === DELETION_CONFIRMATION,
      copy.confirmationInvalid,
    ),
});

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { auth } = useAppContext();
  const { isDeletionPending } = useAuth();
  const form = useRequestForm({
    schema: deleteAccountSchema,
    defaultValues: { deleteReviews: false, confirmation: '' },
    sendRequest: auth.deleteAccount,
  });
  const { field: deleteReviews } = useController({ control: form.control, name: 'deleteReviews' });
  const errorMessage =
    form.requestError && isDeletionPending ? copy.unconfirmed : form.requestError;

  return (
    <Screen onBack={navigation.goBack} title={copy.title} subtitle={copy.subtitle}>
      <ListCard>
        <ListRow {...copy.records} leading={<IconCircle icon={TrashIcon} tone="red" />} />
        <ListRow {...copy.photos} leading={<IconCircle icon={ImagesIcon} tone="red" />} />
        <DataExportRow />
      </ListCard>
      <SectionHeader title={copy.reviewsTitle} />
      <OptionCard
        {...copy.keepReviews}
        selected={!deleteReviews.value}
        onPress={() => deleteReviews.onChange(false)}
      />
      <OptionCard
        {...copy.deleteReviews}
        selected={deleteReviews.value}
        onPress={() => deleteReviews.onChange(true)}
      />
      <FormTextField
        control={form.control}
        name="confirmation"
        label={copy.confirmationLabel}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RequestNotice errorMessage={errorMessage} offlineMessage={copy.offline} />
      <Button
        label={copy.submit}
        variant="destructive"
        haptic="warning"
        loading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Screen>
  );
}
