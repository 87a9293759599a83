import { Notice } from '@/components/ui/Notice';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';

interface RetryNoticeProps {
  /** What failed to load. */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

/** The error of one section, on a screen whose other content is still usable. */
export function RetryNotice({ title, error, onRetry }: RetryNoticeProps) {
  return (
    <Notice
      variant="warning"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: commonCopy.retry, onPress: () => void onRetry() }}
    />
  );
}
