import { z } from 'zod';

import { ApiError } from '@/api/errors';
import { INPUT_LIMITS } from '@/api/limits';
import { ingredientFunctionValues, type Ingredient, type IngredientInput } from '@/api/schema';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { createTagsSchema } from '@/components/submissions/TagField';
import { ingredientFormCopy as copy } from '@/copy/dictionary';

const LIMITS = INPUT_LIMITS.IngredientInput;
const NAME_FIELDS = ['inciName', 'commonName', 'aliases', 'keywords'] as const;

export const ingredientFormSchema = z.object({
  inciName: createTextSchema(LIMITS.inciName).min(1, copy.inciNameRequired),
  commonName: createTextSchema(LIMITS.commonName).transform((name) => name || null),
  functions: z.array(z.enum(ingredientFunctionValues)).min(1, copy.functionsRequired),
  explanation: createTextSchema(LIMITS.explanation).min(1, copy.explanationRequired),
  aliases: createTagsSchema(LIMITS.aliases),
  keywords: createTagsSchema(LIMITS.keywords),
}) satisfies z.ZodType<IngredientInput>;

/** `newName` becomes an alias of `ingredient`, or the INCI name of a new entry. */
export function getDefaultValues(
  ingredient: Ingredient | undefined,
  newName: string | undefined,
): z.input<typeof ingredientFormSchema> {
  const aliases = new Set(ingredient?.aliases);
  if (ingredient && newName) aliases.add(newName);
  return {
    inciName: ingredient?.inciName ?? newName ?? '',
    commonName: ingredient?.commonName ?? '',
    functions: ingredient?.functions ?? [],
    explanation: ingredient?.explanation ?? '',
    aliases: { tags: [...aliases], draft: '' },
    keywords: { tags: ingredient?.keywords ?? [], draft: '' },
  };
}

/** Returns the form field and the message for a name in `input` that the server refused. */
export function findNameError(error: unknown, input: IngredientInput) {
  if (!(error instanceof ApiError)) return null;
  // The server names a list item by its index: "aliases.2".
  const [fieldName, index = 0] = error.body.fields[0]?.field.split('.') ?? [];
  const field = NAME_FIELDS.find((name) => name === fieldName);
  const name = field && [input[field]].flat()[Number(index)];
  if (!field || !name) return null;
  const isDuplicate = error.body.code === 'duplicate-ingredient';
  return {
    field,
    message: isDuplicate ? copy.describeDuplicate(name) : copy.describeInvalid(name),
  };
}
