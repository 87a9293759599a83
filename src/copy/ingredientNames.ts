import type { IngredientFunction, LabelItem } from '@/api/schema';

import { capitalizeText, formatOrdinal, joinWords } from './format';
import { functionLabels } from './ingredients';

/** An unrecognized "name" can be a whole sentence of pack text. */
const MAX_NAME_LENGTH = 72;
const MAX_LISTED_NAME_COUNT = 3;
const UPPERCASE_WORD = /\p{Lu}{3,}/gu;
const ABBREVIATION = /^(AMP|BH[AT]|BTMS|[DMT]EA|DMDM|EDTA|HCL|[MT]IPA|PCA|PEG|PPG|PVP|SLE?S)$/;

/** The items of a product list have only `name`. */
export type NamedItem = Pick<LabelItem, 'name'> & Partial<LabelItem>;

/** Returns the name as printed, without words in capitals and truncated to MAX_NAME_LENGTH. */
export function getPrintedName({ name }: NamedItem): string {
  const text = name.replace(UPPERCASE_WORD, (word) =>
    ABBREVIATION.test(word) ? word : capitalizeText(word.toLowerCase()),
  );
  return text.length > MAX_NAME_LENGTH ? `${text.slice(0, MAX_NAME_LENGTH).trimEnd()}…` : text;
}

/** Returns the common name, unless there is none or it is an abbreviation such as "SLES". */
export function getDisplayName(item: NamedItem): string {
  const { commonName, inciName } = item;
  if (commonName && commonName !== commonName.toUpperCase()) return commonName;
  return inciName ?? getPrintedName(item);
}

/** Returns "shea butter, glycerin and 2 more", for use inside a sentence. */
export function formatIngredientNames(items: readonly NamedItem[]): string {
  const names = [...new Set(items.map((item) => lowercaseWords(getDisplayName(item))))];
  if (names.length <= MAX_LISTED_NAME_COUNT) return joinWords(names);
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT - 1);
  return joinWords([...listedNames, `${names.length - listedNames.length} more`]);
}

/** Returns "Butter, emollient". */
export function formatFunctions(functions: readonly IngredientFunction[], separator = ', ') {
  return functions
    .map((name, index) =>
      index === 0 ? functionLabels[name] : lowercaseWords(functionLabels[name]),
    )
    .join(separator);
}

/** Returns "19th of 22". */
export function formatPosition(position: number, ingredientCount: number): string {
  return `${formatOrdinal(position)} of ${ingredientCount}`;
}

/** Lowercases capitalized words, and keeps abbreviations such as "PEG-40" and "UV". */
function lowercaseWords(text: string): string {
  return text.replace(/\b[A-Z][a-z]/g, (letters) => letters.toLowerCase());
}
