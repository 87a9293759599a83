import { useNavigation } from '@react-navigation/native';

import { useStores } from '@/AppProvider';
import { triggerHaptic } from '@/components/ui/haptics';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { compareCopy as copy } from '@/copy/compare';

/** Edits the compare set. Each edit resolves to whether it succeeded, and a toast says why not. */
export function useCompareActions() {
  const { compareSet } = useStores();
  const { navigate } = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  // From a product that was opened in Compare, `pop` returns there instead of pushing a copy.
  const openCompare = () => navigate('Compare', undefined, { pop: true });
  const viewAction = { label: copy.view, onPress: openCompare };

  async function addWithinLimit(productIds: readonly string[]) {
    const areAllAdded = await compareSet.addProducts(productIds);
    if (!areAllAdded) {
      triggerHaptic('warning');
      showToast({ message: copy.limitReached, action: viewAction });
    }
    return areAllAdded;
  }

  function handleError(error: unknown) {
    showError(error);
    return false;
  }

  return {
    openCompare,
    viewAction,
    addProducts: (productIds: readonly string[]) => addWithinLimit(productIds).catch(handleError),
    removeProducts: (productIds: readonly string[]) =>
      compareSet.removeProducts(productIds).then(() => true, handleError),
  };
}
