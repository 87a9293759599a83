import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { DotsSixVerticalIcon } from 'phosphor-react-native/src/icons/DotsSixVertical';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import type { RoutineStep } from '@/api/schema';
import { describeStep, StepRow } from '@/components/routine/StepRow';
import { StepSyncMarker } from '@/components/routine/StepSyncMarker';
import { useToggleCompletion } from '@/components/routine/useToggleCompletion';
import { Checkbox } from '@/components/ui/Checkbox';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { routinesCopy as copy } from '@/copy/routines';
import type { RoutineDay } from '@/domain/routines/routineDay';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/layout';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: copy.moveUp, offset: -1 },
  { name: 'moveDown', label: copy.moveDown, offset: 1 },
];

interface SortableStepRowProps {
  step: RoutineStep;
  index: number;
  stepCount: number;
  detail?: string;
  /** The step has a checkbox only if it is due on this day. */
  day: RoutineDay;
  onMove: (toIndex: number) => void;
  onEdit: () => void;
}

export function SortableStepRow(props: SortableStepRowProps) {
  const { step, index, stepCount, detail, day, onMove, onEdit } = props;
  const { toggleCompletion, getToggleHaptic } = useToggleCompletion(day);
  const dueStep = day.dueSteps.find((candidate) => candidate.step.id === step.id);
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => index + offset >= 0 && index + offset < stepCount,
  );

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = moveActions.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const toIndex = index + action.offset;
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(copy.formatMoved(toIndex + 1, stepCount));
  }

  return (
    <View testID="routine-step" style={styles.row}>
      <Sortable.Handle style={styles.handle}>
        <View aria-hidden testID="drag-handle" style={styles.handleContent}>
          <DotsSixVerticalIcon size={20} weight="bold" color={colors.controlBorder} />
        </View>
      </Sortable.Handle>
      <Pressable
        aria-label={joinLabels(describeStep(step), detail)}
        accessibilityHint={copy.editStepHint}
        accessibilityActions={moveActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={onEdit}
        style={styles.content}
      >
        <StepRow
          step={step}
          detail={detail}
          marker={<StepSyncMarker stepId={step.id} date={day.date} />}
          trailing={!dueStep && <CaretRightIcon size={16} color={colors.controlBorder} />}
        />
      </Pressable>
      {dueStep && (
        <View style={styles.checkbox}>
          <Checkbox
            aria-label={describeStep(step)}
            checked={dueStep.isCompleted}
            haptic={getToggleHaptic(dueStep)}
            onChange={() => toggleCompletion(dueStep)}
          />
        </View>
      )}
    </View>
  );
}

// The handle and the checkbox extend their touch targets into the card's padding.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  handle: { width: sizes.touchTarget, marginLeft: -spacing.md },
  handleContent: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
  checkbox: { justifyContent: 'center', marginRight: -spacing.sm },
});
