import { useController } from 'react-hook-form';

import { INPUT_LIMITS } from '@/api/limits';
import { goalValues, type Goal } from '@/api/schema';
import { GOAL_ICONS } from '@/components/profile/goalIcons';
import type { ProfileFieldProps } from '@/components/profile/useProfileForm';
import { OptionCard } from '@/components/ui/OptionCard';
import { useToast } from '@/components/ui/useToast';
import { goalLabels } from '@/copy/profile';
import { goalHints, profileErrors } from '@/copy/profileSetup';
import { toggleItem } from '@/domain/toggleItem';

export function GoalsField({ control }: ProfileFieldProps) {
  const { value: goals, onChange } = useController({ control, name: 'goals' }).field;
  const showToast = useToast();

  function toggleGoal(goal: Goal) {
    const nextGoals = toggleItem(goals, goal);
    if (nextGoals.length <= INPUT_LIMITS.HairProfile.goals.maxItems) onChange(nextGoals);
    else showToast({ message: profileErrors.tooManyGoals });
  }

  return goalValues.map((goal) => (
    <OptionCard
      key={goal}
      role="checkbox"
      icon={GOAL_ICONS[goal]}
      title={goalLabels[goal]}
      hint={goalHints[goal]}
      selected={goals.includes(goal)}
      onPress={() => toggleGoal(goal)}
    />
  ));
}
