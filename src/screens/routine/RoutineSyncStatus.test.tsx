import { createCompletions, createStep, type RoutineOptions } from '@test/factories/routines';
import { createErrorResponse } from '@test/fakeApi';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { pressButton, pressOption } from '@test/userActions';
import { act, screen } from '@testing-library/react-native';

import { RoutineScreen } from './RoutineScreen';

async function renderOffline(records: RoutineOptions) {
  const { context } = await renderWithRoutines(RoutineScreen, records);
  await act(() => context.setOnline(false));
}

test('marks a routine whose step is completed offline', async () => {
  await renderOffline({ steps: [createStep()] });

  await pressOption('Leave-in, Mist');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('marks a routine whose completion is reverted offline', async () => {
  const step = createStep();
  await renderOffline({ steps: [step], completions: createCompletions(step, '2026-03-10') });

  await pressOption('Leave-in, Mist');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('marks the schedule when a wash day is added offline', async () => {
  await renderOffline({ steps: [createStep()] });

  await pressButton('Wash today');

  expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
});

test('marks a routine whose completion the server refuses', async () => {
  const routes = {
    'PUT /completions/{stepId}/{date}': () => createErrorResponse(422, 'future-date'),
  };
  await renderWithRoutines(RoutineScreen, { steps: [createStep()] }, { routes });

  await pressOption('Leave-in, Mist');

  expect(await screen.findByText('Couldn’t sync')).toBeOnTheScreen();
});
