import {
  convertLength,
  MAX_LENGTH_CM,
  type LengthError,
  type LengthUnit,
} from '@/domain/progress/length';

const LENGTH_EXAMPLES: Record<LengthUnit, string> = { cm: '21.5', in: '8.5 or 8 1/2' };

/** Returns "21.5 cm". */
export function formatLength(lengthCm: number, unit: LengthUnit): string {
  return `${convertLength(lengthCm, unit)} ${unit}`;
}

/** Returns "+3.2", "−0.5" or "0", without the unit. */
export function formatLengthDelta(deltaCm: number, unit: LengthUnit): string {
  const magnitude = convertLength(Math.abs(deltaCm), unit);
  if (magnitude === 0) return '0';
  return `${deltaCm > 0 ? '+' : '−'}${magnitude}`;
}

export function getLengthErrorMessage(error: LengthError, unit: LengthUnit): string {
  const messages: Record<LengthError, string> = {
    notNumeric: `Enter the length as a number, like ${LENGTH_EXAMPLES[unit]}.`,
    negative: 'A length can’t be less than 0.',
    tooLong: `Enter a length up to ${formatLength(MAX_LENGTH_CM, unit)}.`,
  };
  return messages[error];
}
