/** @jest-environment ./test/setup/timeZoneEnvironment.js */

import { toCalendarDate } from '@/domain/calendarDate';
import { getRoutineDay } from '@/domain/routines/routineDay';
import { calculateStreak } from '@/domain/routines/streak';
import { setClock } from '@test/clock';
import { createTestContext, restartContext } from '@test/createTestContext';
import {
  createCompletions,
  createRoutine,
  createRoutineRoutes,
  createStep,
  createWashSchedule,
  type RoutineOptions,
} from '@test/factories/routines';
import { waitUntil } from '@test/waitUntil';

beforeEach(() => setClock('2026-03-10T12:00', 'America/New_York'));

async function openStore(options: RoutineOptions) {
  const context = await createTestContext({ routes: createRoutineRoutes(options) });
  const store = context.getStores().routines;
  const getTimeline = () => store.state.getState().timeline;
  return {
    context,
    store,
    getTimeline,
    getStreakLength: () => calculateStreak(getTimeline(), toCalendarDate(new Date())).current,
    completeStep: (stepId: string) =>
      store.setCompletion({ stepId, date: toCalendarDate(new Date()) }, true),
  };
}

describe('the streak in local time', () => {
  test('is 3 for completions at 21:00 in New York as daylight saving ends', async () => {
    const step = createStep();
    const { completeStep, getStreakLength } = await openStore({ steps: [step] });

    for (const time of ['10-31T21:00-04:00', '11-01T21:00-05:00', '11-02T21:00-05:00']) {
      setClock(`2026-${time}`);
      expect(new Date().getHours()).toBe(21);
      await completeStep(step.id);
    }

    expect(getStreakLength()).toBe(3);
  });

  test('counts a 25-hour day once', async () => {
    const step = createStep();
    const { completeStep, getStreakLength } = await openStore({ steps: [step] });

    for (const time of ['2026-11-01T00:10-04:00', '2026-11-01T23:50-05:00']) {
      setClock(time);
      await completeStep(step.id);
    }

    expect(getStreakLength()).toBe(1);
  });

  test('counts the days around a 23-hour day', async () => {
    const step = createStep();
    const { completeStep, getStreakLength } = await openStore({ steps: [step] });

    for (const time of ['03-07T23:50-05:00', '03-08T12:00-04:00', '03-09T00:10-04:00']) {
      setClock(`2026-${time}`);
      await completeStep(step.id);
    }

    expect(getStreakLength()).toBe(3);
  });

  test.each([
    ['Pacific/Pago_Pago', '2026-03-09'],
    ['Pacific/Kiritimati', '2026-03-11'],
  ])('is unchanged by a move to %s, where the date is %s', async (timeZone, expectedDate) => {
    const step = createStep();
    const completions = createCompletions(step, '2026-03-08', '2026-03-09');
    const { completeStep, getStreakLength } = await openStore({ steps: [step], completions });
    setClock('2026-03-10T10:30Z', 'Europe/London');
    await completeStep(step.id);

    setClock('2026-03-10T10:30Z', timeZone);

    expect(toCalendarDate(new Date())).toBe(expectedDate);
    expect(getStreakLength()).toBe(3);
  });
});

describe('the streak after an edit', () => {
  test('is not reset by a step added later', async () => {
    const step = createStep();
    const routine = createRoutine({ steps: [step] });
    const completions = createCompletions(step, '2026-03-01', '2026-03-09');
    const { store, getStreakLength } = await openStore({ routines: [routine], completions });

    await store.updateSteps(routine.id, (steps) => [...steps, createStep()]);

    expect(getStreakLength()).toBe(9);
  });

  test('is not extended by deleting the step that was missed', async () => {
    const [keptStep, missedStep] = [createStep(), createStep()];
    const routine = createRoutine({ steps: [keptStep, missedStep] });
    const completions = [
      ...createCompletions(keptStep, '2026-03-01', '2026-03-09'),
      ...createCompletions(missedStep, '2026-03-08', '2026-03-09'),
    ];
    const { store, getStreakLength } = await openStore({ routines: [routine], completions });

    await store.updateSteps(routine.id, () => [keptStep]);

    expect(getStreakLength()).toBe(2);
  });

  test('survives the deletion of its routine', async () => {
    const step = createStep();
    const routine = createRoutine({ steps: [step] });
    const completions = createCompletions(step, '2026-03-01', '2026-03-09');
    const { store, getStreakLength } = await openStore({ routines: [routine], completions });

    await store.deleteRoutine(routine.id);
    setClock('2026-04-01T12:00');

    expect(getStreakLength()).toBe(9);
  });

  test('keeps today when the completed routine is deleted', async () => {
    const step = createStep();
    const routine = createRoutine({ steps: [step] });
    const completions = createCompletions(step, '2026-03-01', '2026-03-10');
    const { store, getStreakLength } = await openStore({ routines: [routine], completions });

    await store.deleteRoutine(routine.id);

    expect(getStreakLength()).toBe(10);
  });

  test('continues under a changed wash schedule', async () => {
    const step = createStep({ frequency: 'wash-day' });
    const { store, completeStep, getStreakLength } = await openStore({
      steps: [step],
      washSchedules: [createWashSchedule({ weekdays: [0] })],
      completions: ['2026-03-01', '2026-03-08'].flatMap((date) => createCompletions(step, date)),
    });

    await store.updateWashSchedule({ weekdays: [2] });
    await completeStep(step.id);
    setClock('2026-03-16T12:00');

    expect(getStreakLength()).toBe(3);
  });
});

