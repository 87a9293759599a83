import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useRef, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { commonCopy } from '@/copy/common';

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

  const copy = commonCopy.unsavedChanges;
  const unsavedChangesSheet = (
    <ConfirmSheet
      visible={blockedAction !== null}
      destructive
      icon={PencilSimpleIcon}
      title={copy.title}
      message={copy.message}
      confirmLabel={copy.discard}
      cancelLabel={copy.keepEditing}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { unsavedChangesSheet, allowLeaving };
}
