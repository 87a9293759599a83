import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/copy/errors';
import { submissionsCopy as copy, submissionStateLabels } from '@/copy/submissions';
import type { SubmissionEntry } from '@/store/submissions';

import { EditorNote } from './EditorNote';

interface SubmissionFormNoticesProps {
  /** The submission that the form revises. */
  entry: SubmissionEntry | undefined;
  isAtLimit: boolean;
}

export function SubmissionFormNotices({ entry, isAtLimit }: SubmissionFormNoticesProps) {
  const rejectReason = entry?.record.rejectReason ?? null;

  return (
    <>
      {rejectReason !== null && <EditorNote reason={rejectReason} />}
      {isAtLimit && <Notice variant="warning" {...copy.limit} />}
      {!isAtLimit && entry?.error && (
        <Notice
          variant="error"
          title={submissionStateLabels.failed}
          message={getErrorMessage(entry.error)}
        />
      )}
      {!isAtLimit && <OfflineNotice message={copy.offline} />}
    </>
  );
}
