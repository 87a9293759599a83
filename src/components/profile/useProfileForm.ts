import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { hairProfileSchema } from '@/api/recordSchemas';
import * as api from '@/api/schema';
import { useStores } from '@/AppProvider';
import { getErrorMessage } from '@/copy/errors';
import { customAvoidCopy, profileErrors } from '@/copy/profileSetup';
import { addAvoidTerms } from '@/domain/profile/avoidTerms';
import type { ProfileStep } from '@/domain/profile/steps';

const profileFormSchema = hairProfileSchema
  .extend({
    curlPattern: z.enum(api.curlPatternValues, profileErrors.curlPattern),
    porosity: z.enum(api.porosityValues, profileErrors.porosity),
    density: z.enum(api.densityValues, profileErrors.density),
    thickness: z.enum(api.thicknessValues, profileErrors.thickness),
    scalp: z.enum(api.scalpValues, profileErrors.scalp),
    goals: hairProfileSchema.shape.goals.min(
      INPUT_LIMITS.HairProfile.goals.minItems,
      profileErrors.noGoal,
    ),
    /** Terms that are typed but not yet added. Saving adds them. */
    avoidDraft: z.string(),
  })
  .transform(({ avoidDraft, ...profile }, context): api.HairProfile => {
    const result = addAvoidTerms(profile, avoidDraft);
    if (result.isValid) return { ...profile, ...result.avoidList };
    const message = customAvoidCopy.errors[result.error];
    context.addIssue({ code: 'custom', path: ['avoidDraft'], message });
    return z.NEVER;
  });

type ProfileFormValues = z.input<typeof profileFormSchema>;

export interface ProfileFieldProps {
  control: Control<ProfileFormValues, unknown, api.HairProfile>;
}

const REQUIRED_FIELDS_BY_STEP: Record<ProfileStep, (keyof ProfileFormValues)[]> = {
  curlPattern: ['curlPattern'],
  porosity: ['porosity'],
  hairAndScalp: ['density', 'thickness', 'scalp'],
  goals: ['goals'],
  avoid: [],
};

/** The form for a new profile, or for an edit of `initialProfile`. */
export function useProfileForm(initialProfile: api.HairProfile | null) {
  const { saveProfile } = useStores().profile;
  const { control, formState, handleSubmit, setError, trigger } = useForm<
    ProfileFormValues,
    unknown,
    api.HairProfile
  >({
    resolver: zodResolver(profileFormSchema),
    mode: 'onChange',
    defaultValues: { goals: [], avoid: [], customAvoid: [], avoidDraft: '', ...initialProfile },
  });
  const { errors, isDirty, isSubmitting } = formState;

  function showSaveError(error: unknown) {
    setError('root', { message: getErrorMessage(error) });
  }

  return {
    control,
    isDirty,
    isSubmitting,
    validateStep: (step: ProfileStep) => trigger(REQUIRED_FIELDS_BY_STEP[step]),

    /** Returns the message for the first missing answer of `step`, or for a failed save. */
    getStepError(step: ProfileStep): string | undefined {
      const messages = REQUIRED_FIELDS_BY_STEP[step].map((name) => errors[name]?.message);
      return messages.find(Boolean) ?? errors.root?.message;
    },

    submitProfile: (onSaved: () => void) =>
      handleSubmit((profile) => saveProfile(profile).then(onSaved, showSaveError))(),
  };
}
