import { BookOpenTextIcon } from 'phosphor-react-native/src/icons/BookOpenText';
import { useState } from 'react';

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
  const counts = {
    product: useEditorQueue('product').data?.totalCount,
    correction: useEditorQueue('correction').data?.totalCount,
    report: useReportedReviewCount(),
  };

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      body="list"
      actions={
        <IconButton
          icon={BookOpenTextIcon}
          aria-label={dictionaryCopy.open}
          onPress={() => navigation.navigate('EditorDictionary')}
        />
      }
    >
      <QueueTabs value={tab} onChange={setTab} counts={counts} />
      {tab === 'report' ? <ReportedReviewList /> : <SubmissionQueue key={tab} kind={tab} />}
    </Screen>
  );
}
