import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { useEffect, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { Routine } from '@/api/schema';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { joinLabels } from '@/components/ui/joinLabels';
import { routinesCopy } from '@/copy/routines';
import { areStepsCompleted, listRoutineSteps, type RoutineDay } from '@/domain/routines/routineDay';
import { hasWashDayStep } from '@/domain/routines/washDays';

const MAX_CHIP_WIDTH = 220;
/** The selected chip scrolls to this distance from the edge, so that its neighbor stays visible. */
const SELECTED_CHIP_INSET = 72;

interface RoutineChipsProps {
  routines: readonly Routine[];
  selectedId: string;
  day: RoutineDay;
  onSelect: (routineId: string) => void;
}

export function RoutineChips({ routines, selectedId, day, onSelect }: RoutineChipsProps) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const selectedOffset = offsetsById[selectedId] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ChipRow scrollRef={scrollRef}>
      {routines.map((routine) => (
        <View
          key={routine.id}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsById((offsets) => ({ ...offsets, [routine.id]: layout.x }))
          }
          style={styles.chip}
        >
          <Chip
            {...getProgressProps(routine, day)}
            role="radio"
            label={routine.name}
            selected={routine.id === selectedId}
            onPress={() => onSelect(routine.id)}
          />
        </View>
      ))}
    </ChipRow>
  );
}

/** Only a routine that is due on `day` has an icon. */
function getProgressProps(routine: Routine, day: RoutineDay) {
  const dueSteps = listRoutineSteps(day, routine);
  if (dueSteps.length === 0) return {};
  const dueIcon = hasWashDayStep(dueSteps.map(({ step }) => step)) ? DropIcon : ClockIcon;
  return {
    icon: areStepsCompleted(dueSteps) ? CheckCircleIcon : dueIcon,
    'aria-label': joinLabels(routine.name, routinesCopy.formatProgress(dueSteps)),
  };
}

const styles = StyleSheet.create({
  chip: { maxWidth: MAX_CHIP_WIDTH },
});