test('resuming after a westward date change ends the pause', async () => {
  const { store, getTimeline } = await openStore({ steps: [createStep()] });
  await store.updateWashSchedule({ isPaused: true });
  setClock('2026-03-09T23:30', 'Pacific/Honolulu');

  await store.updateWashSchedule({ isPaused: false });

  expect(getRoutineDay(getTimeline(), '2026-03-10').isPaused).toBe(false);
});

test('reverting an added wash day leaves no override', async () => {
  const { store, getTimeline } = await openStore({});

  await Promise.all([store.setWashDay('2026-03-10', true), store.setWashDay('2026-03-10', false)]);

  expect(getTimeline().overridesByDay.size).toBe(0);
});

test('concurrent edits of a routine all apply', async () => {
  const routine = createRoutine();
  const { store, getTimeline } = await openStore({ routines: [routine] });

  await Promise.all([
    store.renameRoutine(routine.id, 'Night'),
    store.updateSteps(routine.id, (steps) => [...steps, createStep({ text: 'Bonnet' })]),
  ]);

  expect(getTimeline().routines).toMatchObject([{ name: 'Night', steps: [{ text: 'Bonnet' }] }]);
});

test('edits on several offline days send each version, and one routine without history', async () => {
  const step = createStep({ text: 'First' });
  const routine = createRoutine({ steps: [step] });
  const { context, store } = await openStore({ routines: [routine] });
  const listBodies = (route: string) => context.fakeApi.getRequests(route).map(({ body }) => body);
  context.setOnline(false);
  await store.updateSteps(routine.id, () => [{ ...step, text: 'Second' }]);
  setClock('2026-03-12T12:00');
  await store.updateSteps(routine.id, () => [{ ...step, text: 'Third' }]);

  (await restartContext(context)).setOnline(true);

  await waitUntil(() =>
    expect(listBodies('POST /archived-steps')).toMatchObject([
      { text: 'First', validFrom: '2026-03-01', validTo: '2026-03-10' },
      { text: 'Second', validFrom: '2026-03-10', validTo: '2026-03-12' },
    ]),
  );
  expect(listBodies('PUT /routines/{routineId}')).toMatchObject([{ steps: [{ text: 'Third' }] }]);
});

test('a late save carries the date of the first edit of each edited step', async () => {
  const [editedStep, otherStep] = [createStep(), createStep()];
  const routine = createRoutine({ steps: [editedStep, otherStep] });
  const { context, store } = await openStore({ routines: [routine] });
  context.setOnline(false);
  await store.updateSteps(routine.id, () => [{ ...editedStep, text: 'Changed' }, otherStep]);
  setClock('2026-03-12T12:00');
  await store.updateSteps(routine.id, () => [otherStep]);

  setClock('2026-03-20T12:00');
  (await restartContext(context)).setOnline(true);

  const getBody = () => context.fakeApi.getRequests('PUT /routines/{routineId}')[0]?.body;
  await waitUntil(() => expect(getBody()?.today).toBe('2026-03-20'));
  expect(getBody()?.stepEditDates).toEqual({ [editedStep.id]: '2026-03-10' });
});

test('saving an outdated routine loads the versions that the server archived', async () => {
  const routine = createRoutine();
  const { context, store, getTimeline } = await openStore({ routines: [routine] });
  const ending = { validTo: '2026-03-10', routineId: routine.id, routineName: 'Morning', order: 0 };
  context.fakeApi.setRoutes({ 'GET /archived-steps': () => [{ ...createStep(), ...ending }] });

  await store.renameRoutine(routine.id, 'Night');

  await waitUntil(() =>
    expect(getRoutineDay(getTimeline(), '2026-03-09').dueSteps).toHaveLength(1),
  );
});

test('stores completions under one key a month', async () => {
  const completions = createCompletions(createStep(), '2026-01-01', '2026-03-09');

  const { context } = await openStore({ completions });

  const keys = await context.services.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.includes('/completions/'))).toHaveLength(3);
});
