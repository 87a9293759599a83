import type { HairProfile } from '@/api/schema';
import { createIngredients, createLabel, type IngredientName } from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';

import { explainScore } from './explainScore';
import { findDecidingRule } from './findDecidingRule';

function findRule(names: IngredientName[], answers: Partial<HairProfile>) {
  return findDecidingRule(
    explainScore(createLabel(createIngredients(...names)), createModel(answers)),
  );
}

test('returns the largest gain of a score that rose', () => {
  const ruleId = findRule(['Shea Butter'], { porosity: 'high', goals: ['moisture'] });

  expect(ruleId).toBe('high-porosity-butter-or-oil');
});

test('ignores a larger gain when the score fell overall', () => {
  const ruleId = findRule(['Glycerin', 'Honey', 'Panthenol', 'Alcohol Denat.', 'Dimethicone'], {
    curlPattern: '4C',
    goals: ['moisture'],
  });

  expect(ruleId).toBe('tight-curls-drying-alcohol');
});

test('returns no gain for an avoided product that still scores above the base', () => {
  const ruleId = findRule(['Shea Butter', 'Coconut Oil', 'Glycerin', 'Honey', 'Parfum'], {
    porosity: 'high',
    goals: ['moisture'],
    avoid: ['fragrance'],
  });

  expect(ruleId).toBeNull();
});

test('returns null when gains and losses cancel', () => {
  expect(findRule(['Shea Butter'], { porosity: 'low', goals: ['moisture'] })).toBeNull();
});
