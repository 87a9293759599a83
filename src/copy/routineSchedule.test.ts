import { createWashSchedule } from '@test/factories/routines';

import { describeWashSchedule, formatUpcomingDate } from './routineSchedule';

test.each([
  [{}, 'Not set'],
  [{ weekdays: [6] }, 'Every Saturday'],
  [{ weekdays: [5, 0, 3] }, 'Every Sun, Wed and Fri'],
  [{ weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
  [{ everyNDays: 1 }, 'Every day'],
  [{ everyNDays: 10 }, 'Every 10 days'],
])('describes the schedule %j as "%s"', (overrides, expectedText) => {
  expect(describeWashSchedule(createWashSchedule(overrides))).toBe(expectedText);
});

test.each([
  ['2026-03-11', 'tomorrow'],
  ['2026-03-16', 'on Monday'],
  ['2026-03-17', 'on March 17'],
])('on Tuesday, March 10, %s is "%s"', (date, expectedText) => {
  expect(formatUpcomingDate(date, '2026-03-10')).toBe(expectedText);
});
