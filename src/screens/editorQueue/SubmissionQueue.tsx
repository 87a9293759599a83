import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';

import type { SubmissionKind } from '@/api/schema';
import { PagedList } from '@/components/loading/PagedList';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { editorCopy, editorQueueCopy as copy } from '@/copy/editor';
import { useEditorQueue } from '@/store/editorQueue';
import { useToday } from '@/store/today';

import { QueueItemCard } from './QueueItemCard';

export function SubmissionQueue({ kind }: { kind: SubmissionKind }) {
  const query = useEditorQueue(kind);
  const today = useToday();
  const items = query.data?.items ?? [];

  return (
    <PagedList
      testID="editor-queue"
      query={query}
      items={items}
      renderItem={(item) => <QueueItemCard item={item} today={today} />}
      Skeleton={ProductListSkeleton}
      emptyState={<EmptyState {...copy.empty[kind]} icon={ChecksIcon} tone="green" />}
      nextPageErrorTitle={editorCopy.nextPageFailed}
      offlineCopy={editorCopy.offline}
      header={
        items.length > 0 && (
          <>
            <OfflineNotice message={editorCopy.decisionOffline} />
            <SectionHeader title={copy.listTitles[kind]} detail={copy.order} />
          </>
        )
      }
    />
  );
}
