import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';

import type { SubmissionKind } from '@/api/schema';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { LoadingState } from '@/components/submissions/LoadingState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { editorCopy, editorQueueCopy as copy } from '@/copy/editor';
import type { EditorQueue } from '@/store/editorQueue';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';

import { QueueItemCard } from './QueueItemCard';

export function SubmissionQueue({ kind, queue }: { kind: SubmissionKind; queue: EditorQueue }) {
  const isOnline = useIsOnline();
  const today = useToday();

  if (!queue.data) {
    return (
      <LoadingState
        error={queue.error}
        onRetry={queue.refetch}
        skeleton={<ProductListSkeleton />}
        offlineCopy={editorCopy.offline}
      />
    );
  }
  if (queue.data.items.length === 0) {
    return <EmptyState {...copy.empty[kind]} icon={ChecksIcon} tone="green" />;
  }

  return (
    <>
      {!isOnline && <Notice variant="offline" message={editorCopy.decisionOffline} />}
      <SectionHeader title={copy.listTitles[kind]} detail={copy.order} />
      {queue.data.items.map((item) => (
        <QueueItemCard key={item.id} item={item} today={today} />
      ))}
      {queue.isFetchNextPageError && (
        <RetryNotice
          title={editorCopy.nextPageFailed}
          error={queue.error}
          onRetry={queue.fetchNextPage}
        />
      )}
      {queue.hasNextPage && !queue.isFetchNextPageError && (
        <Button
          variant="secondary"
          label={copy.showMore}
          loading={queue.isFetchingNextPage}
          onPress={() => void queue.fetchNextPage()}
        />
      )}
    </>
  );
}
