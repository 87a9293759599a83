import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus, Reminder, ReminderScheduler, ReminderTarget } from './types';

// iOS discards pending notifications beyond 64.
const MAX_SCHEDULED_COUNT = 60;
const CHANNEL_ID = 'reminders';

export function createReminderScheduler(): ReminderScheduler {
  let previousReplacement: Promise<unknown> = Promise.resolve();

  // Without a handler, a reminder that fires while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    // Calls run one at a time. Interleaved, they would leave both sets scheduled.
    replaceReminders(reminders) {
      const replacement = previousReplacement.then(() => replaceNotifications(reminders));
      previousReplacement = Promise.allSettled([replacement]);
      return replacement;
    },

    subscribeToTaps,
  };
}

/** Android 13 and later report `denied` before the first prompt, with `canAskAgain` set. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceNotifications(reminders: readonly Reminder[]) {
  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();

  const upcomingReminders = reminders
    .filter(({ date }) => date.getTime() > Date.now())
    .sort((first, second) => first.date.getTime() - second.date.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  for (const { date, title, body, target } of upcomingReminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { target } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: (target: ReminderTarget) => void) {
  function handleResponse(response: Notifications.NotificationResponse) {
    // Otherwise the next subscriber would receive this response again.
    Notifications.clearLastNotificationResponse();
    const target = response.notification.request.content.data?.target;
    if (target === 'routine' || target === 'progress') listener(target);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
