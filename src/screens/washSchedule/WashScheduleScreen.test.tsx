import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createWashSchedule } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { fillFields, pressButton, pressOption } from '@test/userActions';

import { WashScheduleScreen } from './WashScheduleScreen';

test('previews the next wash days of the unsaved choice', async () => {
  await renderWithRoutines(WashScheduleScreen);

  await pressOption('Saturday');

  expect(screen.getAllByText(/^Mar (14|21|28)$/)).toHaveLength(3);
});

test('replaces weekdays with an interval from today on, and keeps a pause', async () => {
  const washSchedules = [createWashSchedule({ weekdays: [6], isPaused: true })];
  const { getLatestSchedule } = await renderWithRoutines(WashScheduleScreen, { washSchedules });

  await pressOption('Every few days');
  await fillFields({ 'Repeat every': '10' });
  await pressButton(/^Starting/);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2026, 2, 12));
  await pressButton('Save wash days');

  await waitFor(() =>
    expect(getLatestSchedule()).toEqual({
      validFrom: '2026-03-10',
      weekdays: [],
      everyNDays: 10,
      startDate: '2026-03-12',
      isPaused: true,
    }),
  );
});

test('requires a weekday', async () => {
  await renderWithRoutines(WashScheduleScreen);

  await pressButton('Save wash days');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('refuses an interval of 0', async () => {
  await renderWithRoutines(WashScheduleScreen);

  await pressOption('Every few days');
  await fillFields({ 'Repeat every': '0' });
  await pressButton('Save wash days');

  expect(await screen.findByText(/from 1 to 90/)).toBeOnTheScreen();
});
