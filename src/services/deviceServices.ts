import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import { createCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { subscribeToForeground } from './foreground';
import { clearImageCache } from './imageCache';
import { configureNetworkProbe, subscribeToNetwork } from './network';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { createReminderScheduler } from './reminderScheduler';
import { loadSettings } from './settings';
import { shareFile } from './sharing';
import { tokenStore } from './tokenStore';
import type { DeviceServices } from './types';

export function createDeviceServices(): DeviceServices {
  const { apiBaseUrl, supportEmail, sentryDsn } = loadSettings();
  const crashReporter = createCrashReporter(sentryDsn);
  configureNetworkProbe(apiBaseUrl);

  return {
    apiBaseUrl,
    supportEmail,
    fetch,
    createWebSocket: (url) => new WebSocket(url),
    generateId: randomUUID,
    keyValueStorage: AsyncStorage,
    tokenStore,
    subscribeToNetwork,
    subscribeToForeground,
    photoPicker,
    photoStore,
    reminders: createReminderScheduler(),
    openSystemSettings: openSettings,
    shareFile,
    crashReporter,
    clearImageCache,
    DateTimePicker,
  };
}
