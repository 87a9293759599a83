import { screen } from '@testing-library/react-native';

import { createCompletions, createStep } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { pressButton, pressOption } from '@test/userActions';

import { RoutineScreen } from './RoutineScreen';

test('names the status of each day for a screen reader', async () => {
  const first = createStep({ validFrom: '2026-03-02' });
  const second = createStep({ validFrom: '2026-03-02' });
  const completions = [
    ...createCompletions(first, '2026-03-02', '2026-03-03'),
    ...createCompletions(second, '2026-03-02'),
  ];

  await renderWithRoutines(RoutineScreen, { steps: [first, second], completions });

  expect(screen.getByLabelText('Sunday, March 1, Rest day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monday, March 2, Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tuesday, March 3, Partly done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wednesday, March 4, Missed')).toBeOnTheScreen();
});

test('completing a past day restores the streak', async () => {
  const step = createStep();
  const completions = createCompletions(step, '2026-03-01', '2026-03-08');
  await renderWithRoutines(RoutineScreen, { steps: [step], completions });
  expect(screen.getByText('A fresh start · Best 8')).toBeOnTheScreen();

  await pressOption('Monday, March 9, Missed');
  await pressOption('Leave-in, Mist');

  expect(await screen.findByText('9-day streak · Best 9')).toBeOnTheScreen();
});

test('refuses a completion on a future day', async () => {
  await renderWithRoutines(RoutineScreen, { steps: [createStep()] });

  await pressOption(/March 11/);
  await pressOption('Leave-in, Mist');

  expect(await screen.findByText(/That day is still to come/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('shows the steps of a deleted routine on a day of an earlier month', async () => {
  const step = createStep({ text: 'Old spray', validFrom: '2026-02-01' });
  const archivedSteps = [
    { ...step, validTo: '2026-02-20', routineId: 'deleted', routineName: 'Winter', order: 0 },
  ];
  await renderWithRoutines(RoutineScreen, { archivedSteps });

  await pressButton('Show month');
  await pressButton('Previous month');
  await pressOption(/February 14/);

  expect(screen.getByRole('checkbox', { name: 'Leave-in, Old spray' })).toBeOnTheScreen();
});

test('makes a past day a wash day', async () => {
  await renderWithRoutines(RoutineScreen, { steps: [createStep({ frequency: 'wash-day' })] });

  await pressOption(/March 9/);
  await pressButton('Make this a wash day');

  expect(await screen.findByRole('checkbox', { name: 'Leave-in, Mist' })).toBeOnTheScreen();
});
