import type { HairProfile } from '@/api/schema';
import { explainScore } from '@/domain/score/explainScore';
import { createIngredients, createLabel, type IngredientName } from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';

import { summarizeScore } from './score';

function summarizeLabel(names: IngredientName[], answers: Partial<HairProfile>) {
  const explanation = explainScore(createLabel(createIngredients(...names)), createModel(answers));
  return summarizeScore(explanation, createProfile(answers));
}

test.each<[string, IngredientName[], Partial<HairProfile>]>([
  [
    'Rich enough to seal moisture in.',
    ['Shea Butter', 'Coconut Oil'],
    { porosity: 'high', goals: ['moisture'] },
  ],
  ['Seals in some moisture.', ['Shea Butter'], { porosity: 'high' }],
  ['A little heavy for your hair.', ['Shea Butter'], { porosity: 'low' }],
  ['Its pros and cons even out.', ['Shea Butter'], { porosity: 'low', goals: ['moisture'] }],
  [
    'Has something you’d rather skip.',
    ['Shea Butter'],
    { porosity: 'high', customAvoid: ['shea'] },
  ],
  ['Neutral for your hair.', ['Shea Butter'], {}],
])('summarizes a score as "%s"', (expected, names, answers) => {
  expect(summarizeLabel(names, answers).summary).toBe(expected);
});

test('names the profile answer behind the deciding rule', () => {
  const { overline } = summarizeLabel(['Sodium Laureth Sulfate'], {
    curlPattern: '4C',
    scalp: 'dry',
  });

  expect(overline).toBe('4C · Dry scalp');
});
