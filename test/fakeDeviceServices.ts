import { randomUUID } from 'node:crypto';

import type { DeviceServices, SharedFile } from '@/services/types';

import { createEventChannel } from './fakes/eventChannel';
import { createFakeCrashReporter } from './fakes/fakeCrashReporter';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import { createFakePhotoPicker, createFakePhotoStore } from './fakes/fakePhotos';
import { createFakeReminderScheduler } from './fakes/fakeReminderScheduler';
import { createFakeKeyValueStorage, createFakeTokenStore } from './fakes/fakeStorage';
import { FakeWebSocket } from './fakes/FakeWebSocket';

export type FakeDeviceServices = ReturnType<typeof createDefaultFakes>;

/**
 * In-memory `DeviceServices`, with controls for tests. To simulate a restart, pass the previous
 * instance's `keyValueStorage`, `tokenStore` and `photoStore` in `overrides`.
 */
export function createFakeDeviceServices(
  overrides: Partial<FakeDeviceServices> = {},
): FakeDeviceServices {
  return { ...createDefaultFakes(), ...overrides } satisfies DeviceServices;
}

const rejectRequest: DeviceServices['fetch'] = () =>
  Promise.reject(new TypeError('Network request failed'));

function createDefaultFakes() {
  const networkChanges = createEventChannel<boolean>();
  const foregroundEvents = createEventChannel<void>();
  const webSockets: FakeWebSocket[] = [];

  return {
    apiBaseUrl: 'https://api.example.com',
    supportEmail: 'support@example.com',
    fetch: rejectRequest,
    webSockets,
    createWebSocket: (url: string) => {
      const webSocket = new FakeWebSocket(url);
      webSockets.push(webSocket);
      return webSocket;
    },
    generateId: (): string => randomUUID(),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStore: createFakeTokenStore(),
    subscribeToNetwork: networkChanges.subscribe,
    emitNetworkChange: networkChanges.emit,
    subscribeToForeground: foregroundEvents.subscribe,
    emitForeground: foregroundEvents.emit,
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    reminders: createFakeReminderScheduler(),
    openSystemSettings: jest.fn(async () => {}),
    shareFile: jest.fn(async (_file: SharedFile) => {}),
    crashReporter: createFakeCrashReporter(),
    clearImageCache: jest.fn(async () => {}),
    DateTimePicker: FakeDateTimePicker,
  };
}
