import type { RoutineStep } from '@/api/schema';
import { createProduct } from '@test/factories/products';
import {
  createCompletions,
  createRoutine,
  createStep,
  createTimeline,
  createWashSchedule,
  type RoutineOptions,
} from '@test/factories/routines';

import { addDays } from '../calendarDate';
import {
  findNextDate,
  getDayStatus,
  getRoutineDay,
  isWashCompleted,
  listUsedProducts,
} from './routineDay';

/** Returns the days of March 1 to 14, 2026 that have a due step. March 1 is a Sunday. */
function listDueDays(options: RoutineOptions): number[] {
  const timeline = createTimeline(options);
  return Array.from({ length: 14 }, (_, index) => index + 1).filter(
    (dayOfMonth) => getRoutineDay(timeline, addDays('2026-02-28', dayOfMonth)).dueSteps.length > 0,
  );
}

test.each<[string, Partial<RoutineStep>, number[]]>([
  ['daily step from the date it was added', { validFrom: '2026-03-12' }, [12, 13, 14]],
  ['weekly step on its weekday', { frequency: 'weekly', weekday: 3 }, [4, 11]],
  [
    'custom step from its start date',
    { frequency: 'custom', everyNDays: 4, startDate: '2026-03-06' },
    [6, 10, 14],
  ],
  ['wash-day step on no day without a wash schedule', { frequency: 'wash-day' }, []],
])('schedules a %s', (_name, overrides, expectedDays) => {
  expect(listDueDays({ steps: [createStep(overrides)] })).toEqual(expectedDays);
});

test.each([
  ['weekdays', { weekdays: [3, 6] }, [4, 7, 11, 14]],
  ['an interval', { everyNDays: 5, startDate: '2026-02-25' }, [2, 7, 12]],
])('derives wash days from %s', (_name, schedule, expectedDays) => {
  const steps = [createStep({ frequency: 'wash-day' })];

  expect(listDueDays({ steps, washSchedules: [createWashSchedule(schedule)] })).toEqual(
    expectedDays,
  );
});

test('adds and skips single wash days without moving the others', () => {
  const dueDays = listDueDays({
    steps: [createStep({ frequency: 'wash-day' })],
    washSchedules: [createWashSchedule({ weekdays: [6] })],
    washDayOverrides: [
      { date: '2026-03-05', isWashDay: true },
      { date: '2026-03-07', isWashDay: false },
    ],
  });

  expect(dueDays).toEqual([5, 14]);
});

test('keeps only the completed steps on the day that a pause starts', () => {
  const completedStep = createStep();
  const timeline = createTimeline({
    steps: [completedStep, createStep()],
    completions: createCompletions(completedStep, '2026-03-05'),
    washSchedules: [createWashSchedule({ validFrom: '2026-03-05', isPaused: true })],
  });

  expect(getRoutineDay(timeline, '2026-03-05').dueSteps).toMatchObject([{ step: completedStep }]);
});

test('orders due steps by the age of their routine, then by their index', () => {
  const createSteps = (...texts: string[]) => texts.map((text) => createStep({ text }));
  const routines = [
    createRoutine({ createdAt: '2026-02-02T08:00:00Z', steps: createSteps('c') }),
    createRoutine({ createdAt: '2026-02-02T09:00:00+02:00', steps: createSteps('a', 'b') }),
  ];

  const { dueSteps } = getRoutineDay(createTimeline({ routines }), '2026-03-05');

  expect(dueSteps.map(({ step }) => step.text)).toEqual(['a', 'b', 'c']);
});

test.each(['2026-03-04', '2026-03-05'])(
  'lists a step once on %s if an interrupted edit archived its current version',
  (date) => {
    const step = createStep();
    const routine = createRoutine({ steps: [step] });
    const archivedSteps = [
      {
        ...step,
        validTo: '2026-03-05',
        routineId: routine.id,
        routineName: routine.name,
        order: 0,
      },
    ];

    const day = getRoutineDay(createTimeline({ routines: [routine], archivedSteps }), date);

    expect(day.dueSteps).toHaveLength(1);
  },
);

test.each([
  ['2026-02-28', 'rest'],
  ['2026-03-01', 'done'],
  ['2026-03-02', 'partial'],
  ['2026-03-03', 'missed'],
  ['2026-03-04', 'due'],
  ['2026-03-05', 'paused'],
])('on March 4, the status of %s is %s', (date, expectedStatus) => {
  const [first, second] = [createStep(), createStep()];
  const timeline = createTimeline({
    steps: [first, second],
    washSchedules: [createWashSchedule({ validFrom: '2026-03-05', isPaused: true })],
    completions: [
      ...createCompletions(first, '2026-03-01', '2026-03-02'),
      ...createCompletions(second, '2026-03-01'),
    ],
  });

  expect(getDayStatus(getRoutineDay(timeline, date), '2026-03-04')).toBe(expectedStatus);
});

test('finds the next date of the longest interval', () => {
  const washSchedules = [createWashSchedule({ everyNDays: 90, startDate: '2026-03-01' })];

  const date = findNextDate(
    createTimeline({ washSchedules }),
    '2026-03-01',
    (day) => day.isWashDay,
  );

  expect(date).toBe('2026-05-30');
});

test('a wash is completed while a daily step is not', () => {
  const washStep = createStep({ frequency: 'wash-day' });
  const timeline = createTimeline({
    steps: [washStep, createStep()],
    washSchedules: [createWashSchedule({ weekdays: [0] })],
    completions: createCompletions(washStep, '2026-03-01'),
  });

  expect(isWashCompleted(getRoutineDay(timeline, '2026-03-01'))).toBe(true);
});

test('lists each product of the completed steps once', () => {
  const product = createProduct();
  const completedSteps = [createStep({ product }), createStep({ product }), createStep()];
  const timeline = createTimeline({
    steps: [...completedSteps, createStep({ product: createProduct() })],
    completions: completedSteps.flatMap((step) => createCompletions(step, '2026-03-01')),
  });

  expect(listUsedProducts(getRoutineDay(timeline, '2026-03-01'))).toEqual([product]);
});
