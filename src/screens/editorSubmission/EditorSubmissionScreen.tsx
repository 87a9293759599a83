import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';

import { hasErrorCode } from '@/api/errors';
import { ClaimsSection } from '@/components/analysis/ClaimsSection';
import { LoadingState } from '@/components/loading/LoadingState';
import { SubmissionHeading } from '@/components/submissions/SubmissionHeading';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { editorCopy, editorSubmissionCopy as copy } from '@/copy/editor';
import { submissionKindLabels, submissionStateLabels } from '@/copy/submissions';
import type { RootScreenProps } from '@/navigation/routes';
import { useEditorSubmission } from '@/store/editorQueue';

import { DecisionButtons } from './DecisionButtons';
import { DetailsCard } from './DetailsCard';
import { LabelChangesSection } from './LabelChangesSection';
import { ParsedLabelSection } from './ParsedLabelSection';
import { UnknownNamesSection } from './UnknownNamesSection';

export function EditorSubmissionScreen({ navigation, route }: RootScreenProps<'EditorSubmission'>) {
  const { submissionId } = route.params;
  const { data, error, refetch } = useEditorSubmission(submissionId);
  const refreshControl = useSyncRefreshControl();
  const openEditForm = () => navigation.navigate('EditorSubmissionEdit', { submissionId });

  if (hasErrorCode(error, 'not-found')) {
    const action = { label: copy.backToQueue, onPress: navigation.goBack };
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState {...copy.withdrawn} icon={ArrowUUpLeftIcon} tone="grey" action={action} />
      </Screen>
    );
  }
  if (!data) {
    return (
      <Screen onBack={navigation.goBack}>
        <LoadingState error={error} onRetry={refetch} offlineCopy={editorCopy.offline} />
      </Screen>
    );
  }

  const { submission, product, label } = data;
  const isPending = submission.status === 'pending';
  return (
    <Screen
      onBack={navigation.goBack}
      headerLabel={submissionKindLabels[submission.kind]}
      refreshControl={refreshControl}
      actions={
        isPending && (
          <IconButton icon={PencilSimpleIcon} aria-label={copy.edit} onPress={openEditForm} />
        )
      }
      footer={isPending && <DecisionButtons submission={submission} />}
    >
      <SubmissionHeading submission={submission} />
      {!isPending && (
        <Notice
          variant={submission.status === 'published' ? 'success' : 'warning'}
          title={submissionStateLabels[submission.status]}
          message={submission.rejectReason ?? copy.decided}
        />
      )}
      {isPending && <OfflineNotice message={editorCopy.decisionOffline} />}
      {submission.kind === 'product' && <DetailsCard product={product} />}
      {submission.kind === 'correction' && submission.status !== 'published' && (
        <LabelChangesSection previousLabel={product.label} nextLabel={label} />
      )}
      <ParsedLabelSection label={label} photoId={submission.panelPhotoId} />
      <UnknownNamesSection label={label} />
      <ClaimsSection label={label} />
    </Screen>
  );
}
