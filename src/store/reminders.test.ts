/** @jest-environment ./test/setup/timeZoneEnvironment.js */

import { format } from 'date-fns/format';

import { setClock } from '@test/clock';
import { createTestContext, restartContext } from '@test/createTestContext';
import {
  createRoutine,
  createRoutineRoutes,
  createStep,
  createWashSchedule,
  type RoutineOptions,
} from '@test/factories/routines';
import { waitUntil } from '@test/waitUntil';

import type { ReminderSettings } from './reminderPlan';

// A Friday, two days before daylight saving starts.
beforeEach(() => setClock('2026-03-06T07:00', 'America/New_York'));

async function enableReminders(
  options: RoutineOptions,
  settings: Partial<ReminderSettings> = { isRoutineEnabled: true },
) {
  const context = await createTestContext({ routes: createRoutineRoutes(options) });
  const { reminders, routines } = context.getStores();
  const scheduler = context.services.reminders;
  await reminders.requestPermission();
  await reminders.updateSettings(settings);
  const listTimes = (count: number) =>
    scheduler.scheduledReminders.slice(0, count).map(({ date }) => format(date, 'MMM d HH:mm'));
  return { context, routines, scheduler, listTimes };
}

test('reminds only on days with a due step', async () => {
  const steps = [createStep({ frequency: 'weekly', weekday: 1 })];

  const { listTimes } = await enableReminders({ steps });

  expect(listTimes(2)).toEqual(['Mar 9 08:00', 'Mar 16 08:00']);
});

test('keeps the local time across a daylight saving change', async () => {
  const { listTimes } = await enableReminders({ steps: [createStep()] });

  expect(listTimes(3)).toEqual(['Mar 6 08:00', 'Mar 7 08:00', 'Mar 8 08:00']);
});

test('names the due routines in one reminder', async () => {
  const { scheduler } = await enableReminders({
    washSchedules: [createWashSchedule({ weekdays: [5] })],
    routines: [
      createRoutine({ name: 'Deep clean', steps: [createStep({ frequency: 'wash-day' })] }),
      createRoutine({ name: 'Night', steps: [createStep(), createStep()] }),
    ],
  });

  expect(scheduler.scheduledReminders[0]).toMatchObject({
    title: 'It’s wash day',
    body: 'Today: Deep clean and Night.',
    target: 'routine',
  });
});

test('cancels today’s reminder once its steps are completed', async () => {
  const step = createStep();
  const { routines, listTimes } = await enableReminders({ steps: [step] });

  await routines.setCompletion({ stepId: step.id, date: '2026-03-06' }, true);

  expect(listTimes(1)).toEqual(['Mar 7 08:00']);
});

test('does not reschedule for an edit that leaves the plan unchanged', async () => {
  const step = createStep();
  const { routines, scheduler } = await enableReminders({ steps: [step, createStep()] });
  const replaceReminders = jest.spyOn(scheduler, 'replaceReminders');

  await routines.setCompletion({ stepId: step.id, date: '2026-03-06' }, true);

  expect(replaceReminders).not.toHaveBeenCalled();
});

test('cancels routine reminders during a pause', async () => {
  const { routines, scheduler } = await enableReminders({ steps: [createStep()] });

  await routines.updateWashSchedule({ isPaused: true });

  expect(scheduler.scheduledReminders).toEqual([]);
});

test('schedules the progress reminder weekly', async () => {
  const { listTimes } = await enableReminders({}, { isProgressEnabled: true, progressWeekday: 2 });

  expect(listTimes(2)).toEqual(['Mar 10 18:00', 'Mar 17 18:00']);
});

test('reschedules for the current date and time zone on foreground, even offline', async () => {
  const { context, listTimes } = await enableReminders({ steps: [createStep()] });
  context.setOnline(false);
  setClock('2026-04-20T09:00', 'Asia/Tokyo');

  context.services.emitForeground();

  await waitUntil(() => expect(listTimes(1)).toEqual(['Apr 21 08:00']));
});

test('does not cancel the reminders while stored data loads at launch', async () => {
  const { context, scheduler } = await enableReminders({ steps: [createStep()] });
  const expectedReminders = scheduler.scheduledReminders;
  const replaceReminders = jest.spyOn(scheduler, 'replaceReminders');

  await restartContext(context);

  expect(replaceReminders.mock.calls).toEqual([[expectedReminders]]);
});

test('retries a failed replacement on foreground', async () => {
  const { context, routines, scheduler } = await enableReminders({ steps: [createStep()] });
  jest.spyOn(scheduler, 'replaceReminders').mockRejectedValueOnce(new Error('Scheduling failed'));
  await routines.updateWashSchedule({ isPaused: true });

  context.services.emitForeground();

  await waitUntil(() => expect(scheduler.scheduledReminders).toEqual([]));
});
