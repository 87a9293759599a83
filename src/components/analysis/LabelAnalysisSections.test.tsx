import { fireEvent, screen, within } from '@testing-library/react-native';

import type { HairProfile, LabelAnalysis } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createClaimCheck } from '@test/factories/claims';
import { createIngredients, createLabel, createUnknownIngredient } from '@test/factories/labels';
import { createProfile } from '@test/factories/users';
import { renderWithApp } from '@test/renderWithApp';

import { LabelAnalysisSections } from './LabelAnalysisSections';

const SHAMPOO_LABEL = createLabel(
  createIngredients('Water', 'Sodium Laureth Sulfate', 'Glycerin', 'Shea Butter', 'Coconut Oil'),
);
const SULFATE_FREE_PROFILE = createProfile({
  porosity: 'high',
  goals: ['moisture'],
  avoid: ['sulfates'],
});

async function renderSections(
  label: LabelAnalysis,
  answers: Partial<HairProfile> = {},
  { isPartial = false } = {},
) {
  const context = await createTestContext({ profile: createProfile(answers) });
  return renderWithApp(<LabelAnalysisSections label={label} isPartial={isPartial} />, context);
}

async function openBreakdown() {
  await fireEvent.press(screen.getByRole('button', { name: 'See how it adds up' }));
  return within(screen.getByLabelText('How it adds up'));
}

describe('the score', () => {
  test('warns of an avoided ingredient', async () => {
    await renderSections(SHAMPOO_LABEL, SULFATE_FREE_PROFILE);

    expect(screen.getByText('Contains sulfates, which you avoid')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Score 50, Avoid' })).toBeOnTheScreen();
  });

  test('shows the fourth reason only in the breakdown', async () => {
    await renderSections(SHAMPOO_LABEL, { ...SULFATE_FREE_PROFILE, scalp: 'dry' });
    expect(screen.queryByText('Harsh on a dry scalp')).toBeNull();

    const breakdown = await openBreakdown();

    expect(breakdown.getByText('Harsh on a dry scalp')).toBeOnTheScreen();
  });

  test('shows the subtotal and its cap in the breakdown', async () => {
    await renderSections(SHAMPOO_LABEL, SULFATE_FREE_PROFILE);

    const breakdown = await openBreakdown();

    expect(breakdown.getByText('59')).toBeOnTheScreen();
    expect(breakdown.getByText('Capped')).toBeOnTheScreen();
  });

  test('links from the breakdown to the rules', async () => {
    const { onNavigate } = await renderSections(SHAMPOO_LABEL);
    const breakdown = await openBreakdown();

    await fireEvent.press(breakdown.getByRole('button', { name: 'How scores work' }));

    expect(onNavigate).toHaveBeenCalledWith('HowScoresWork', undefined);
  });

  test('explains a score that no rule moved', async () => {
    await renderSections(SHAMPOO_LABEL);

    expect(screen.getByText(/so it stays at 60/)).toBeOnTheScreen();
  });

  test('keeps the avoid warning of a label that has no score', async () => {
    await renderSections(
      { ...SHAMPOO_LABEL, unscoredReason: 'chemical-treatment' },
      SULFATE_FREE_PROFILE,
    );

    expect(screen.getByText('Contains sulfates, which you avoid')).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: /^Score/ })).toBeNull();
  });
});

describe('"Nothing you avoid"', () => {
  test('is shown for a fully recognized label', async () => {
    await renderSections(createLabel(), SULFATE_FREE_PROFILE);

    expect(screen.getByText('Nothing you avoid')).toBeOnTheScreen();
  });

  test('is replaced by the count of unknown ingredients', async () => {
    const label = createLabel([createUnknownIngredient('A'), createUnknownIngredient('B')]);
    await renderSections(label, SULFATE_FREE_PROFILE);

    expect(screen.getByText('None found · 2 not recognized')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing you avoid')).toBeNull();
  });

  test('is withheld for a partial label', async () => {
    await renderSections(createLabel(), SULFATE_FREE_PROFILE, { isPartial: true });

    expect(screen.getByText('None found · label partly read')).toBeOnTheScreen();
    expect(screen.queryByText('Nothing you avoid')).toBeNull();
  });
});

describe('goals and claims', () => {
  test('shows a note for the member’s goals only', async () => {
    const goalChecks = [createClaimCheck({ kind: 'repair' }), createClaimCheck({ kind: 'volume' })];
    await renderSections(createLabel(undefined, { goalChecks }), { goals: ['repair'] });

    expect(screen.getByText('Repair')).toBeOnTheScreen();
    expect(screen.queryByText('Volume')).toBeNull();
  });

  test('says that a label cannot show growth', async () => {
    await renderSections(createLabel(), { goals: ['growth'] });

    expect(screen.getByText(/No ingredient list can show growth/)).toBeOnTheScreen();
  });

  test('shows a claim with its status and evidence', async () => {
    await renderSections(createLabel(undefined, { claimChecks: [createClaimCheck()] }));

    expect(screen.getByText('“Repairing”')).toBeOnTheScreen();
    expect(screen.getByText('Not supported')).toBeOnTheScreen();
    expect(screen.getByText('No protein found on the list.')).toBeOnTheScreen();
  });
});

test('shows a guest the flags that need no profile, without a score', async () => {
  const context = await createTestContext({ status: 'guest' });

  await renderWithApp(<LabelAnalysisSections label={SHAMPOO_LABEL} />, context);

  expect(
    screen.getByRole('button', { name: /^Sodium Laureth Sulfate, Amber flag/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: /^Score/ })).toBeNull();
});
