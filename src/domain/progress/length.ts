import { INPUT_LIMITS } from '@/api/limits';

export const LENGTH_UNITS = ['cm', 'in'] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const MAX_LENGTH_CM = INPUT_LIMITS.ProgressEntryInput.lengthCm.maximum;

const CM_PER_UNIT = { cm: 1, in: 2.54, mm: 0.1 };
const DISPLAYED_DECIMAL_COUNTS = { cm: 1, in: 2 };
/** Represents an eighth of an inch exactly. */
const STORED_DECIMAL_COUNT = 4;

const UNIT_SUFFIXES = [
  { unit: 'cm', pattern: /(cms?|centimet(er|re)s?)\.?$/ },
  { unit: 'mm', pattern: /(mm|millimet(er|re)s?)\.?$/ },
  { unit: 'in', pattern: /(ins?|inch|inches|["“”]|['‘’′]{2})\.?$/ },
] as const;
// At most two digits follow a comma, because "1,000" could be 1 or 1000.
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*\.\d+|\d*,\d{1,2})$/;
const FRACTION_PATTERN = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?(\d+)$/;
const VULGAR_FRACTION_PATTERN = /[¼-¾⅐-⅞]/;

export type LengthError = 'notNumeric' | 'negative' | 'tooLong';

type LengthParseResult =
  | { isValid: true; lengthCm: number | null; hasUnit: boolean }
  | { isValid: false; error: LengthError };

/** Parses text such as `21,5`, `21 cm`, `8 1/2` or `8½"`. Blank text gives a null length. */
export function parseLength(text: string, defaultUnit: LengthUnit): LengthParseResult {
  // Without the space, NFKC would turn "8½" into "81⁄2".
  const normalizedText = text
    .replace(VULGAR_FRACTION_PATTERN, ' $&')
    .normalize('NFKC')
    .toLowerCase()
    .trim();
  if (normalizedText === '') return { isValid: true, lengthCm: null, hasUnit: false };
  if (/^[-−] ?\d/.test(normalizedText)) return { isValid: false, error: 'negative' };

  const suffix = UNIT_SUFFIXES.find(({ pattern }) => pattern.test(normalizedText));
  const numberText = suffix ? normalizedText.replace(suffix.pattern, '').trim() : normalizedText;
  const value = parseNumber(numberText);
  if (value === null) return { isValid: false, error: 'notNumeric' };

  const cmPerUnit = CM_PER_UNIT[suffix?.unit ?? defaultUnit];
  const lengthCm = roundNumber(value * cmPerUnit, STORED_DECIMAL_COUNT);
  if (lengthCm > MAX_LENGTH_CM) return { isValid: false, error: 'tooLong' };
  return { isValid: true, lengthCm, hasUnit: suffix !== undefined };
}

/** Returns the length in `unit`, rounded for display. */
export function convertLength(lengthCm: number, unit: LengthUnit): number {
  return roundNumber(lengthCm / CM_PER_UNIT[unit], DISPLAYED_DECIMAL_COUNTS[unit]);
}

function parseNumber(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));

  const match = FRACTION_PATTERN.exec(text);
  if (!match) return null;
  const [, integerPart = '0', numerator, denominator] = match;
  const fraction = Number(numerator) / Number(denominator);
  // An improper fraction such as "81/2" is more likely a missing space than 40.5.
  return fraction < 1 ? Number(integerPart) + fraction : null;
}

function roundNumber(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
