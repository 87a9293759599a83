import { RetryNotice } from '@/components/loading/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { productCopy as copy } from '@/copy/product';
import { useIsOnline } from '@/store/syncStatus';

interface ProductLoadNoticeProps {
  /** Set when only the product's summary is on screen, because the full product failed to load. */
  error: Error | null;
  onRetry: () => void;
}

export function ProductLoadNotice({ error, onRetry }: ProductLoadNoticeProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Notice variant="offline" message={error ? copy.offlineSummary : copy.cachedProduct} />;
  }
  return error && <RetryNotice title={copy.detailsFailed} error={error} onRetry={onRetry} />;
}
