import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_ROUTINE_COUNT, MAX_STEP_COUNT } from '@/domain/routines/limits';
import { setClock } from '@test/clock';
import { createProduct } from '@test/factories/products';
import { createRoutine, createStep, createWashSchedule } from '@test/factories/routines';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { RoutineScreen } from './RoutineScreen';

test('asks a guest to sign in', async () => {
  await renderWithRoutines(RoutineScreen, {}, { status: 'guest' });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('offers the templates to a member without a routine', async () => {
  const { onNavigate } = await renderWithRoutines(RoutineScreen);

  await pressButton(/^Night/);

  expect(onNavigate).toHaveBeenCalledWith('NewRoutine', { templateId: 'night' });
});

test('retries a failed first load', async () => {
  const routes = { 'GET /completions': () => createErrorResponse(400, 'bad-request') };
  const { context } = await renderWithRoutines(
    RoutineScreen,
    { steps: [createStep()] },
    { routes },
  );
  context.fakeApi.setRoutes({ 'GET /completions': () => [] });

  await pressButton('Try again');

  expect(await screen.findByText('Every day · 0 of 1 done')).toBeOnTheScreen();
});

test('opens on the first routine that is due today', async () => {
  const routines = [
    createRoutine({ name: 'Wash day', steps: [createStep({ frequency: 'wash-day' })] }),
    createRoutine({ name: 'Night', steps: [createStep()] }),
  ];

  await renderWithRoutines(RoutineScreen, { routines });

  expect(screen.getByRole('radio', { name: 'Night, 0 of 1 done' })).toBeChecked();
});

test('starts a new checklist after midnight', async () => {
  const { context } = await renderWithRoutines(RoutineScreen, { steps: [createStep()] });
  await pressOption('Leave-in, Mist');
  await screen.findByText('Every day · 1 of 1 done');

  setClock('2026-03-11T07:00');
  await act(() => context.services.emitForeground());

  expect(screen.getByRole('checkbox', { name: 'Leave-in, Mist' })).not.toBeChecked();
});

test('moves a step with a screen-reader action', async () => {
  const steps = [createStep({ action: 'cleanse' }), createStep({ action: 'seal' })];
  const { getRoutines } = await renderWithRoutines(RoutineScreen, { steps });

  await fireEvent(screen.getByRole('button', { name: /^Seal/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  await waitFor(() => expect(getRoutines()[0]?.steps).toEqual([steps[1], steps[0]]));
});

test('offers no upward move for the first step', async () => {
  await renderWithRoutines(RoutineScreen, {
    steps: [createStep({ action: 'cleanse' }), createStep()],
  });

  expect(screen.getByRole('button', { name: /^Cleanse/ })).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

test('renames a routine', async () => {
  await renderWithRoutines(RoutineScreen, { steps: [] });
  await pressButton('Edit Morning');
  await pressButton('Rename routine');

  await fillFields({ Name: '  Gym day ' });
  await pressButton('Save name');

  expect(await screen.findByRole('radio', { name: 'Gym day' })).toBeOnTheScreen();
});

test('deletes a routine only after confirmation', async () => {
  const { getRoutines } = await renderWithRoutines(RoutineScreen, { steps: [createStep()] });
  await pressButton('Edit Morning');
  await pressButton('Delete routine');
  expect(getRoutines()).toHaveLength(1);

  await pressButton('Delete routine');

  await waitFor(() => expect(getRoutines()).toEqual([]));
});

test('explains the routine limit', async () => {
  const routines = Array.from({ length: MAX_ROUTINE_COUNT }, () => createRoutine());
  await renderWithRoutines(RoutineScreen, { routines });

  await pressButton('New routine');

  expect(await screen.findByText(/You have 50 routines/)).toBeOnTheScreen();
});

test('explains the step limit', async () => {
  const steps = Array.from({ length: MAX_STEP_COUNT }, () => createStep());
  await renderWithRoutines(RoutineScreen, { steps });

  await fireEvent.press(screen.getByText('Add a step'));

  expect(await screen.findByText(/holds up to 50 steps/)).toBeOnTheScreen();
});

test('"Wash today" makes the wash-day steps due', async () => {
  await renderWithRoutines(RoutineScreen, { steps: [createStep({ frequency: 'wash-day' })] });

  await pressButton('Wash today');

  expect(await screen.findByText('Wash days · 0 of 1 done')).toBeOnTheScreen();
});

test('skips the next wash day, with undo', async () => {
  const washSchedules = [createWashSchedule({ weekdays: [6] })];
  await renderWithRoutines(RoutineScreen, { steps: [], washSchedules });

  await pressButton('Skip this wash');
  await screen.findByText('Wash day is on March 21');
  await pressButton('Undo');

  expect(await screen.findByText('Wash day is on Saturday')).toBeOnTheScreen();
});

test('has nothing due between a pause and its end', async () => {
  await renderWithRoutines(RoutineScreen, { steps: [createStep()] });

  await fireEvent.press(screen.getByRole('switch', { name: /^Pause routines/ }));
  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  await pressButton('Resume routines');

  expect(await screen.findByRole('checkbox')).toBeOnTheScreen();
});

test('suggests a product for an action that no routine has', async () => {
  const oil = createProduct({ name: 'Castor Oil', category: 'oil' });
  const routes = { 'GET /recommendations': () => ({ recommended: [oil], closestMatches: [] }) };

  await renderWithRoutines(RoutineScreen, { steps: [createStep()] }, { routes });

  const name = 'No sealing step yet, Castor Oil scores 60 for you.';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});
