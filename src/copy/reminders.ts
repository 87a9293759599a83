import { toCalendarDate, type CalendarDate } from '@/domain/calendarDate';

import { formatRelativeDate, formatTime } from './dates';
import { joinWords } from './format';

export const remindersCopy = {
  title: 'Reminders',
  heading: 'A gentle nudge',
  emphasis: 'nudge',
  subtitle: 'Reminders are set on this phone, and arrive even without a connection.',
  off: 'Off',
  on: 'On',
  routine: {
    title: 'Routine reminder',
    subtitle: 'Only on days with steps still to do',
    time: 'Remind me at',
    nothingDue: 'No steps are coming up, so there’s nothing to remind you of yet.',
  },
  progress: {
    title: 'Weekly check-in',
    subtitle: 'Add a progress entry once a week',
    weekday: 'Check-in day',
    time: 'Check in at',
  },
  example: { overline: 'For example', title: 'One less thing to remember', emphasis: 'remember' },
  exampleBody: 'Today: Wash day and Night.',
  nextReminder: 'Your next reminder',
  formatArrival(time: Date, today: CalendarDate) {
    const emphasis = formatTime(time);
    const dateText = formatRelativeDate(toCalendarDate(time), today, 'shortWeekday');
    return { title: `${dateText} at ${emphasis}`, emphasis };
  },
  denied: {
    title: 'Notifications are off for Curlprint',
    message: 'Allow them in your phone’s settings, then come back to set your reminders.',
    openSettings: 'Open settings',
  },
  notifications: {
    washDayTitle: 'It’s wash day',
    routineTitle: 'A moment for your hair',
    formatRoutineBody: (routineNames: readonly string[]) => `Today: ${joinWords(routineNames)}.`,
    progressTitle: 'How is your hair this week?',
    progressBody: 'Add a photo and a quick rating to your progress.',
  },
};
