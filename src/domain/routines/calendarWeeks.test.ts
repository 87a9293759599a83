import { listMonthWeeks, listTwoWeeks } from './calendarWeeks';

test.each(['2027-01-03', '2027-01-09'])('two weeks end with the week of %s', (date) => {
  const dates = listTwoWeeks(date).flat();

  expect([dates[0], dates[13]]).toEqual(['2026-12-27', '2027-01-09']);
});

test('a month starts under its weekday', () => {
  const [firstWeek] = listMonthWeeks('2027-01-01');

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test.each([
  ['2026-02-01', 4, 28],
  ['2028-02-01', 5, 29],
  ['2027-01-01', 6, 31],
])('the month of %s has %i weeks and %i days', (monthStart, weekCount, dayCount) => {
  const weeks = listMonthWeeks(monthStart);

  expect([weeks.length, weeks.flat().filter(Boolean).length]).toEqual([weekCount, dayCount]);
});
