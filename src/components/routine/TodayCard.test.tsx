import { screen } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { createProduct } from '@test/factories/products';
import { createEntry } from '@test/factories/progressEntries';
import { createCompletions, createStep, createWashSchedule } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { pressButton, pressOption } from '@test/userActions';

import { TodayCard } from './TodayCard';

jest.mock('expo-haptics');

function createCompletedWash(product = createProduct()) {
  const step = createStep({ frequency: 'wash-day', product });
  return {
    steps: [step],
    washSchedules: [createWashSchedule({ weekdays: [2] })],
    completions: createCompletions(step, '2026-03-10'),
  };
}

test('shows nothing to a guest', async () => {
  await renderWithRoutines(TodayCard, {}, { status: 'guest' });

  expect(screen.queryByRole('button')).toBeNull();
});

test('invites a member without a routine to build one', async () => {
  const { onNavigate } = await renderWithRoutines(TodayCard);

  await pressButton('Build a routine');

  expect(onNavigate).toHaveBeenCalledWith('NewRoutine', undefined);
});

test('names the next due day on a rest day', async () => {
  await renderWithRoutines(TodayCard, { steps: [createStep({ frequency: 'weekly', weekday: 5 })] });

  expect(screen.getByText('Next due on Friday')).toBeOnTheScreen();
});

test('offers to resume during a pause', async () => {
  const washSchedules = [createWashSchedule({ isPaused: true })];

  await renderWithRoutines(TodayCard, { steps: [createStep()], washSchedules });

  expect(screen.getByRole('button', { name: 'Resume routines' })).toBeOnTheScreen();
});

test('completes a step with a medium haptic', async () => {
  await renderWithRoutines(TodayCard, { steps: [createStep({ action: 'seal' }), createStep()] });

  await pressOption(/^Seal/);

  expect(await screen.findByText('Today · 1 of 2 done')).toBeOnTheScreen();
  expect(impactAsync).toHaveBeenCalledWith('medium');
});

test('finishes the day with a success haptic', async () => {
  await renderWithRoutines(TodayCard, { steps: [createStep()] });

  await pressOption(/^Leave-in/);

  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('reverts a completion', async () => {
  await renderWithRoutines(TodayCard, createCompletedWash());

  await pressOption(/^Leave-in/);

  expect(await screen.findByText('Today · 0 of 1 done')).toBeOnTheScreen();
});

test('expands a long list on request', async () => {
  await renderWithRoutines(TodayCard, { steps: Array.from({ length: 8 }, () => createStep()) });

  await pressButton('Show 3 more steps');

  expect(screen.getAllByRole('checkbox')).toHaveLength(8);
});

test('offers a progress entry with the products of a completed wash', async () => {
  const product = createProduct();
  const { onNavigate } = await renderWithRoutines(TodayCard, createCompletedWash(product));

  await pressButton('Add a progress entry for today');

  expect(onNavigate).toHaveBeenCalledWith('ProgressEntryForm', {
    products: [expect.objectContaining({ id: product.id })],
  });
});

test('offers no progress entry once today has one', async () => {
  const routes = { 'GET /progress': () => [createEntry({ date: '2026-03-10' })] };

  await renderWithRoutines(TodayCard, createCompletedWash(), { routes });

  expect(screen.queryByText('Wash day done')).toBeNull();
});
