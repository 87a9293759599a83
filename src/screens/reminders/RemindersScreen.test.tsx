import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStep } from '@test/factories/routines';
import { renderWithRoutines } from '@test/renderWithRoutines';
import { pressButton, pressOption } from '@test/userActions';

import { RemindersScreen } from './RemindersScreen';

const getRoutineSwitch = () => screen.getByRole('switch', { name: /^Routine reminder/ });

async function renderReminders(steps = [createStep()]) {
  const { context } = await renderWithRoutines(RemindersScreen, { steps });
  return context.services;
}

test('asks for permission only when a reminder is switched on', async () => {
  const { reminders } = await renderReminders();
  expect(reminders.permission).toBe('undetermined');

  await fireEvent.press(getRoutineSwitch());

  expect(await screen.findByText('Tomorrow at 8:00 AM')).toBeOnTheScreen();
  expect(reminders.permission).toBe('granted');
});

test('schedules the routine reminder at the chosen time', async () => {
  const { reminders } = await renderReminders();
  const time = new Date(2026, 2, 10, 19, 30);
  await fireEvent.press(getRoutineSwitch());

  await pressButton(/^Remind me at/);
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', time);

  await waitFor(() => expect(reminders.scheduledReminders[0]?.date).toEqual(time));
});

test('schedules the check-in on the chosen weekday', async () => {
  await renderReminders();

  await fireEvent.press(screen.getByRole('switch', { name: /^Weekly check-in/ }));
  await pressOption('Friday');

  expect(await screen.findByText('Fri, Mar 13 at 6:00 PM')).toBeOnTheScreen();
});

test('leaves the switch off after a denial, and links to the system settings', async () => {
  const services = await renderReminders();
  services.reminders.promptResponse = 'denied';

  await fireEvent.press(getRoutineSwitch());
  await pressButton('Open settings');

  expect(getRoutineSwitch()).not.toBeChecked();
  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('explains a permission that was revoked in the background', async () => {
  const services = await renderReminders();
  await fireEvent.press(getRoutineSwitch());

  services.reminders.permission = 'denied';
  await act(() => services.emitForeground());

  expect(await screen.findByText('Notifications are off for Curlprint')).toBeOnTheScreen();
});

test('says so when no step is coming up', async () => {
  await renderReminders([]);

  await fireEvent.press(getRoutineSwitch());

  expect(await screen.findByText(/No steps are coming up/)).toBeOnTheScreen();
});
