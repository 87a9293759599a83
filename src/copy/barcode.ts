import type { BarcodeError } from '@/domain/barcode';

import { formatCount } from './format';

const ERROR_MESSAGES: Record<BarcodeError, (digitCount: number) => string> = {
  empty: () => 'Enter the digits printed under the bars.',
  invalidCharacters: () => 'A barcode has only digits. Remove any letters or symbols.',
  invalidLength: (digitCount) =>
    `That’s ${formatCount(digitCount, 'digit')}, and a barcode has 8, 12 or 13. Check the small ones at each end.`,
  invalidCheckDigit: () =>
    'The last digit, the check digit, doesn’t match the rest. One of them is probably mistyped.',
};

export function describeBarcodeError(error: BarcodeError, digitCount: number): string {
  return ERROR_MESSAGES[error](digitCount);
}

/** Groups a canonical `barcode` as it is printed: as UPC-A, EAN-13 or EAN-8. */
export function formatBarcode(barcode: string): string {
  return barcode
    .replace(/^0(\d)(\d{5})(\d{5})(\d)$/, '$1 $2 $3 $4')
    .replace(/^(\d)(\d{6})(\d{6})$/, '$1 $2 $3')
    .replace(/^(\d{4})(\d{4})$/, '$1 $2');
}
