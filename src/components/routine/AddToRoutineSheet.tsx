import { useNavigation } from '@react-navigation/native';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';

import type { ProductReference, Routine } from '@/api/schema';
import { useAppContext, useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { CheckIndicator } from '@/components/ui/Checkbox';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { routinesCopy } from '@/copy/routines';
import { MAX_STEP_COUNT } from '@/domain/routines/limits';
import {
  ACTIONS_BY_CATEGORY,
  addProductToSteps,
  findUnassignedStep,
  hasProduct,
} from '@/domain/routines/productSteps';
import { useRoutinesLoadStatus, useTimeline } from '@/store/routines';

import { RoutinesFallback } from './RoutinesFallback';
import { useOpenNewRoutine } from './useOpenNewRoutine';

const copy = routinesCopy.addProduct;

interface AddToRoutineSheetProps {
  product: ProductReference;
  onClose: () => void;
}

export function AddToRoutineSheet({ product, onClose }: AddToRoutineSheetProps) {
  const { navigate } = useNavigation();
  const { generateId } = useAppContext().services;
  const { updateSteps } = useStores().routines;
  const { isLoaded } = useRoutinesLoadStatus();
  const { routines } = useTimeline();
  const openNewRoutine = useOpenNewRoutine();
  const showToast = useToast();
  const showError = useErrorToast();
  const isEmpty = isLoaded && routines.length === 0;

  async function addProduct({ id: routineId, name, steps }: Routine) {
    onClose();
    const stepId = findUnassignedStep(steps, product)?.id ?? generateId();
    await updateSteps(routineId, (latestSteps) => addProductToSteps(latestSteps, product, stepId));
    const editStep = () => navigate('RoutineStep', { routineId, stepId });
    showToast({
      variant: 'success',
      message: copy.formatAdded(name),
      action: { label: copy.editStep, onPress: editStep },
    });
  }

  function startRoutine() {
    onClose();
    openNewRoutine({ product });
  }

  return (
    <Sheet
      visible
      title={copy.title}
      message={isEmpty ? copy.noRoutines : product.name}
      onClose={onClose}
    >
      {isLoaded ? (
        <>
          <DividedList>
            {routines.map((routine) => (
              <RoutineOption
                key={routine.id}
                routine={routine}
                product={product}
                onPress={() => addProduct(routine).catch(showError)}
              />
            ))}
          </DividedList>
          <Button
            variant={isEmpty ? 'primary' : 'secondary'}
            icon={PlusIcon}
            label={routinesCopy.newRoutine}
            onPress={startRoutine}
          />
        </>
      ) : (
        <RoutinesFallback />
      )}
    </Sheet>
  );
}

interface RoutineOptionProps {
  routine: Routine;
  product: ProductReference;
  onPress: () => void;
}

function RoutineOption({ routine, product, onPress }: RoutineOptionProps) {
  return (
    <ListRow
      {...describeOption(routine, product)}
      icon={ListChecksIcon}
      title={routine.name}
      trailing={<CheckIndicator checked={hasProduct(routine.steps, product)} />}
      haptic="selection"
      onPress={onPress}
    />
  );
}

function describeOption({ steps }: Routine, product: ProductReference) {
  const action = ACTIONS_BY_CATEGORY[product.category];
  if (hasProduct(steps, product)) return { subtitle: copy.alreadyAdded, disabled: true };
  if (findUnassignedStep(steps, product)) return { subtitle: copy.formatAssignsStep(action) };
  if (steps.length >= MAX_STEP_COUNT) return { subtitle: routinesCopy.stepLimit, disabled: true };
  return { subtitle: copy.formatAddsStep(action) };
}
