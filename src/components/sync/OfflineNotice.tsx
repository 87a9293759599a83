import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/store/syncStatus';

/** Renders nothing while online. */
export function OfflineNotice({ message }: { message: string }) {
  return useIsOnline() ? null : <Notice variant="offline" message={message} />;
}
