import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { stepActionValues, type StepAction } from '@/api/schema';
import { ACTION_ICONS } from '@/components/routine/actionIcons';
import { OptionCard } from '@/components/ui/OptionCard';
import { actionLabels } from '@/copy/routines';
import { routineStepCopy } from '@/copy/routineStep';
import { spacing } from '@/theme/layout';

import type { StepFormValues } from './stepForm';

/** Above it, the longest label no longer fits a third of a narrow screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.15;

export function ActionField() {
  const { fontScale } = useWindowDimensions();
  const minWidth = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '40%' : '30%';
  const { control } = useFormContext<StepFormValues>();
  const { field } = useController({ control, name: 'action' });

  function selectAction(action: StepAction) {
    field.onChange(action);
    // Marks the field as touched, so that choosing a product no longer sets it.
    field.onBlur();
  }

  return (
    <View role="radiogroup" aria-label={routineStepCopy.action} style={styles.grid}>
      {stepActionValues.map((action) => (
        <OptionCard
          key={action}
          layout="tile"
          icon={ACTION_ICONS[action]}
          title={actionLabels[action]}
          selected={action === field.value}
          onPress={() => selectAction(action)}
          style={[styles.tile, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { gap: spacing.xs, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
