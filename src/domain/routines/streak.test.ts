import {
  createCompletions,
  createStep,
  createTimeline,
  createWashSchedule,
} from '@test/factories/routines';

import { calculateStreak } from './streak';

test('is zero without a completion', () => {
  const timeline = createTimeline({ steps: [createStep()] });

  expect(calculateStreak(timeline, '2026-03-10')).toEqual({ current: 0, best: 0 });
});

test.each([
  ['counts a finished today', '2026-03-03', 3],
  ['is not reset by an unfinished today', '2026-03-04', 3],
  ['is reset by a missed yesterday', '2026-03-05', 0],
])('%s', (_name, today, expectedLength) => {
  const step = createStep();
  const completions = createCompletions(step, '2026-03-01', '2026-03-03');

  const streak = calculateStreak(createTimeline({ steps: [step], completions }), today);

  expect(streak).toEqual({ current: expectedLength, best: 3 });
});

test('is reset by a day on which one due step was not completed', () => {
  const [first, second] = [createStep(), createStep()];
  const completions = [
    ...createCompletions(first, '2026-03-01', '2026-03-04'),
    ...createCompletions(second, '2026-03-01', '2026-03-02'),
    ...createCompletions(second, '2026-03-04'),
  ];
  const timeline = createTimeline({ steps: [first, second], completions });

  expect(calculateStreak(timeline, '2026-03-04')).toEqual({ current: 1, best: 2 });
});

test('continues across rest days without counting them', () => {
  const step = createStep({ frequency: 'weekly', weekday: 0 });
  const completions = ['2026-03-01', '2026-03-08'].flatMap((date) => createCompletions(step, date));

  const streak = calculateStreak(createTimeline({ steps: [step], completions }), '2026-03-14');

  expect(streak.current).toBe(2);
});

test('continues across a pause without counting it', () => {
  const step = createStep();
  const timeline = createTimeline({
    steps: [step],
    washSchedules: [
      createWashSchedule({ validFrom: '2026-03-03', isPaused: true }),
      createWashSchedule({ validFrom: '2026-04-14' }),
    ],
    completions: [
      ...createCompletions(step, '2026-03-01', '2026-03-02'),
      ...createCompletions(step, '2026-04-14'),
    ],
  });

  expect(calculateStreak(timeline, '2026-04-15').current).toBe(3);
});

test('continues across a skipped wash day', () => {
  const step = createStep({ frequency: 'wash-day' });
  const timeline = createTimeline({
    steps: [step],
    washSchedules: [createWashSchedule({ weekdays: [0] })],
    washDayOverrides: [{ date: '2026-03-08', isWashDay: false }],
    completions: ['2026-03-01', '2026-03-15'].flatMap((date) => createCompletions(step, date)),
  });

  expect(calculateStreak(timeline, '2026-03-16').current).toBe(2);
});

test('ignores the completions of an unknown step', () => {
  const completions = createCompletions(createStep(), '2026-03-01', '2026-03-03');

  expect(calculateStreak(createTimeline({ completions }), '2026-03-03').best).toBe(0);
});
