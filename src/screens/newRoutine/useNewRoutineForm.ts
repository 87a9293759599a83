import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useAppContext, useStores } from '@/AppProvider';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { routineNameSchema } from '@/components/routine/fieldSchemas';
import { instructionTexts, templateCopy } from '@/copy/newRoutine';
import { addProductToSteps } from '@/domain/routines/productSteps';
import { getWeekday } from '@/domain/routines/recurrence';
import type { StepDraft } from '@/domain/routines/stepChanges';
import { listTemplateSteps, TEMPLATE_IDS, type TemplateId } from '@/domain/routines/templates';
import { getLatestWashSchedule, lacksWashDays } from '@/domain/routines/washDays';
import type { RootStackParamList } from '@/navigation/routes';
import { useProfile } from '@/store/profile';
import { useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';

const newRoutineSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS),
  name: routineNameSchema,
  weekdays: z.array(z.number()),
});

export function useNewRoutineForm(
  {
    templateId: initialTemplateId = 'washDay',
    product,
  }: NonNullable<RootStackParamList['NewRoutine']>,
  onSaved: (routine: { id: string; name: string }) => void,
) {
  const { generateId } = useAppContext().services;
  const { routines } = useStores();
  const { profile } = useProfile();
  const schedule = getLatestWashSchedule(useTimeline());
  const today = useToday();

  /** The ids are only list keys: saving replaces them. */
  function listSteps(templateId: TemplateId): StepDraft[] {
    const steps = listTemplateSteps(templateId, profile).map(({ instructionId, ...step }) => ({
      ...step,
      id: instructionId,
      text: instructionTexts[instructionId],
      product: null,
      productId: null,
    }));
    return product ? addProductToSteps(steps, product, product.id) : steps;
  }

  const form = useForm({
    resolver: zodResolver(newRoutineSchema),
    defaultValues: {
      templateId: initialTemplateId,
      name: templateCopy[initialTemplateId].name,
      weekdays: [getWeekday(today)],
    },
  });
  const submission = useFormSubmission(form, {
    async saveValues({ templateId, name, weekdays }) {
      const steps = listSteps(templateId).map((step) => ({ ...step, id: generateId() }));
      if (lacksWashDays(schedule, steps)) await routines.updateWashSchedule({ weekdays });
      return { id: await routines.addRoutine(name, steps), name };
    },
    onSaved,
  });
  const { control, getValues, setValue, clearErrors } = form;
  const templateId = useWatch({ control, name: 'templateId' });
  const steps = listSteps(templateId);

  /** The name follows the template until the member changes it. */
  function selectTemplate(nextTemplateId: TemplateId) {
    if (getValues('name') === templateCopy[templateId].name) {
      setValue('name', templateCopy[nextTemplateId].name);
      clearErrors('name');
    }
    setValue('templateId', nextTemplateId);
  }

  return {
    ...submission,
    form,
    templateId,
    selectTemplate,
    steps,
    needsWashDays: lacksWashDays(schedule, steps),
  };
}
