import { useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ProfileStepFields } from '@/components/profile/ProfileStepFields';
import { useProfileForm } from '@/components/profile/useProfileForm';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { triggerHaptic } from '@/components/ui/haptics';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';
import { profileSetupCopy as copy } from '@/copy/profileSetup';
import { PROFILE_STEPS, type ProfileStep } from '@/domain/profile/steps';

export function ProfileSetupForm({ onLeave }: { onLeave: () => void }) {
  const form = useProfileForm(null);
  const { unsavedChangesSheet } = useUnsavedChangesGuard(form.isDirty);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [step, setStep] = useState<ProfileStep>(PROFILE_STEPS[0]);
  const stepIndex = PROFILE_STEPS.indexOf(step);
  const previousStep = PROFILE_STEPS[stepIndex - 1];
  const nextStep = PROFILE_STEPS[stepIndex + 1];

  function showStep(targetStep: ProfileStep) {
    setStep(targetStep);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function goBack() {
    if (previousStep) showStep(previousStep);
    else onLeave();
  }

  async function submitStep() {
    if (!nextStep) await form.submitProfile(() => triggerHaptic('success'));
    else if (await form.validateStep(step)) showStep(nextStep);
  }

  useHardwareBack(goBack);

  return (
    <Screen
      scrollRef={scrollRef}
      onBack={goBack}
      headerLabel={copy.formatStep(stepIndex + 1, PROFILE_STEPS.length)}
      actions={<Button label={copy.later} variant="link" onPress={onLeave} />}
      footer={
        <>
          <FieldError message={form.getStepError(step)} />
          <Button
            label={nextStep ? copy.next : copy.finish}
            loading={form.isSubmitting}
            onPress={submitStep}
          />
        </>
      }
    >
      <ProgressBar aria-label={copy.progress} fraction={(stepIndex + 1) / PROFILE_STEPS.length} />
      <ProfileStepFields step={step} control={form.control} />
      {unsavedChangesSheet}
    </Screen>
  );
}
