import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { UnsavedChangesSheet } from '@/components/ui/UnsavedChangesSheet';

/**
 * Asks before the screen is removed while `hasUnsavedChanges` is true.
 *
 * Render `unsavedChangesSheet` in the screen. After a save, call `allowLeaving` and then navigate.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardChanges() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const unsavedChangesSheet = (
    <UnsavedChangesSheet
      visible={blockedAction !== null}
      onDiscard={discardChanges}
      onKeepEditing={() => setBlockedAction(null)}
    />
  );

  return { unsavedChangesSheet, allowLeaving };
}
