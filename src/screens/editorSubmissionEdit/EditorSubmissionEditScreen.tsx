import { LoadingState } from '@/components/loading/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { editorCopy, submissionEditCopy as copy } from '@/copy/editor';
import type { RootScreenProps } from '@/navigation/routes';
import { useEditorSubmission } from '@/store/editorQueue';

import { SubmissionEditForm } from './SubmissionEditForm';

export function EditorSubmissionEditScreen({
  navigation,
  route,
}: RootScreenProps<'EditorSubmissionEdit'>) {
  const { data, error, refetch } = useEditorSubmission(route.params.submissionId);

  if (data) return <SubmissionEditForm submission={data.submission} product={data.product} />;
  return (
    <Screen headerLabel={copy.headerLabel} onClose={navigation.goBack}>
      <LoadingState error={error} onRetry={refetch} offlineCopy={editorCopy.offline} />
    </Screen>
  );
}
