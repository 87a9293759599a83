import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { useState } from 'react';

import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { ReportedReviewList } from '@/components/reviews/ReportedReviewList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { dictionaryCopy } from '@/copy/dictionary';
import { editorQueueCopy as copy } from '@/copy/editor';
import type { RootScreenProps } from '@/navigation/routes';
import { useEditorQueue } from '@/store/editorQueue';
import { useReportedReviewCount } from '@/store/reportedReviews';

import { QueueTabs, type QueueTab } from './QueueTabs';
import { SubmissionQueue } from './SubmissionQueue';

export function EditorQueueScreen({ navigation }: RootScreenProps<'EditorQueue'>) {
  const [tab, setTab] = useState<QueueTab>('product');
  const queues = { product: useEditorQueue('product'), correction: useEditorQueue('correction') };
  const reportCount = useReportedReviewCount();

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      refreshControl={useSyncRefreshControl()}
      actions={
        <IconButton
          icon={BookOpenTextIcon}
          aria-label={dictionaryCopy.open}
          onPress={() => navigation.navigate('EditorDictionary')}
        />
      }
    >
      <QueueTabs
        value={tab}
        onChange={setTab}
        counts={{
          product: queues.product.data?.totalCount,
          correction: queues.correction.data?.totalCount,
          report: reportCount,
        }}
      />
      {tab === 'report' ? (
        <ReportedReviewList />
      ) : (
        <SubmissionQueue kind={tab} queue={queues[tab]} />
      )}
    </Screen>
  );
}
