import { FlashList } from '@shopify/flash-list';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { TrayArrowUpIcon } from 'phosphor-react-native/src/icons/TrayArrowUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStores } from '@/AppProvider';
import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { mySubmissionsCopy as copy } from '@/copy/submissions';
import type { RootScreenProps } from '@/navigation/routes';
import { useSubmissions } from '@/store/submissions';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';
import { spacing } from '@/theme/layout';

import { ContributionsCard } from './ContributionsCard';
import { SubmissionCard } from './SubmissionCard';
import { SubmissionMenu } from './SubmissionMenu';

export function MySubmissionsScreen({ navigation }: RootScreenProps<'MySubmissions'>) {
  const { entries, isLoaded, fetchError } = useSubmissions();
  const { refreshRecords } = useStores().submissions;
  const isOnline = useIsOnline();
  const today = useToday();
  const contentInsets = useContentInsets();
  const refreshControl = useSyncRefreshControl();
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
      onBack={navigation.goBack}
      actions={<IconButton icon={PlusIcon} aria-label={copy.add} onPress={openForm} />}
    >
      <FlashList
        data={entries}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => (
          <SubmissionCard
            entry={item}
            today={today}
            onOpenMenu={() => setMenuSubmissionId(item.record.id)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={contentInsets}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={copy.title} />
            {!isOnline && <Notice variant="offline" message={copy.offline} />}
            <ContributionsCard entries={entries} />
          </View>
        }
      />
      <SubmissionMenu
        entry={entries.find(({ record }) => record.id === menuSubmissionId)}
        onClose={() => setMenuSubmissionId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
