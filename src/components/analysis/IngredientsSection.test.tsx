import { fireEvent, screen } from '@testing-library/react-native';

import type { HairProfile, LabelAnalysis } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import {
  createIngredient,
  createIngredients,
  createLabel,
  createNeutralIngredients,
  createUnknownIngredient,
} from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';
import { renderWithApp } from '@test/renderWithApp';

import { IngredientsSection } from './IngredientsSection';

async function renderSection(label: LabelAnalysis, answers: Partial<HairProfile> = {}) {
  const section = <IngredientsSection label={label} model={createModel(answers)} />;
  await renderWithApp(section, await createTestContext());
}

const pressButton = (name: RegExp) => fireEvent.press(screen.getByRole('button', { name }));

test('counts the ingredients by flag', async () => {
  const items = [...createIngredients('Water', 'Parfum', 'Dimethicone'), createUnknownIngredient()];

  await renderSection(createLabel(items), { avoid: ['silicones'] });

  const name = '1 fine for you · 1 to watch · 1 not for you · 1 unknown';
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
});

test.each([
  ['Butyrospermum Parkii Butter', 'Shea butter · Butter'],
  ['Butyrospermum Parkii (Shea) Butter', 'Butter'],
])('describes %s as "%s"', async (name, expected) => {
  const item = createIngredient({ name, commonName: 'Shea butter', functions: ['butter'] });

  await renderSection(createLabel([item]));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('lists may-contain items under their own heading', async () => {
  await renderSection(createLabel(undefined, { mayContain: createIngredients('Dimethicone') }));

  expect(screen.getByRole('heading', { name: 'May contain' })).toBeOnTheScreen();
  expect(screen.getByText('Dimethicone')).toBeOnTheScreen();
});

describe('a long list', () => {
  const label = createLabel([...createNeutralIngredients(59), ...createIngredients('Parfum')]);

  test('expands on request', async () => {
    await renderSection(label);
    expect(screen.queryByText('Solvent 59')).toBeNull();

    await pressButton(/Show all 60 ingredients/);

    expect(screen.getByText('Solvent 59')).toBeOnTheScreen();
  });

  test('never hides a red flag', async () => {
    await renderSection(label, { avoid: ['fragrance'] });

    expect(screen.getByRole('button', { name: /^Parfum, Red flag/ })).toBeOnTheScreen();
  });
});

describe('the explanation sheet', () => {
  test('says what the ingredient does', async () => {
    await renderSection(createLabel(createIngredients('Honey')));

    await pressButton(/^Honey/);

    expect(screen.getByText('What Honey does on hair.')).toBeOnTheScreen();
  });

  test('shows the points at the ingredient’s position', async () => {
    const items = [...createNeutralIngredients(5), ...createIngredients('Shea Butter')];
    await renderSection(createLabel(items), { porosity: 'high' });

    await pressButton(/^Shea Butter/);

    expect(screen.getByText('6th of 6')).toBeOnTheScreen();
    expect(screen.getByText('+3')).toBeOnTheScreen();
  });

  test('shows no points on a label without a score', async () => {
    const label = createLabel(createIngredients('Shea Butter'), {
      unscoredReason: 'incomplete-label',
    });
    await renderSection(label, { porosity: 'high' });

    await pressButton(/^Shea Butter/);

    expect(screen.getByText('What Shea Butter does on hair.')).toBeOnTheScreen();
    expect(screen.queryByText('+6')).toBeNull();
  });

  test.each([
    ['misspelling', /The label says “Glycrin”, which we read as Glycerin/],
    ['inferred', /we went by the pattern of its name/],
  ] as const)('discloses a match of kind %s', async (matchKind, expected) => {
    await renderSection(
      createLabel([createIngredient({ name: 'Glycrin', inciName: 'Glycerin', matchKind })]),
    );

    await pressButton(/^Glycrin/);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('tells a member who avoids protein why an amino acid is amber', async () => {
    await renderSection(createLabel(createIngredients('Arginine')), { avoid: ['protein'] });

    await pressButton(/^Arginine, Amber flag/);

    expect(screen.getByText(/one of its building blocks/)).toBeOnTheScreen();
  });
});
