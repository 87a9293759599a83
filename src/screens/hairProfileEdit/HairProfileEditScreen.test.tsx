import { screen } from '@testing-library/react-native';

import type { HairProfile } from '@/api/schema';
import type { ProfileStep } from '@/domain/profile/steps';
import { createTestContext } from '@test/createTestContext';
import { createProfile } from '@test/factories/users';
import type { Routes } from '@test/fakeApi';
import { renderScreen } from '@test/renderWithApp';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { HairProfileEditScreen } from './HairProfileEditScreen';

const routes: Routes = {
  'GET /ingredients/avoid-preview': ({ query }) =>
    query.get('term') === 'parabens'
      ? { matchCount: 3, exampleNames: ['Methylparaben'] }
      : { matchCount: 0, exampleNames: [] },
};

async function renderEditor(step: ProfileStep, overrides: Partial<HairProfile> = {}) {
  const context = await createTestContext({ profile: createProfile(overrides), routes });
  await renderScreen(HairProfileEditScreen, context, { step });

  async function saveProfile() {
    await pressButton('Save');
    return context.getStores().profile.state.getState().profile;
  }

  return { context, saveProfile };
}

const typeTerm = (text: string) => fillFields({ 'Ingredient to avoid': text });

test('changes one answer offline and keeps the others', async () => {
  const { context, saveProfile } = await renderEditor('porosity', { customAvoid: ['Aloe'] });
  context.setOnline(false);

  await pressOption(/^High porosity/);

  expect(await saveProfile()).toEqual(createProfile({ porosity: 'high', customAvoid: ['Aloe'] }));
});

describe('goals', () => {
  test('refuses a fourth goal', async () => {
    await renderEditor('goals', { goals: ['moisture', 'growth', 'volume'] });

    await pressOption(/^Repair/);

    expect(await screen.findByText(/You can have up to 3 goals/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Repair/ })).not.toBeChecked();
  });

  test('requires one goal', async () => {
    const { saveProfile } = await renderEditor('goals', { goals: ['volume'] });

    await pressOption(/^Volume/);

    expect(await saveProfile()).toMatchObject({ goals: ['volume'] });
    expect(screen.getByText('Pick at least one goal.')).toBeOnTheScreen();
  });
});

describe('custom avoid terms', () => {
  test.each([
    ['parabens', 'Matches Methylparaben and 2 others.'],
    ['cocnut', /^Matches no ingredient/],
    ['silicone', 'This selects “Silicones” above.'],
  ])('previews %j', async (term, expectedPreview) => {
    await renderEditor('avoid');

    await typeTerm(term);

    expect(await screen.findByText(expectedPreview)).toBeOnTheScreen();
  });

  test('says that there is no preview offline', async () => {
    const { context } = await renderEditor('avoid');
    context.setOnline(false);

    await typeTerm('parabens');

    expect(await screen.findByText(/can’t preview matches/)).toBeOnTheScreen();
  });

  test('adds each term of a pasted list', async () => {
    await renderEditor('avoid');
    await typeTerm('coconut, shea');

    await pressButton('Add');

    expect(await screen.findAllByRole('button', { name: /^Remove (coconut|shea)$/ })).toHaveLength(
      2,
    );
  });

  test('saves a term that was typed but not added', async () => {
    const { saveProfile } = await renderEditor('avoid');

    await typeTerm('lanolin');

    expect(await saveProfile()).toMatchObject({ customAvoid: ['lanolin'] });
  });

  test('adds a suggestion', async () => {
    const { saveProfile } = await renderEditor('avoid');

    await pressButton('Add Mineral oil');

    expect(await saveProfile()).toMatchObject({ customAvoid: ['Mineral oil'] });
  });

  test('removes a term', async () => {
    const { saveProfile } = await renderEditor('avoid', { customAvoid: ['Aloe', 'Shea'] });

    await pressButton('Remove Aloe');

    expect(await saveProfile()).toMatchObject({ customAvoid: ['Shea'] });
  });

  test('names the limit for a term that is too long', async () => {
    await renderEditor('avoid');

    await typeTerm('a'.repeat(101));

    expect(await screen.findByText(/Keep each name to 100 characters/)).toBeOnTheScreen();
  });
});
