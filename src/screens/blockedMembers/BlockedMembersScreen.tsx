import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useStore } from 'zustand';

import type { ReviewAuthor } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { LoadingState } from '@/components/loading/LoadingState';
import { AuthorAvatar } from '@/components/reviews/AuthorAvatar';
import { getSyncLabel } from '@/components/sync/syncBadges';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { blockedMembersCopy as copy } from '@/copy/reviewFeedback';
import type { RootScreenProps } from '@/navigation/routes';
import type { CollectionEntry } from '@/sync/collectionEntries';
import { radii } from '@/theme/layout';

export function BlockedMembersScreen({ navigation }: RootScreenProps<'BlockedMembers'>) {
  const { state, refreshRecords } = useStores().reviewFeedback.blocks;
  const { entries, isLoaded, fetchError } = useStore(state);
  const sortedEntries = Array.from(entries.values()).sort((first, second) =>
    first.record.displayName.localeCompare(second.record.displayName),
  );

  function renderFallback() {
    if (isLoaded) return <EmptyState {...copy.empty} icon={ProhibitIcon} />;
    const skeleton = (
      <SkeletonGroup>
        <Skeleton height={140} radius={radii.card} />
      </SkeletonGroup>
    );
    return <LoadingState error={fetchError} onRetry={refreshRecords} skeleton={skeleton} />;
  }

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      subtitle={entries.size > 0 ? copy.subtitle : undefined}
    >
      {entries.size > 0 ? (
        <ListCard>
          {sortedEntries.map((entry) => (
            <BlockedMemberRow key={entry.record.id} entry={entry} />
          ))}
        </ListCard>
      ) : (
        renderFallback()
      )}
    </Screen>
  );
}

function BlockedMemberRow({ entry }: { entry: CollectionEntry<ReviewAuthor> }) {
  const { blocks } = useStores().reviewFeedback;
  const showToast = useToast();
  const showError = useErrorToast();
  const member = entry.record;

  async function unblockMember() {
    await blocks.deleteRecord(member.id);
    showToast({
      message: copy.formatUnblocked(member.displayName),
      action: { label: commonCopy.undo, onPress: () => blocks.saveRecord(member).catch(showError) },
    });
  }

  return (
    <ListRow
      title={member.displayName}
      subtitle={getSyncLabel(entry.status)}
      leading={<AuthorAvatar />}
      trailing={
        <Button
          variant="link"
          label={copy.unblock}
          aria-label={copy.describeUnblock(member.displayName)}
          onPress={() => unblockMember().catch(showError)}
        />
      }
    />
  );
}
