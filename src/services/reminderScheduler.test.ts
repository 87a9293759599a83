import { addDays } from 'date-fns/addDays';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createReminderScheduler } from './reminderScheduler';
import type { Reminder } from './types';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createReminder(dayOffset: number): Reminder {
  const date = addDays(new Date(), dayOffset);
  return { date, title: `Day ${dayOffset}`, body: 'Steps are due', target: 'routine' };
}

function createResponse(target: string) {
  const request = { content: { data: { target } } };
  return { notification: { request } } as unknown as Notifications.NotificationResponse;
}

function trackScheduledTitles() {
  const titles: unknown[] = [];
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    titles.length = 0;
  });
  notifications.scheduleNotificationAsync.mockImplementation(async ({ content }) => {
    titles.push(content.title);
    return 'notification-id';
  });
  return titles;
}

function setLaunchResponse(response: Notifications.NotificationResponse | null) {
  notifications.getLastNotificationResponse.mockReturnValue(response);
  notifications.clearLastNotificationResponse.mockImplementation(() => setLaunchResponse(null));
}

describe('replaceReminders', () => {
  test('schedules only the earliest 60 reminders', async () => {
    const titles = trackScheduledTitles();
    const reminders = Array.from({ length: 70 }, (_, index) => createReminder(70 - index));

    await createReminderScheduler().replaceReminders(reminders);

    expect(titles).toEqual(Array.from({ length: 60 }, (_, index) => `Day ${index + 1}`));
  });

  test('skips a reminder in the past', async () => {
    const titles = trackScheduledTitles();

    await createReminderScheduler().replaceReminders([createReminder(-1), createReminder(1)]);

    expect(titles).toEqual(['Day 1']);
  });

  test('leaves only the last set after concurrent calls', async () => {
    const titles = trackScheduledTitles();
    const scheduler = createReminderScheduler();

    await Promise.all([
      scheduler.replaceReminders([createReminder(1), createReminder(2)]),
      scheduler.replaceReminders([createReminder(3)]),
    ]);

    expect(titles).toEqual(['Day 3']);
  });

  test('works after an earlier call has failed', async () => {
    const titles = trackScheduledTitles();
    const scheduler = createReminderScheduler();
    notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed to schedule'));
    await expect(scheduler.replaceReminders([createReminder(1)])).rejects.toThrow();

    await scheduler.replaceReminders([createReminder(2)]);

    expect(titles).toEqual(['Day 2']);
  });
});

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports %j as %s', async (response, expectedStatus) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      response as Notifications.NotificationPermissionsStatus,
    );

    expect(await createReminderScheduler().getPermission()).toBe(expectedStatus);
  });

  test('reports a refused prompt as denied, even if Android would prompt again', async () => {
    refusePrompt();

    expect(await createReminderScheduler().requestPermission()).toBe('denied');
  });

  test('creates a channel for the prompt on Android only', async () => {
    refusePrompt();

    await createReminderScheduler().requestPermission();

    const expectedCallCount = Platform.OS === 'android' ? 1 : 0;
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  function refusePrompt() {
    notifications.requestPermissionsAsync.mockResolvedValue({
      granted: false,
      canAskAgain: true,
    } as Notifications.NotificationPermissionsStatus);
  }
});

describe('subscribeToTaps', () => {
  test('reports a tap while the app is running', () => {
    setLaunchResponse(null);
    const listener = jest.fn();
    createReminderScheduler().subscribeToTaps(listener);

    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
      createResponse('progress'),
    );

    expect(listener).toHaveBeenCalledWith('progress');
  });

  test('reports the tap that launched the app to the first subscription only', () => {
    setLaunchResponse(createResponse('routine'));
    const listener = jest.fn();
    const scheduler = createReminderScheduler();

    scheduler.subscribeToTaps(listener);
    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['routine']]);
  });

  test('ignores a notification with an unknown target', () => {
    setLaunchResponse(createResponse('unknown'));
    const listener = jest.fn();

    createReminderScheduler().subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
