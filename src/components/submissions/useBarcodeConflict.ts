import { skipToken, useQuery } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import type { BarcodeAvailability } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { parseBarcode } from '@/domain/barcode';

/**
 * Returns the server's answer if a product other than `productId` has the typed barcode. A failed
 * check returns null, because the server checks again when it receives the submission.
 */
export function useBarcodeConflict(text: string, productId: string): BarcodeAvailability | null {
  const { api } = useAppContext();
  const result = parseBarcode(text);
  const code = result.isValid ? result.barcode : null;
  const { data } = useQuery({
    queryKey: ['barcodeAvailability', code],
    queryFn: code
      ? () => unwrapData(api.GET('/submissions/barcode/{code}', { params: { path: { code } } }))
      : skipToken,
    // A cached conflict would block a barcode that a rejection or a withdrawal has since freed.
    gcTime: 0,
  });
  return data && !data.isAvailable && data.product?.id !== productId ? data : null;
}
