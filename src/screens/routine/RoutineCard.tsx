import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import type { Routine, RoutineStep } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { StepsCard } from '@/components/routine/StepsCard';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { Button } from '@/components/ui/Button';
import { triggerHaptic } from '@/components/ui/haptics';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useContentInsets';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { dayStatusLabels, routinesCopy as copy } from '@/copy/routines';
import { describeCommonRecurrence, describeRecurrence } from '@/copy/routineSchedule';
import { MAX_STEP_COUNT } from '@/domain/routines/limits';
import { findNextDate, listRoutineSteps, type RoutineDay } from '@/domain/routines/routineDay';
import { moveStep } from '@/domain/routines/stepChanges';
import type { Timeline } from '@/domain/routines/timeline';
import { useTimeline } from '@/store/routines';
import { useStepListSyncStatus } from '@/store/routineSyncStatus';
import { spacing } from '@/theme/layout';

import { RoutineMenu } from './RoutineMenu';
import { SortableStepRow } from './SortableStepRow';

/** A dragged step scrolls the screen within this distance of its top edge or of the tab bar. */
const AUTO_SCROLL_MARGIN = 60;

export interface RoutineCardProps {
  routine: Routine;
  /** Today. */
  day: RoutineDay;
  scrollRef: SortableGridProps<RoutineStep>['scrollableRef'];
}

export function RoutineCard({ routine, day, scrollRef }: RoutineCardProps) {
  const { navigate } = useNavigation();
  const { updateSteps } = useStores().routines;
  const timeline = useTimeline();
  const showToast = useToast();
  const showError = useErrorToast();
  const bottomInset = useBottomInset();
  const { id: routineId, steps } = routine;
  const commonRecurrence = describeCommonRecurrence(steps);
  const syncStatus = useStepListSyncStatus(
    [routineId],
    steps.map(({ id }) => id),
    day.date,
  );

  function saveStepIndex(stepId: string, index: number) {
    updateSteps(routineId, (latestSteps) => moveStep(latestSteps, stepId, index)).catch(showError);
  }

  function addStep() {
    if (steps.length < MAX_STEP_COUNT) navigate('RoutineStep', { routineId });
    else showToast({ message: copy.stepLimit });
  }

  return (
    <StepsCard
      heading={getHeading(timeline, routine, day)}
      accessory={<RoutineMenu routine={routine} />}
    >
      {steps.length === 0 && (
        <Text variant="small" color="secondary">
          {copy.noStepsHint}
        </Text>
      )}
      <Sortable.Grid
        customHandle
        columns={1}
        data={steps}
        keyExtractor={({ id }) => id}
        scrollableRef={scrollRef}
        autoScrollActivationOffset={[AUTO_SCROLL_MARGIN, AUTO_SCROLL_MARGIN + bottomInset]}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={100}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => triggerHaptic('light')}
        onOrderChange={() => triggerHaptic('selection')}
        onDragEnd={({ key, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) saveStepIndex(key, toIndex);
        }}
        renderItem={({ item: step, index }) => (
          <SortableStepRow
            step={step}
            index={index}
            stepCount={steps.length}
            day={day}
            detail={commonRecurrence ? undefined : describeRecurrence(step)}
            onMove={(toIndex) => saveStepIndex(step.id, toIndex)}
            onEdit={() => navigate('RoutineStep', { routineId, stepId: step.id })}
          />
        )}
      />
      <View style={styles.footer}>
        <Button variant="link" icon={PlusIcon} label={copy.addStep} onPress={addStep} />
        <SyncBadge status={syncStatus} style={styles.syncBadge} />
      </View>
    </StepsCard>
  );
}

function getHeading(timeline: Timeline, routine: Routine, day: RoutineDay): string {
  const { steps } = routine;
  if (steps.length === 0) return copy.noSteps;
  const dueSteps = listRoutineSteps(day, routine);
  if (dueSteps.length > 0) {
    return copy.formatLabeledProgress(describeCommonRecurrence(steps) ?? copy.day.today, dueSteps);
  }
  if (day.isPaused) return dayStatusLabels.paused;
  const hasDueStep = (laterDay: RoutineDay) => listRoutineSteps(laterDay, routine).length > 0;
  return copy.formatNextDue(findNextDate(timeline, day.date, hasDueStep), day.date);
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
  syncBadge: { marginVertical: spacing.sm },
});
