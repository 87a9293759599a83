import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import { useStores } from '@/AppProvider';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { mySubmissionsCopy as copy } from '@/copy/submissions';
import type { SubmissionEntry } from '@/store/submissions';

import { useEditSubmission } from './useEditSubmission';

interface SubmissionMenuProps {
  /** The menu is open while this is set. */
  entry: SubmissionEntry | undefined;
  onClose: () => void;
}

export function SubmissionMenu({ entry, onClose }: SubmissionMenuProps) {
  const editSubmission = useEditSubmission();
  const [entryToRemove, setEntryToRemove] = useState<SubmissionEntry | null>(null);

  return (
    <>
      {entry && (
        <ActionSheet
          visible
          overline={entry.record.product.brand}
          title={entry.record.product.name}
          onClose={onClose}
          actions={[
            {
              label: copy.edit,
              icon: PencilSimpleIcon,
              onPress: () => editSubmission(entry.record),
            },
            {
              label: getRemovalCopy(entry).label,
              icon: TrashIcon,
              destructive: true,
              onPress: () => setEntryToRemove(entry),
            },
          ]}
        />
      )}
      {entryToRemove && (
        <RemovalSheet entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      )}
    </>
  );
}

function RemovalSheet({ entry, onClose }: { entry: SubmissionEntry; onClose: () => void }) {
  const { deleteRecord, discardMutation } = useStores().submissions;
  const showError = useErrorToast();
  const { label, title, message } = getRemovalCopy(entry);

  function removeSubmission() {
    onClose();
    const removal = entry.error ? discardMutation(entry.record.id) : deleteRecord(entry.record.id);
    removal.catch(showError);
  }

  return (
    <ConfirmSheet
      visible
      destructive
      icon={TrashIcon}
      title={title}
      message={message}
      confirmLabel={label}
      cancelLabel={copy.keep}
      onConfirm={removeSubmission}
      onClose={onClose}
    />
  );
}

function getRemovalCopy({ error }: SubmissionEntry) {
  return error ? copy.removal.discard : copy.removal.withdraw;
}
