import { ChartLineUpIcon } from 'phosphor-react-native/src/icons/ChartLineUp';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';

import { GuestState } from '@/components/account/GuestState';
import { LoadingState } from '@/components/loading/LoadingState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { progressCopy as copy } from '@/copy/progress';
import type { TabStackScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useProgressEntries, useProgressFetchState } from '@/store/progress';

import { ProgressSkeleton } from './ProgressSkeleton';
import { Timeline } from './Timeline';

/** The width that fits the title beside a labeled button. */
const MIN_HEADER_WIDTH = 290;

export function ProgressScreen({ navigation }: TabStackScreenProps<'Progress'>) {
  const isMember = useAuth().status === 'member';
  const entries = useProgressEntries();
  const isNarrow = useIsNarrow(MIN_HEADER_WIDTH);
  const [isTitleVisible, setIsTitleVisible] = useState(true);
  const openForm = () => navigation.navigate('ProgressEntryForm');
  const addButton = isNarrow ? (
    <IconButton icon={PlusIcon} aria-label={copy.addEntry} onPress={openForm} />
  ) : (
    <Button compact icon={PlusIcon} label={copy.addEntry} onPress={openForm} />
  );
  const headerProps = {
    onBack: navigation.goBack,
    actions: isMember && addButton,
  };

  if (entries.length === 0) {
    return (
      <Screen {...headerProps} title={copy.title}>
        {isMember ? <NoEntriesState onAddEntry={openForm} /> : <GuestState reason="progress" />}
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} body="list" headerTitle={isTitleVisible ? undefined : copy.title}>
      <Timeline entries={entries} onTitleVisibilityChange={setIsTitleVisible} />
    </Screen>
  );
}

function NoEntriesState({ onAddEntry }: { onAddEntry: () => void }) {
  const { isLoaded, fetchError, retryFetch } = useProgressFetchState();
  if (isLoaded) {
    const action = { label: copy.empty.action, onPress: onAddEntry };
    return <EmptyState {...copy.empty} icon={ChartLineUpIcon} action={action} />;
  }
  return (
    <LoadingState
      error={fetchError}
      errorTitle={copy.loadErrorTitle}
      onRetry={retryFetch}
      skeleton={<ProgressSkeleton />}
    />
  );
}
