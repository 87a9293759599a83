import { screen, waitFor } from '@testing-library/react-native';

import type { RoutineStep } from '@/api/schema';
import { createProductPage } from '@test/factories/productPages';
import { createProduct } from '@test/factories/products';
import { createRoutine, createStep } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { RoutineStepScreen } from './RoutineStepScreen';

const OIL = createProduct({ name: 'Castor Oil', category: 'oil' });

/** Edits the first of `steps`, or adds a step if there is none. */
async function renderEditor(steps: RoutineStep[] = []) {
  const routine = createRoutine({ steps });
  const { getRoutines, onGoBack } = await renderWithRoutines(
    RoutineStepScreen,
    { routines: [routine] },
    {
      params: { routineId: routine.id, stepId: steps[0]?.id },
      routes: { 'GET /products': () => createProductPage([OIL]) },
    },
  );
  const getSteps = () => getRoutines()[0]?.steps;

  async function saveAndGetSteps() {
    await pressButton('Save step');
    await waitFor(() => expect(onGoBack).toHaveBeenCalled());
    return getSteps();
  }
  return { getSteps, saveAndGetSteps };
}

async function chooseOil() {
  await pressButton(/^Choose a product/);
  await pressButton(/^Castor Oil/);
}

test('takes the action of a new step from its product', async () => {
  const { saveAndGetSteps } = await renderEditor();

  await chooseOil();

  expect(await saveAndGetSteps()).toMatchObject([{ productId: OIL.id, action: 'seal' }]);
});

test('keeps an action that was chosen before the product', async () => {
  const { saveAndGetSteps } = await renderEditor();

  await pressOption('Treat');
  await chooseOil();

  expect(await saveAndGetSteps()).toMatchObject([{ action: 'treat' }]);
});

test('saves a custom interval that starts today', async () => {
  const { saveAndGetSteps } = await renderEditor();

  await pressOption('Custom');
  await fillFields({ 'In your own words': ' Clarify ', 'Repeat every': ' 30 ' });

  expect(await saveAndGetSteps()).toMatchObject([
    { text: 'Clarify', frequency: 'custom', everyNDays: 30, startDate: '2026-03-10' },
  ]);
});

test('drops an invalid interval once another frequency is chosen', async () => {
  const step = createStep({ frequency: 'custom', everyNDays: 3, startDate: '2026-03-01' });
  const { saveAndGetSteps } = await renderEditor([step]);

  await fillFields({ 'Repeat every': '0' });
  await pressOption('Weekly');
  await pressOption('Sunday');

  expect(await saveAndGetSteps()).toMatchObject([
    { weekday: 0, everyNDays: null, startDate: null },
  ]);
});

test('starts no version when nothing changed', async () => {
  const step = createStep();

  const { saveAndGetSteps } = await renderEditor([step]);

  expect(await saveAndGetSteps()).toEqual([step]);
});

test('requires a product or text', async () => {
  await renderEditor();

  await pressButton('Save step');

  expect(await screen.findByText('Choose a product, or describe the step.')).toBeOnTheScreen();
});

test('clears the missing-content error once a product is chosen', async () => {
  await renderEditor();
  await pressButton('Save step');
  await screen.findByText(/or describe the step/);

  await chooseOil();

  await waitFor(() => expect(screen.queryByText(/or describe the step/)).toBeNull());
});

test.each(['0', '', '2.5', '91', 'abc'])('refuses the interval "%s"', async (dayCountText) => {
  await renderEditor([createStep()]);

  await pressOption('Custom');
  await fillFields({ 'Repeat every': dayCountText });
  await pressButton('Save step');

  expect(await screen.findByText('Enter a whole number of days from 1 to 90.')).toBeOnTheScreen();
});

test('undoes a deletion at the same index', async () => {
  const { getSteps } = await renderEditor([createStep({ text: 'a' }), createStep({ text: 'b' })]);
  await pressButton('Delete step');
  await waitFor(() => expect(getSteps()).toHaveLength(1));

  await pressButton('Undo');

  await waitFor(() => expect(getSteps()).toMatchObject([{ text: 'a' }, { text: 'b' }]));
});

test('says so when the routine no longer exists', async () => {
  await renderWithRoutines(RoutineStepScreen, {}, { params: { routineId: 'deleted' } });

  expect(screen.getByText('This routine is gone')).toBeOnTheScreen();
});
