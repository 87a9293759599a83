import type { HairProfile, ScoringRule, ScoringRules } from '@/api/schema';
import { createScoringModel } from '@/domain/score/scoringModel';

import { createProfile } from './users';

type Condition = Pick<ScoringRule, 'profileField' | 'profileValues'>;

const highPorosity: Condition = { profileField: 'porosity', profileValues: ['high'] };
const lowPorosity: Condition = { profileField: 'porosity', profileValues: ['low'] };
const moisture: Condition = { profileField: 'goals', profileValues: ['moisture'] };
const definition: Condition = { profileField: 'goals', profileValues: ['definition'] };
const dryScalp: Condition = { profileField: 'scalp', profileValues: ['dry'] };
const tightCurls: Condition = {
  profileField: 'curlPattern',
  profileValues: ['3C', '4A', '4B', '4C'],
};

function createRule(
  id: ScoringRule['id'],
  condition: Condition,
  functions: ScoringRule['functions'],
  points: number,
): ScoringRule {
  return { id, ...condition, functions, points };
}

/** The fake API's reply to `GET /scoring/rules`. */
export const SCORING_RULES: ScoringRules = {
  version: 1,
  baseScore: 60,
  minScore: 0,
  maxScore: 100,
  leadingPositionCount: 5,
  leadingWeight: 1,
  trailingWeight: 0.5,
  rules: [
    createRule('high-porosity-butter-or-oil', highPorosity, ['butter', 'oil'], 6),
    createRule('high-porosity-protein', highPorosity, ['protein'], 4),
    createRule('low-porosity-humectant', lowPorosity, ['humectant'], 5),
    createRule('low-porosity-butter', lowPorosity, ['butter'], -4),
    createRule('moisture-humectant-or-emollient', moisture, ['humectant', 'emollient'], 4),
    createRule('definition-fatty-alcohol', definition, ['fatty-alcohol'], 3),
    createRule('dry-scalp-harsh-surfactant', dryScalp, ['surfactant-harsh'], -10),
    createRule('tight-curls-drying-alcohol', tightCurls, ['drying-alcohol'], -8),
    createRule('tight-curls-insoluble-silicone', tightCurls, ['silicone-insoluble'], -6),
  ],
  avoidGroups: [
    { group: 'sulfates', functions: ['surfactant-harsh'], scoreCap: 50 },
    { group: 'silicones', functions: ['silicone-insoluble', 'silicone-soluble'], scoreCap: null },
    { group: 'fragrance', functions: ['fragrance'], scoreCap: null },
    { group: 'protein', functions: ['protein'], scoreCap: null },
    { group: 'drying-alcohols', functions: ['drying-alcohol'], scoreCap: null },
  ],
  avoidPenalty: 25,
  greatMatchMinScore: 75,
  okMinScore: 50,
  redFlagMaxPoints: -6,
  cautionFunctions: ['surfactant-harsh', 'drying-alcohol', 'silicone-insoluble', 'fragrance'],
};

export function createModel(profileOverrides: Partial<HairProfile> = {}) {
  return createScoringModel(createProfile(profileOverrides), SCORING_RULES);
}
