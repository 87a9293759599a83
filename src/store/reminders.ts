import { createStore, useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import type { PermissionStatus } from '@/services/types';
import type { AccountScope } from '@/sync/accountScope';

import { planReminders, reminderSettingsSchema, type ReminderSettings } from './reminderPlan';
import type { RoutinesStore } from './routines';

const DEFAULT_SETTINGS: ReminderSettings = {
  isRoutineEnabled: false,
  routineTime: { hour: 8, minute: 0 },
  isProgressEnabled: false,
  progressWeekday: 0,
  progressTime: { hour: 18, minute: 0 },
};

/** Keeps the device's scheduled notifications equal to the plan for the routines and settings. */
export function createRemindersStore(scope: AccountScope, routines: RoutinesStore) {
  const { reminders: scheduler, crashReporter } = scope.services;
  const settings = scope.addLocalStore({
    name: 'reminders',
    version: 1,
    schema: reminderSettingsSchema,
    initialValue: DEFAULT_SETTINGS,
  });
  /** Null until the first sync task, which runs once the stored data has loaded. */
  const permission = createStore<PermissionStatus | null>(() => null);
  let scheduledPlanJson: string | null = null;

  async function applyPlan() {
    const status = permission.getState();
    if (status === null || scope.signal.aborted) return;
    const { timeline } = routines.state.getState();
    const plan =
      status === 'granted' ? planReminders(timeline, settings.state.getState(), new Date()) : [];
    // Most edits leave the plan unchanged, and a replacement is up to 60 native calls.
    const planJson = JSON.stringify(plan);
    if (planJson === scheduledPlanJson) return;
    scheduledPlanJson = planJson;
    await scheduler.replaceReminders(plan).catch((error: unknown) => {
      scheduledPlanJson = null;
      crashReporter.reportError(error);
    });
  }

  if (scope.userId !== null) {
    routines.state.subscribe(() => void applyPlan());
    settings.state.subscribe(() => void applyPlan());
    // The permission, the date and the time zone can each change in the background.
    scope.addSyncTask(async () => {
      permission.setState(await scheduler.getPermission());
      await applyPlan();
    });
  }

  return {
    state: settings.state,
    permission,

    updateSettings: (changes: Partial<ReminderSettings>) =>
      settings.updateValue((value) => ({ ...value, ...changes })),

    /** Shows the system's prompt if it is still allowed. Returns whether reminders can arrive. */
    async requestPermission(): Promise<boolean> {
      const status = await scheduler.requestPermission();
      permission.setState(status);
      return status === 'granted';
    },
  };
}

export function useReminderSettings(): ReminderSettings {
  return useStore(useStores().reminders.state);
}
