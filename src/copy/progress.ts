import {
  countDaysBetween,
  getMonthStart,
  getYearStart,
  type CalendarDate,
} from '@/domain/calendarDate';
import { MIN_PRODUCT_ENTRY_COUNT } from '@/domain/progress/bestDays';
import type { Growth } from '@/domain/progress/growth';
import { convertLength, type LengthUnit } from '@/domain/progress/length';

import { formatDate, formatDatePattern } from './dates';
import { formatCount } from './format';
import { formatLength } from './length';

const YEAR_DAY_COUNT = 365;
const UNIT_NAMES: Record<LengthUnit, string> = { cm: 'cm', in: 'inches' };

export const progressCopy = {
  title: 'Progress',
  addEntry: 'Add entry',
  formatEntryCount,
  offline: 'You’re offline. New entries are kept on this phone and sync later.',
  describePending: (count: number) =>
    `You’re offline. ${formatEntryCount(count)} will finish syncing once you’re back.`,
  describeFailed: (count: number) => `${formatEntryCount(count)} couldn’t finish syncing.`,
  viewEntry: 'View entry',
  earlierEntriesFailed: 'Your earlier entries didn’t load',
  loadErrorTitle: 'Your progress didn’t load',
  empty: {
    title: 'Watch your hair change',
    emphasis: 'change',
    message: 'Add a photo and three quick ratings on wash days, and see what’s working.',
    action: 'Add your first entry',
  },
  home: {
    title: 'Your progress',
    firstEntryTitle: 'Take your “before” photo',
    firstEntryMessage: 'A photo and three quick ratings. Only you can see them.',
  },
  range: {
    label: 'Time range',
    shortLabels: { month: '1M', quarter: '3M', year: '1Y', all: 'All' },
    labels: { month: 'Past month', quarter: 'Past 3 months', year: 'Past year', all: 'All time' },
    describeEmpty: (rangeLabel: string) => `No entries in the ${rangeLabel.toLowerCase()}`,
    emptyMessage: 'Your earlier entries are all still here.',
    showAll: 'Show all time',
  },
  stats: {
    formatGrowthLabel: (unit: LengthUnit, totalCm: number) =>
      `${UNIT_NAMES[unit]} ${totalCm < 0 ? 'overall' : 'grown'}`,
    formatRateLabel: (unit: LengthUnit) => `${UNIT_NAMES[unit]} a month`,
    formatLengthLabel: (unit: LengthUnit) => `${UNIT_NAMES[unit]} long`,
    formatPhotoLabel: (count: number) => (count === 1 ? 'photo' : 'photos'),
    formatEntryLabel: (count: number) => (count === 1 ? 'entry' : 'entries'),
  },
  chart: {
    ratingsLabel: 'Ratings chart',
    lengthLabel: 'Length chart',
    length: 'Length',
    hints: {
      day: 'Touch to read an entry',
      week: 'Weekly averages. Touch to read an entry',
      month: 'Monthly averages. Touch to read an entry',
    },
    previousEntry: 'Previous entry',
    nextEntry: 'Next entry',
    clear: 'Clear',
  },
  noGrowth: { title: 'Your growth', subtitle: 'Measure again in a few weeks to see it charted.' },
  bestDays: {
    title: 'On your best days',
    headline: 'These keep showing up.',
    emphasis: 'showing up',
    describeBasis: (count: number) =>
      count === 1
        ? 'Counted in your highest-rated entry.'
        : `Counted in your ${count} highest-rated entries.`,
    formatUsage: (usageCount: number, entryCount: number) => `${usageCount} of ${entryCount}`,
    lockedMessage: `List your products in ${MIN_PRODUCT_ENTRY_COUNT} entries to see which ones your best hair days share.`,
    formatLockedCount: (count: number) => `${count} of ${MIN_PRODUCT_ENTRY_COUNT} entries`,
  },
};

export function describeGrowth(growth: Growth, unit: LengthUnit, today: CalendarDate) {
  const startDate = formatDate(growth.startDate, today);
  const magnitudeCm = Math.abs(growth.totalCm);
  if (convertLength(magnitudeCm, unit) === 0) return `The same length as on ${startDate}.`;
  const comparative = growth.totalCm > 0 ? 'longer' : 'shorter';
  return `${formatLength(magnitudeCm, unit)} ${comparative} than on ${startDate}.`;
}

/** Formats one of `tickDates` with just enough detail to tell them apart. */
export function formatTickDate(date: CalendarDate, tickDates: readonly CalendarDate[]): string {
  const dayCount = countDaysBetween(tickDates[0] ?? date, tickDates.at(-1) ?? date);
  if (dayCount >= YEAR_DAY_COUNT) {
    const areYears = tickDates.every((tick) => tick === getYearStart(tick));
    return formatDatePattern(date, areYears ? 'yyyy' : 'MMM ’yy');
  }
  const areMonths = dayCount > 0 && tickDates.every((tick) => tick === getMonthStart(tick));
  return formatDatePattern(date, areMonths ? 'MMM' : 'MMM d');
}

function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
