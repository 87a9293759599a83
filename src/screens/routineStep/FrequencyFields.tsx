import { useController, useFormContext } from 'react-hook-form';

import { stepFrequencyValues } from '@/api/schema';
import { IntervalField } from '@/components/routine/IntervalField';
import { WashScheduleRow } from '@/components/routine/WashScheduleRow';
import { WeekdayPicker } from '@/components/routine/WeekdayPicker';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { frequencyLabels } from '@/copy/routineSchedule';
import { routineStepCopy as copy } from '@/copy/routineStep';

import type { StepFormValues } from './stepForm';

const FREQUENCY_OPTIONS = stepFrequencyValues.map((value) => ({
  value,
  label: frequencyLabels[value],
}));

export function FrequencyFields() {
  const { control } = useFormContext<StepFormValues>();
  const frequency = useController({ control, name: 'frequency' }).field;
  const weekday = useController({ control, name: 'weekday' }).field;

  return (
    <>
      <SegmentedControl
        aria-label={copy.frequency}
        options={FREQUENCY_OPTIONS}
        value={frequency.value}
        onChange={frequency.onChange}
      />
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
