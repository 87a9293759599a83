import { useController, useFormContext } from 'react-hook-form';

import { stepFrequencyValues } from '@/api/schema';
import { IntervalField } from '@/components/routine/IntervalField';
import { WashScheduleRow } from '@/components/routine/WashScheduleRow';
import { WeekdayPicker } from '@/components/routine/WeekdayPicker';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListCard } from '@/components/ui/ListCard';
import { frequencyLabels } from '@/copy/routineSchedule';
import { routineStepCopy as copy } from '@/copy/routineStep';

import type { StepFormValues } from './stepForm';

export function FrequencyFields() {
  const { control } = useFormContext<StepFormValues>();
  const frequency = useController({ control, name: 'frequency' }).field;
  const weekday = useController({ control, name: 'weekday' }).field;

  return (
    <>
      <ChipRow wrap>
        {stepFrequencyValues.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={frequencyLabels[value]}
            selected={value === frequency.value}
            onPress={() => frequency.onChange(value)}
          />
        ))}
      </ChipRow>
      {frequency.value === 'wash-day' && (
        <ListCard>
          <WashScheduleRow />
        </ListCard>
      )}
      {frequency.value === 'weekly' && (
        <WeekdayPicker
          aria-label={copy.weekday}
          role="radio"
          selectedWeekdays={[weekday.value]}
          onPress={weekday.onChange}
        />
      )}
      {frequency.value === 'custom' && <IntervalField />}
    </>
  );
}
