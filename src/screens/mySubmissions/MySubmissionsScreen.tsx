import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrayArrowUpIcon } from 'phosphor-react-native/src/icons/TrayArrowUp';
import { useState } from 'react';

import { useStores } from '@/AppProvider';
import { CardList } from '@/components/loading/CardList';
import { LoadingState } from '@/components/loading/LoadingState';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { mySubmissionsCopy as copy } from '@/copy/submissions';
import type { RootScreenProps } from '@/navigation/routes';
import { useSubmissions } from '@/store/submissions';
import { useToday } from '@/store/today';

import { ContributionsCard } from './ContributionsCard';
import { SubmissionCard } from './SubmissionCard';
import { SubmissionMenu } from './SubmissionMenu';

export function MySubmissionsScreen({ navigation }: RootScreenProps<'MySubmissions'>) {
  const { entries, isLoaded, fetchError } = useSubmissions();
  const { refreshRecords } = useStores().submissions;
  const today = useToday();
  const [menuSubmissionId, setMenuSubmissionId] = useState<string | null>(null);
  const openForm = () => navigation.navigate('SubmitProduct');

  if (entries.length === 0) {
    return (
      <Screen onBack={navigation.goBack} title={copy.title}>
        {isLoaded ? (
          <EmptyState
            {...copy.empty}
            icon={TrayArrowUpIcon}
            action={{ label: copy.add, onPress: openForm }}
          />
        ) : (
          <LoadingState
            error={fetchError}
            onRetry={refreshRecords}
            skeleton={<ProductListSkeleton />}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      body="list"
      title={copy.title}
      onBack={navigation.goBack}
      actions={<IconButton icon={PlusIcon} aria-label={copy.add} onPress={openForm} />}
    >
      <CardList
        items={entries}
        getKey={({ record }) => record.id}
        renderItem={(entry) => (
          <SubmissionCard
            entry={entry}
            today={today}
            onOpenMenu={() => setMenuSubmissionId(entry.record.id)}
          />
        )}
        header={
          <>
            <OfflineNotice message={copy.offline} />
            <ContributionsCard entries={entries} />
          </>
        }
      />
      <SubmissionMenu
        entry={entries.find(({ record }) => record.id === menuSubmissionId)}
        onClose={() => setMenuSubmissionId(null)}
      />
    </Screen>
  );
}
