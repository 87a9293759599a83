import type { StepFrequency, WashScheduleInput } from '@/api/schema';
import { addDays, countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import { WEEK_LENGTH, WEEKDAYS, type StepRecurrence } from '@/domain/routines/recurrence';

import { formatDate, formatDatePattern } from './dates';
import { joinWords } from './format';

const REFERENCE_SUNDAY = '2023-01-01';
const WEEKDAY_PATTERNS = { long: 'EEEE', abbreviated: 'EEE', short: 'EEEEEE', narrow: 'EEEEE' };
const EVERY_DAY = 'Every day';

export const frequencyLabels: Record<StepFrequency, string> = {
  daily: 'Daily',
  'wash-day': 'Wash day',
  weekly: 'Weekly',
  custom: 'Custom',
};

export const scheduleCopy = {
  title: 'Your schedule',
  washDays: 'Wash days',
  notSet: 'Not set',
  chooseWashDays: 'Choose wash days',
  washDaysMissing: 'Wash-day steps come due once you’ve chosen your wash days.',
  washToday: 'Wash today',
  skipWash: 'Skip this wash',
  addWashDay: 'Make this a wash day',
  washDayAdded: 'Wash day added',
  washDaySkipped: 'Wash day skipped',
  nextWash: 'Next wash',
  formatNextWash(date: CalendarDate | undefined, today: CalendarDate) {
    if (date === undefined) return { title: 'No wash day planned', emphasis: 'planned' };
    const emphasis = formatUpcomingDate(date, today);
    return { title: `Wash day is ${emphasis}`, emphasis };
  },
  pause: { title: 'Pause routines', subtitle: 'For a protective style or a break' },
  paused: {
    title: 'Your routines are paused',
    message: 'Nothing is due until you resume, and your streak will be waiting.',
  },
  resume: 'Resume routines',
  form: {
    title: 'When do you wash?',
    emphasis: 'wash',
    subtitle: 'Changes start today. Past days and your streak stay as they are.',
    mode: 'Repeat',
    byWeekday: 'By weekday',
    byInterval: 'Every few days',
    weekdaysRequired: 'Choose at least one day.',
    nextWashDays: 'Coming up',
    save: 'Save wash days',
  },
  interval: {
    label: 'Repeat every',
    suffix: 'days',
    startDate: 'Starting',
    formatRangeError: (minimum: number, maximum: number) =>
      `Enter a whole number of days from ${minimum} to ${maximum}.`,
  },
};

export function formatWeekday(weekday: number, width: keyof typeof WEEKDAY_PATTERNS = 'long') {
  return formatDatePattern(addDays(REFERENCE_SUNDAY, weekday), WEEKDAY_PATTERNS[width]);
}

/** Returns "today", "tomorrow", "on Friday" within a week, or "on January 30". */
export function formatUpcomingDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  if (dayCount < WEEK_LENGTH) return `on ${formatDatePattern(date, WEEKDAY_PATTERNS.long)}`;
  return `on ${formatDate(date, today, 'long')}`;
}

export function describeWashSchedule({ weekdays, everyNDays }: WashScheduleInput): string {
  if (everyNDays !== null) return describeInterval(everyNDays);
  return weekdays.length > 0 ? describeWeekdays(weekdays) : scheduleCopy.notSet;
}

export function describeRecurrence({ frequency, weekday, everyNDays }: StepRecurrence): string {
  if (frequency === 'weekly' && weekday !== null) return describeWeekdays([weekday]);
  if (frequency === 'custom' && everyNDays !== null) return describeInterval(everyNDays);
  return frequency === 'wash-day' ? scheduleCopy.washDays : EVERY_DAY;
}

/** Returns undefined unless all of `steps` have the same description. */
export function describeCommonRecurrence(steps: readonly StepRecurrence[]): string | undefined {
  const [description, ...otherDescriptions] = new Set(steps.map(describeRecurrence));
  return otherDescriptions.length === 0 ? description : undefined;
}

function describeWeekdays(weekdays: readonly number[]): string {
  if (weekdays.length === WEEK_LENGTH) return EVERY_DAY;
  const width = weekdays.length === 1 ? 'long' : 'abbreviated';
  const sortedWeekdays = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  return `Every ${joinWords(sortedWeekdays.map((weekday) => formatWeekday(weekday, width)))}`;
}

function describeInterval(everyNDays: number): string {
  return everyNDays === 1 ? EVERY_DAY : `Every ${everyNDays} days`;
}
