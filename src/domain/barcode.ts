export type BarcodeError = 'empty' | 'invalidCharacters' | 'invalidLength' | 'invalidCheckDigit';

export type BarcodeParseResult =
  { isValid: true; barcode: string } | { isValid: false; error: BarcodeError; digitCount: number };

const EAN_8_LENGTH = 8;
const UPC_A_LENGTH = 12;
const EAN_13_LENGTH = 13;

// White space, hyphens, dashes, and the zero-width characters that pasted text can hold.
const SEPARATORS = /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212]/g;

/**
 * Returns the canonical form of a typed or scanned code: 8 digits for EAN-8, otherwise 13.
 *
 * Eight digits can be valid as both EAN-8 and UPC-E. They are read as EAN-8 unless `isUpcE` is set,
 * which only a camera can know.
 */
export function parseBarcode(input: string, { isUpcE = false } = {}): BarcodeParseResult {
  const text = input.normalize('NFKC').replace(SEPARATORS, '');
  const error = findFormatError(text);
  if (error) return { isValid: false, error, digitCount: text.replace(/\D/g, '').length };

  const shouldExpand = /^[01]\d{7}$/.test(text) && (isUpcE || !hasValidCheckDigit(text));
  const digits = shouldExpand ? expandUpcE(text) : text;
  if (!hasValidCheckDigit(digits)) {
    return { isValid: false, error: 'invalidCheckDigit', digitCount: text.length };
  }
  return { isValid: true, barcode: digits.length === UPC_A_LENGTH ? `0${digits}` : digits };
}

export function calculateCheckDigit(dataDigits: string): number {
  const sum = [...dataDigits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

function findFormatError(text: string): BarcodeError | null {
  if (text === '') return 'empty';
  if (/\D/.test(text)) return 'invalidCharacters';
  if (![EAN_8_LENGTH, UPC_A_LENGTH, EAN_13_LENGTH].includes(text.length)) return 'invalidLength';
  return null;
}

function hasValidCheckDigit(digits: string): boolean {
  return calculateCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Restores the zeros that UPC-E omits from a UPC-A code. The seventh digit selects the layout. */
function expandUpcE(digits: string): string {
  const layout = Number(digits[6]);
  const checkDigit = digits.slice(7);
  if (layout <= 2) return `${digits.slice(0, 3)}${layout}0000${digits.slice(3, 6)}${checkDigit}`;
  if (layout === 3) return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (layout === 4) return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${layout}${checkDigit}`;
}
