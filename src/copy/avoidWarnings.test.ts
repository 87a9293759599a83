import type { HairProfile, LabelAnalysis } from '@/api/schema';
import { explainScore } from '@/domain/score/explainScore';
import { createIngredient, createIngredients, createLabel } from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';

import { listAvoidWarnings } from './avoidWarnings';

const SULFONATE = createIngredient({ name: 'Olefin Sulfonate', functions: ['surfactant-harsh'] });

function listWarnings(label: LabelAnalysis, answers: Partial<HairProfile>) {
  return listAvoidWarnings(explainScore(label, createModel(answers)).violations);
}

test('names every violated entry in one warning', () => {
  const label = createLabel(createIngredients('Dimethicone', 'Parfum', 'Coconut Oil'));

  expect(
    listWarnings(label, { avoid: ['silicones', 'fragrance'], customAvoid: ['coconut'] }),
  ).toEqual([
    { headline: 'Contains silicones, fragrance and coconut, which you avoid', detail: '' },
  ]);
});

test('warns of a may-contain item separately', () => {
  const mayContain = createIngredients('Dimethicone');
  const label = createLabel(createIngredients('Parfum'), { mayContain });

  expect(listWarnings(label, { avoid: ['silicones', 'fragrance'] })[1]).toEqual({
    headline: 'May contain silicones, which you avoid',
    detail: 'The label says that some bottles have dimethicone.',
  });
});

test('does not call olefin sulfonate a sulfate', () => {
  expect(listWarnings(createLabel([SULFONATE]), { avoid: ['sulfates'] })).toEqual([
    {
      headline: 'Contains a sulfate-strength cleanser, which you avoid',
      detail: 'Olefin sulfonate isn’t a sulfate, but it cleans just as strongly.',
    },
  ]);
});

test('warns of sulfates when a sulfate accompanies the sulfonate', () => {
  const label = createLabel([SULFONATE, ...createIngredients('Sodium Laureth Sulfate')]);

  expect(listWarnings(label, { avoid: ['sulfates'] })).toEqual([
    { headline: 'Contains sulfates, which you avoid', detail: '' },
  ]);
});
