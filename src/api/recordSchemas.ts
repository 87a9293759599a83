// Validators for the API models that the device stores. `satisfies` fails the type check when the
// server's model gains a field that its validator lacks.

import { z } from 'zod';

import * as api from './schema';

/** Drops the invalid items, for a list in which a newer server can send values that the app lacks. */
function createLenientArraySchema<TItem>(itemSchema: z.ZodType<TItem>) {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null));
}

const functionsSchema = createLenientArraySchema(z.enum(api.ingredientFunctionValues));

const scoringItemSchema = z.object({
  name: z.string(),
  functions: functionsSchema,
  matchWords: z.array(z.string()),
});

const labelItemSchema = scoringItemSchema.extend({
  inciName: z.string().nullable(),
  commonName: z.string().nullable(),
  explanation: z.string().nullable(),
  matchKind: z.enum(api.matchKindValues),
});

const claimCheckSchema = z.object({
  claim: z.string(),
  kind: z.enum(api.claimKindValues),
  status: z.enum(api.claimStatusValues),
  reason: z.enum(api.claimReasonValues),
  freeOfGroup: z.enum(api.freeOfGroupValues).nullable(),
  evidence: z.array(z.object({ name: z.string(), position: z.number().nullable() })),
});

const scoringLabelSchema = z.object({
  ingredients: z.array(scoringItemSchema),
  mayContain: z.array(scoringItemSchema),
  unscoredReason: z.enum(api.unscoredReasonValues).nullable(),
});

export const labelAnalysisSchema = scoringLabelSchema.extend({
  ingredients: z.array(labelItemSchema),
  mayContain: z.array(labelItemSchema),
  claimChecks: createLenientArraySchema(claimCheckSchema),
  goalChecks: createLenientArraySchema(claimCheckSchema),
}) satisfies z.ZodType<api.LabelAnalysis>;

export const productSummarySchema = z.object({
  id: z.string(),
  barcode: z.string().nullable(),
  name: z.string(),
  brand: z.string(),
  category: z.enum(api.productCategoryValues),
  imageUrl: z.string().nullable(),
  priceTier: z.number().nullable(),
  status: z.enum(api.productStatusValues),
  reviewCount: z.number(),
  ratingAvg: z.number().nullable(),
  updatedAt: z.string(),
  label: scoringLabelSchema,
}) satisfies z.ZodType<api.ProductSummary>;

export const productSchema = productSummarySchema.extend({
  label: labelAnalysisSchema,
  source: z.string().nullable(),
  rebuyCount: z.number(),
  labelUpdatedAt: z.string(),
}) satisfies z.ZodType<api.Product>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isEditor: z.boolean(),
}) satisfies z.ZodType<api.User>;

export const hairProfileSchema = z.object({
  curlPattern: z.enum(api.curlPatternValues),
  porosity: z.enum(api.porosityValues),
  density: z.enum(api.densityValues),
  thickness: z.enum(api.thicknessValues),
  scalp: z.enum(api.scalpValues),
  goals: z.array(z.enum(api.goalValues)),
  avoid: z.array(z.enum(api.avoidGroupValues)),
  customAvoid: z.array(z.string()),
}) satisfies z.ZodType<api.HairProfile>;

const scoringRuleSchema = z.object({
  id: z.enum(api.scoringRuleIdValues),
  profileField: z.enum(api.profileFieldValues),
  profileValues: z.array(
    z.enum([
      ...api.curlPatternValues,
      ...api.porosityValues,
      ...api.scalpValues,
      ...api.goalValues,
    ]),
  ),
  functions: functionsSchema,
  points: z.number(),
});

const avoidGroupRuleSchema = z.object({
  group: z.enum(api.avoidGroupValues),
  functions: functionsSchema,
  scoreCap: z.number().nullable(),
});

export const scoringRulesSchema = z.object({
  version: z.number(),
  baseScore: z.number(),
  minScore: z.number(),
  maxScore: z.number(),
  leadingPositionCount: z.number(),
  leadingWeight: z.number(),
  trailingWeight: z.number(),
  rules: z.array(scoringRuleSchema),
  avoidGroups: z.array(avoidGroupRuleSchema),
  avoidPenalty: z.number(),
  greatMatchMinScore: z.number(),
  okMinScore: z.number(),
  redFlagMaxPoints: z.number(),
  cautionFunctions: functionsSchema,
}) satisfies z.ZodType<api.ScoringRules>;

export const productReferenceSchema = productSummarySchema.pick({
  id: true,
  name: true,
  brand: true,
  category: true,
  imageUrl: true,
}) satisfies z.ZodType<api.ProductReference>;
