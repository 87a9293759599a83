import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';

import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useManualSync } from '@/components/sync/useManualSync';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { syncStatusCopy as copy } from '@/copy/syncStatus';
import type { RootScreenProps } from '@/navigation/routes';
import { useUnsentChanges } from '@/store/syncStatus';
import type { UnsentChange } from '@/sync/unsentChanges';

import { ChangeRow } from './ChangeRow';
import { FailedChangeCard } from './FailedChangeCard';

const MAX_WAITING_ROW_COUNT = 30;

export function SyncStatusScreen({ navigation }: RootScreenProps<'SyncStatus'>) {
  const changes = useUnsentChanges();
  const { startSync, isSyncing } = useManualSync();
  const isSynced = changes.length === 0;

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      subtitle={isSynced ? undefined : copy.subtitle}
      footer={
        <Button
          label={copy.syncNow}
          variant="secondary"
          icon={ArrowsClockwiseIcon}
          loading={isSyncing}
          onPress={startSync}
        />
      }
    >
      <OfflineNotice message={copy.offline} />
      {isSynced && <EmptyState {...copy.empty} icon={CloudCheckIcon} tone="green" />}
      <FailedChanges changes={changes.filter(({ error }) => error)} />
      <WaitingChanges changes={changes.filter(({ error }) => !error)} />
    </Screen>
  );
}

function FailedChanges({ changes }: { changes: UnsentChange[] }) {
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeader title={copy.failedTitle} detail={copy.formatChangeCount(changes.length)} />
      {changes.map((change) => (
        <FailedChangeCard key={change.key} change={change} />
      ))}
    </>
  );
}

function WaitingChanges({ changes }: { changes: UnsentChange[] }) {
  if (changes.length === 0) return null;
  const hiddenCount = changes.length - MAX_WAITING_ROW_COUNT;
  return (
    <ListSection title={copy.waitingTitle} detail={copy.formatChangeCount(changes.length)}>
      {changes.slice(0, MAX_WAITING_ROW_COUNT).map((change) => (
        <ChangeRow key={change.key} change={change} />
      ))}
      {hiddenCount > 0 && <ListRow title={copy.formatHiddenCount(hiddenCount)} />}
    </ListSection>
  );
}
