import { ProfileStepFields } from '@/components/profile/ProfileStepFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/useToast';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { hairProfileCopy as copy } from '@/copy/profileSummary';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/profile';

export function HairProfileEditScreen({ navigation, route }: RootScreenProps<'HairProfileEdit'>) {
  const { step } = route.params;
  const form = useProfileForm(useProfile().profile);
  const { unsavedChangesSheet, allowLeaving } = useUnsavedChangesGuard(form.isDirty);
  const showToast = useToast();

  function finishEditing() {
    showToast({ variant: 'success', message: copy.saved });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      onClose={navigation.goBack}
      headerLabel={copy.editLabel}
      footer={
        <>
          <FieldError message={form.getStepError(step)} />
          <Button
            label={copy.save}
            loading={form.isSubmitting}
            onPress={() => form.submitProfile(finishEditing)}
          />
        </>
      }
    >
      <ProfileStepFields step={step} control={form.control} />
      {unsavedChangesSheet}
    </Screen>
  );
}
