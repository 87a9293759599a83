import { CalendarXIcon } from 'phosphor-react-native/src/icons/CalendarX';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';

import type { ProgressEntry } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { formatDate, formatDatePattern } from '@/copy/dates';
import { progressEntryCopy as copy } from '@/copy/progressEntry';
import type { RootScreenProps } from '@/navigation/routes';
import { useProgressEntry } from '@/store/progress';
import { useToday } from '@/store/today';

import { EntryDetails } from './EntryDetails';
import { EntrySyncNotice } from './EntrySyncNotice';

export function ProgressEntryScreen({ navigation, route }: RootScreenProps<'ProgressEntry'>) {
  const { entryId } = route.params;
  const { progress } = useStores();
  const today = useToday();
  const showToast = useToast();
  const showError = useErrorToast();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Keeps the content on screen during the exit transition that follows a deletion.
  const [deletedEntry, setDeletedEntry] = useState<ProgressEntry>();
  const entry = useProgressEntry(entryId)?.record ?? deletedEntry;

  async function deleteEntry() {
    setIsConfirmingDeletion(false);
    setDeletedEntry(entry);
    await progress.deleteRecord(entryId);
    showToast({ message: copy.deleted });
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!entry) {
    const action = { label: copy.missing.action, onPress: navigation.goBack };
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState {...copy.missing} icon={CalendarXIcon} tone="grey" action={action} />
      </Screen>
    );
  }

  return (
    <Screen
      onBack={navigation.goBack}
      overline={formatDatePattern(entry.date, 'EEEE')}
      title={formatDate(entry.date, today, 'long')}
      actions={
        <>
          <IconButton
            icon={TrashIcon}
            aria-label={copy.delete}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <IconButton
            icon={PencilSimpleIcon}
            aria-label={copy.edit}
            onPress={() => navigation.navigate('ProgressEntryForm', { entryId })}
          />
        </>
      }
    >
      <EntrySyncNotice entryId={entryId} />
      <EntryDetails entry={entry} today={today} />
      <ConfirmSheet
        destructive
        visible={isConfirmingDeletion}
        icon={TrashIcon}
        title={copy.deleteTitle}
        message={copy.describeDeletion(entry.photoIds.length)}
        confirmLabel={copy.confirmDeletion}
        onConfirm={() => void deleteEntry().catch(showError)}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
