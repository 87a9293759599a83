import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Routine } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { routinesCopy as copy } from '@/copy/routines';

import { RenameSheet } from './RenameSheet';

/** The link that renames or deletes a routine. */
export function RoutineMenu({ routine }: { routine: Routine }) {
  const { deleteRoutine } = useStores().routines;
  const showError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function confirmDeletion() {
    closeSheet();
    deleteRoutine(routine.id).catch(showError);
  }

  return (
    <>
      <Button
        variant="link"
        label={copy.edit}
        aria-label={copy.formatEditLabel(routine.name)}
        onPress={() => setOpenSheet('menu')}
        style={styles.link}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={routine.name}
        message={copy.editHint}
        actions={[
          { label: copy.rename, icon: PencilSimpleIcon, onPress: () => setOpenSheet('rename') },
          {
            label: copy.delete,
            icon: TrashIcon,
            destructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
        onClose={closeSheet}
      />
      {openSheet === 'rename' && <RenameSheet routine={routine} onClose={closeSheet} />}
      <ConfirmSheet
        visible={openSheet === 'delete'}
        destructive
        icon={TrashIcon}
        title={copy.deleteTitle}
        message={copy.formatDeleteMessage(routine.name)}
        confirmLabel={copy.delete}
        onConfirm={confirmDeletion}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'flex-end' },
});
