import type {
  PermissionStatus,
  Reminder,
  ReminderScheduler,
  ReminderTarget,
} from '@/services/types';

import { createEventChannel } from './eventChannel';

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: PermissionStatus;
  /** The status that `requestPermission` sets while `permission` is `undetermined`. */
  promptResponse: PermissionStatus;
  scheduledReminders: readonly Reminder[];
  emitTap(target: ReminderTarget): void;
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const taps = createEventChannel<ReminderTarget>();

  const scheduler: FakeReminderScheduler = {
    permission: 'undetermined',
    promptResponse: 'granted',
    scheduledReminders: [],
    getPermission: async () => scheduler.permission,
    requestPermission: async () => {
      if (scheduler.permission === 'undetermined') scheduler.permission = scheduler.promptResponse;
      return scheduler.permission;
    },
    replaceReminders: async (reminders) => {
      scheduler.scheduledReminders = reminders;
    },
    subscribeToTaps: taps.subscribe,
    emitTap: taps.emit,
  };
  return scheduler;
}
