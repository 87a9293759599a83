import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Notice } from '@/components/ui/Notice';

interface RequestNoticeProps {
  errorMessage: string | undefined;
  offlineMessage: string;
}

/** Shows why a request failed or, before any attempt, that it needs a connection. */
export function RequestNotice({ errorMessage, offlineMessage }: RequestNoticeProps) {
  if (errorMessage) return <Notice variant="error" message={errorMessage} />;
  return <OfflineNotice message={offlineMessage} />;
}
