import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { commonCopy } from '@/copy/common';

const copy = commonCopy.unsavedChanges;

interface UnsavedChangesSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function UnsavedChangesSheet({
  visible,
  onDiscard,
  onKeepEditing,
}: UnsavedChangesSheetProps) {
  return (
    <ConfirmSheet
      visible={visible}
      destructive
      icon={PencilSimpleIcon}
      title={copy.title}
      message={copy.message}
      confirmLabel={copy.discard}
      cancelLabel={copy.keepEditing}
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
