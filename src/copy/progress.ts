import { formatCount } from '@/copy/common';
import { formatDate, formatDatePattern } from '@/copy/dates';
import { formatLength } from '@/copy/length';
import { getMonthStart, getYearStart, type CalendarDate } from '@/domain/calendarDate';
import { MIN_PRODUCT_ENTRY_COUNT } from '@/domain/progress/bestDays';
import type { Growth } from '@/domain/progress/growth';
import { convertLength, type LengthUnit } from '@/domain/progress/length';

const UNIT_NAMES: Record<LengthUnit, string> = { cm: 'cm', in: 'inches' };

export const progressCopy = {
  title: 'Progress',
  addEntry: 'Add entry',
  formatEntryCount: (count: number) => formatCount(count, 'entry', 'entries'),
  offline: 'You’re offline. New entries are kept on this phone and sync later.',
  partlyLoaded: 'We couldn’t load your earlier entries yet.',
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
      `${UNIT_NAMES[unit]} ${totalCm < 0 ? 'in length' : 'grown'}`,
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
    viewEntry: 'View entry',
    clear: 'Clear',
  },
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

export function describeGrowth(growth: Growth | null, unit: LengthUnit, today: CalendarDate) {
  if (!growth) return 'Measure again in a few weeks to see your growth.';
  const startDate = formatDate(growth.startDate, today);
  const magnitudeCm = Math.abs(growth.totalCm);
  if (convertLength(magnitudeCm, unit) === 0) return `Your length is the same as on ${startDate}.`;
  const comparative = growth.totalCm > 0 ? 'longer' : 'shorter';
  return `Your hair is ${formatLength(magnitudeCm, unit)} ${comparative} than on ${startDate}.`;
}

/** Formats one of `tickDates` with just enough detail to tell them apart. */
export function formatTickDate(date: CalendarDate, tickDates: readonly CalendarDate[]): string {
  if (tickDates.length === 1 || tickDates.some((tick) => tick !== getMonthStart(tick))) {
    return formatDatePattern(date, 'MMM d');
  }
  return formatDatePattern(date, date === getYearStart(date) ? 'yyyy' : 'MMM');
}
