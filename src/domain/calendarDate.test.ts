import {
  addDays,
  addMonths,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from './calendarDate';

test.each([
  [0, 0],
  [23, 59],
])('uses the local date at %i:%i', (hour, minute) => {
  expect(toCalendarDate(new Date(2026, 9, 31, hour, minute))).toBe('2026-10-31');
});

test('parses a date as local noon', () => {
  expect(parseCalendarDate('2026-03-08')).toEqual(new Date(2026, 2, 8, 12));
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-10-31', 2, '2026-11-02'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('counts days backward as a negative number', () => {
  expect(countDaysBetween('2026-03-09', '2026-03-07')).toBe(-2);
});

test('clamps the day when adding months', () => {
  expect(addMonths('2026-03-31', -1)).toBe('2026-02-28');
});
