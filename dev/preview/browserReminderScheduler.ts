import type {
  PermissionStatus,
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '@/services/types';

// setTimeout fires at once for a longer delay.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Shows browser notifications while the page stays open. */
export function createBrowserReminderScheduler(): ReminderScheduler {
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  let timerIds: number[] = [];

  function showNotification({ title, body, target }: Reminder) {
    const notification = new Notification(title, { body });
    notification.onclick = () => tapListeners.forEach((listener) => listener(target));
  }

  return {
    getPermission: async () => toPermissionStatus(Notification.permission),
    requestPermission: async () => toPermissionStatus(await Notification.requestPermission()),
    async replaceReminders(reminders) {
      timerIds.forEach((timerId) => window.clearTimeout(timerId));
      timerIds = reminders
        .map((reminder) => ({ reminder, delayMs: reminder.date.getTime() - Date.now() }))
        .filter(({ delayMs }) => delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS)
        .map(({ reminder, delayMs }) => window.setTimeout(showNotification, delayMs, reminder));
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}

function toPermissionStatus(permission: NotificationPermission): PermissionStatus {
  return permission === 'default' ? 'undetermined' : permission;
}
