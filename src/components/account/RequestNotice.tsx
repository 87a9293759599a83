import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/store/syncStatus';

interface RequestNoticeProps {
  errorMessage: string | undefined;
  offlineMessage: string;
}

/** Shows why a request failed or, before any attempt, that it needs a connection. */
export function RequestNotice({ errorMessage, offlineMessage }: RequestNoticeProps) {
  const isOnline = useIsOnline();
  if (errorMessage) return <Notice variant="error" message={errorMessage} />;
  return isOnline ? null : <Notice variant="offline" message={offlineMessage} />;
}
