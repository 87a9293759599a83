import { formatRelativeDate } from './dates';

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-10', 'Tomorrow'],
  ['2027-01-02', 'Jan 2'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s as %s on 2027-01-09', (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expected);
});
