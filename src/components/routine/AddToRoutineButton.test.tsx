import { screen } from '@testing-library/react-native';

import { MAX_STEP_COUNT } from '@/domain/routines/limits';
import { createProduct } from '@test/factories/products';
import { createStep } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { pressButton } from '@test/userActions';

import { AddToRoutineButton } from './AddToRoutineButton';

const OIL = createProduct({ category: 'oil' });

const OilButton = () => <AddToRoutineButton product={OIL} />;

test('asks a guest to sign in', async () => {
  await renderWithRoutines(OilButton, {}, { status: 'guest' });

  await pressButton('Add to routine');

  expect(await screen.findByText('Sign in to build a routine')).toBeOnTheScreen();
});

test('adds the product to the chosen routine', async () => {
  const { getRoutines } = await renderWithRoutines(OilButton, { steps: [createStep()] });

  await pressButton('Add to routine');
  await pressButton('Morning, Adds a sealing step');

  expect(await screen.findByText('Added to Morning')).toBeOnTheScreen();
  expect(getRoutines()[0]?.steps[1]).toMatchObject({ productId: OIL.id, frequency: 'daily' });
});

test('links to the step that received the product', async () => {
  const step = createStep({ action: 'seal' });
  const { onNavigate } = await renderWithRoutines(OilButton, { steps: [step] });

  await pressButton('Add to routine');
  await pressButton('Morning, Fills its sealing step');
  await pressButton('Edit step');

  expect(onNavigate).toHaveBeenCalledWith(
    'RoutineStep',
    expect.objectContaining({ stepId: step.id }),
  );
});

test.each([
  [/Already in this routine/, [createStep({ product: OIL })]],
  [/holds up to 50 steps/, Array.from({ length: MAX_STEP_COUNT }, () => createStep())],
])('disables a routine with the reason %s', async (name, steps) => {
  await renderWithRoutines(OilButton, { steps });

  await pressButton('Add to routine');

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('starts a new routine with the product', async () => {
  const { onNavigate } = await renderWithRoutines(OilButton);

  await pressButton('Add to routine');
  await pressButton('New routine');

  expect(onNavigate).toHaveBeenCalledWith('NewRoutine', {
    product: expect.objectContaining({ id: OIL.id }),
  });
});
