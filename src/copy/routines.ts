import type { StepAction } from '@/api/schema';
import type { CalendarDate } from '@/domain/calendarDate';
import { MAX_STEP_COUNT } from '@/domain/routines/limits';
import type { SuggestionTarget } from '@/domain/routines/productSteps';
import { countCompletedSteps, type DayStatus, type DueStep } from '@/domain/routines/routineDay';
import type { Streak } from '@/domain/routines/streak';

import { formatDatePattern } from './dates';
import { formatCount, formatNumber } from './format';
import { formatUpcomingDate } from './routineSchedule';

export const actionLabels: Record<StepAction, string> = {
  cleanse: 'Cleanse',
  condition: 'Condition',
  treat: 'Treat',
  'leave-in': 'Leave-in',
  style: 'Style',
  seal: 'Seal',
};

const ACTION_ADJECTIVES: Record<StepAction, string> = {
  cleanse: 'cleansing',
  condition: 'conditioning',
  treat: 'treatment',
  'leave-in': 'leave-in',
  style: 'styling',
  seal: 'sealing',
};

export const dayStatusLabels: Record<DayStatus, string> = {
  done: 'Done',
  partial: 'Partly done',
  missed: 'Missed',
  due: 'Steps due',
  rest: 'Rest day',
  paused: 'Paused',
};

export const routinesCopy = {
  title: 'Routine',
  newRoutine: 'New routine',
  loadFailed: 'Your routines didn’t load',
  empty: {
    title: 'Good hair days, on repeat',
    emphasis: 'repeat',
    message: 'Start from steps suited to your hair, then make them your own.',
    action: 'Build a routine',
  },
  formatStreak: (dayCount: number) => `${formatNumber(dayCount)}-day streak`,
  formatStepCount: (stepCount: number) => formatCount(stepCount, 'step'),
  formatProgress,
  formatLabeledProgress: (label: string, dueSteps: readonly DueStep[]) =>
    `${label} · ${formatProgress(dueSteps)}`,
  formatNextDue: (date: CalendarDate | undefined, today: CalendarDate) =>
    date ? `Next due ${formatUpcomingDate(date, today)}` : 'Nothing coming up',
  washDay: 'Wash day',
  noSteps: 'No steps yet',
  noStepsHint: 'Add a product you use, or write a step in your own words.',
  unavailableProduct: 'This product is no longer available',
  addStep: 'Add a step',
  stepLimit: `A routine holds up to ${MAX_STEP_COUNT} steps. Remove one to add another.`,
  editStepHint: 'Edits this step',
  moveUp: 'Move up',
  moveDown: 'Move down',
  formatMoved: (position: number, stepCount: number) => `Moved to ${position} of ${stepCount}`,
  edit: 'Edit',
  formatEditLabel: (name: string) => `Edit ${name}`,
  editHint: 'To change a step, tap it. To move one, drag it by its handle.',
  rename: 'Rename routine',
  saveName: 'Save name',
  delete: 'Delete routine',
  deleteTitle: 'Delete this routine?',
  formatDeleteMessage: (name: string) =>
    `“${name}” and its steps will stop from today. Past days and your streak stay as they are.`,
  name: {
    label: 'Name',
    required: 'Give this routine a name.',
  },
  day: {
    today: 'Today',
    backToToday: 'Back to today',
    formatShowMore: (stepCount: number) => `Show ${formatCount(stepCount, 'more step')}`,
    formatPlanned: (stepCount: number) => `${formatCount(stepCount, 'step')} planned`,
    futureCompletion: 'That day is still to come. You can check off today or an earlier day.',
    nothingDue: 'Nothing is due on this day.',
  },
  calendar: {
    formatMonth: (date: CalendarDate) => formatDatePattern(date, 'MMMM yyyy'),
    formatDay: (date: CalendarDate) => formatDatePattern(date, 'd'),
    showMonth: 'Show month',
    showTwoWeeks: 'Show two weeks',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
  suggestion: {
    formatTitle: (missing: SuggestionTarget['missing'], action: StepAction) =>
      `No ${ACTION_ADJECTIVES[action]} ${missing} yet`,
    formatMessage: (productName: string, score: number) =>
      `${productName} scores ${score} for you.`,
  },
  progressOffer: {
    overline: 'Wash day done',
    title: 'How did your hair turn out?',
    emphasis: 'turn out',
    action: 'Add a progress entry for today',
  },
  addProduct: {
    title: 'Add to routine',
    noRoutines: 'You don’t have a routine yet. Start one with this product in it.',
    alreadyAdded: 'Already in this routine',
    formatAssignsStep: (action: StepAction) => `Fills its ${ACTION_ADJECTIVES[action]} step`,
    formatAddsStep: (action: StepAction) => `Adds a ${ACTION_ADJECTIVES[action]} step`,
    formatAdded: (routineName: string) => `Added to ${routineName}`,
    editStep: 'Edit step',
  },
  changes: {
    describeRoutine: (name: string) => `Routine: ${name}`,
    describeArchivedStep: (routineName: string) => `Step history: ${routineName}`,
    washSchedule: 'Your routine schedule',
    describeOverride: (date: CalendarDate) => `Wash day on ${formatDatePattern(date, 'MMM d')}`,
    describeCompletion: (date: CalendarDate) => `Step done on ${formatDatePattern(date, 'MMM d')}`,
  },
};

/** No-break spaces keep the count on one line when its heading wraps. */
function formatProgress(dueSteps: readonly DueStep[]): string {
  return [countCompletedSteps(dueSteps), 'of', dueSteps.length, 'done'].join('\u00A0');
}

export function describeStreak({ current, best }: Streak): string {
  if (best === 0) return 'One day at a time';
  const currentText = current > 0 ? routinesCopy.formatStreak(current) : 'A fresh start';
  return `${currentText} · Best ${formatNumber(best)}`;
}
