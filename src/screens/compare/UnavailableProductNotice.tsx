import { hasErrorCode, NetworkError } from '@/api/errors';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { compareCopy } from '@/copy/compare';

import type { UnavailableProduct } from './useComparedProducts';

const copy = compareCopy.unavailable;

interface UnavailableProductNoticeProps {
  product: UnavailableProduct;
  onRemove: (productId: string) => void;
}

export function UnavailableProductNotice({ product, onRemove }: UnavailableProductNoticeProps) {
  const { productId, error, refetch } = product;
  const removeAction = { label: copy.remove, onPress: () => onRemove(productId) };

  if (hasErrorCode(error, 'not-found')) {
    return <Notice variant="warning" message={copy.notFound} action={removeAction} />;
  }
  if (error instanceof NetworkError) {
    return <Notice variant="warning" message={copy.offline} action={removeAction} />;
  }
  return <RetryNotice title={copy.failed} error={error} onRetry={refetch} />;
}
