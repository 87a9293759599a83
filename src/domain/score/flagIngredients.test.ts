import type { HairProfile } from '@/api/schema';
import {
  createIngredients,
  createLabel,
  createNeutralIngredients,
  createUnknownIngredient,
  type IngredientName,
} from '@test/factories/labels';
import { createModel, SCORING_RULES } from '@test/factories/scoringRules';

import { flagIngredients } from './flagIngredients';
import { createScoringModel } from './scoringModel';

test.each<[IngredientName, Partial<HairProfile>, string, string]>([
  ['Parfum', { avoid: ['fragrance'] }, 'red', 'avoided'],
  ['Dimethicone', { curlPattern: '4A' }, 'red', 'losesPoints'],
  ['Shea Butter', { porosity: 'low' }, 'amber', 'losesPoints'],
  ['Alcohol Denat.', {}, 'amber', 'caution'],
  ['Arginine', { avoid: ['protein'] }, 'amber', 'relatedToAvoidedProtein'],
  ['Cetyl Alcohol', { goals: ['definition'] }, 'green', 'earnsPoints'],
  ['Hydrolyzed Keratin', { porosity: 'high' }, 'green', 'earnsPoints'],
  ['Shea Butter', { porosity: 'low', goals: ['moisture'] }, 'green', 'neutral'],
])('flags %s for %j as %s: %s', (name, profile, flag, kind) => {
  const label = createLabel(createIngredients(name));

  expect(flagIngredients(label, createModel(profile))).toMatchObject([{ flag, reason: { kind } }]);
});

test('weights the points by position before choosing the flag', () => {
  const label = createLabel([...createNeutralIngredients(5), ...createIngredients('Dimethicone')]);

  const flaggedItem = flagIngredients(label, createModel({ curlPattern: '4A' })).at(-1);

  expect(flaggedItem).toMatchObject({ position: 6, points: -3, flag: 'amber' });
});

test('flags an unknown name red when it matches a custom term', () => {
  const label = createLabel([createUnknownIngredient('Wild Yam Complex')]);

  expect(flagIngredients(label, createModel({ customAvoid: ['yam'] }))[0]?.flag).toBe('red');
});

test('gives a may-contain item no position and no points', () => {
  const label = createLabel([], { mayContain: createIngredients('Coconut Oil') });

  expect(flagIngredients(label, createModel({ porosity: 'high' }))).toMatchObject([
    { position: null, points: 0, flag: 'green' },
  ]);
});

test('gives a guest the flags that need no profile', () => {
  const ingredients = createIngredients('Water', 'Sodium Laureth Sulfate');
  const label = createLabel([...ingredients, createUnknownIngredient()]);

  const flaggedItems = flagIngredients(label, createScoringModel(null, SCORING_RULES));

  expect(flaggedItems.map(({ flag }) => flag)).toEqual(['green', 'amber', 'grey']);
});
