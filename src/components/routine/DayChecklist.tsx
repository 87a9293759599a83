import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/Checkbox';
import { DividedList } from '@/components/ui/Divider';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { routinesCopy } from '@/copy/routines';
import type { RoutineDay } from '@/domain/routines/routineDay';
import { useStepListSyncStatus } from '@/store/routineSyncStatus';
import { spacing } from '@/theme/layout';

import { describeStep, StepRow } from './StepRow';
import { StepSyncMarker } from './StepSyncMarker';
import { useToggleCompletion } from './useToggleCompletion';

interface DayChecklistProps {
  day: RoutineDay;
  /** Further steps are behind a button. */
  initialRowCount?: number;
}

/** The due steps of every routine. With several routines, each one's name heads its steps. */
export function DayChecklist({ day, initialRowCount = Infinity }: DayChecklistProps) {
  const { toggleCompletion, getToggleHaptic } = useToggleCompletion(day);
  const [isExpanded, setIsExpanded] = useState(false);
  // A button that reveals one step would be as tall as that step.
  const isTruncated = !isExpanded && day.dueSteps.length > initialRowCount + 1;
  const visibleSteps = isTruncated ? day.dueSteps.slice(0, initialRowCount) : day.dueSteps;
  const routineIds = [...new Set(day.dueSteps.map(({ routineId }) => routineId))];
  const syncStatus = useStepListSyncStatus(
    routineIds,
    day.dueSteps.map(({ step }) => step.id),
    day.date,
  );

  return (
    <>
      <DividedList>
        {visibleSteps.map((dueStep, index) => (
          <View key={dueStep.step.id}>
            {routineIds.length > 1 && dueStep.routineId !== visibleSteps[index - 1]?.routineId && (
              <Text
                role="heading"
                variant="captionStrong"
                color="accent"
                style={styles.routineName}
              >
                {dueStep.routineName}
              </Text>
            )}
            <Pressable
              role="checkbox"
              aria-label={describeStep(dueStep.step)}
              aria-checked={dueStep.isCompleted}
              haptic={getToggleHaptic(dueStep)}
              onPress={() => toggleCompletion(dueStep)}
            >
              <StepRow
                step={dueStep.step}
                marker={<StepSyncMarker stepId={dueStep.step.id} date={day.date} />}
                trailing={<CheckIndicator checked={dueStep.isCompleted} />}
              />
            </Pressable>
          </View>
        ))}
        {isTruncated && (
          <Button
            variant="link"
            label={routinesCopy.day.formatShowMore(day.dueSteps.length - visibleSteps.length)}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </DividedList>
      <SyncBadge status={syncStatus} style={styles.syncBadge} />
    </>
  );
}

const styles = StyleSheet.create({
  routineName: { marginTop: spacing.sm },
  syncBadge: { marginBottom: spacing.sm },
});
