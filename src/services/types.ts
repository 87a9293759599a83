import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** Everything the app needs from its host. The entry point builds it and passes it to `App`. */
export interface DeviceServices {
  /** Has no trailing slash. */
  apiBaseUrl: string;
  supportEmail: string;
  /** On the phone the result is not `instanceof Response`. */
  fetch: (input: string | Request, init?: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocketConnection;
  /** Returns a version 4 UUID. */
  generateId: () => string;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  /** `isOnline` is a hint to retry. Only a request shows whether the API is reachable. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  subscribeToForeground: (listener: () => void) => Unsubscribe;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  reminders: ReminderScheduler;
  openSystemSettings: () => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  crashReporter: CrashReporter;
  /** Also deletes temporary files: the originals of picked photos, and shared files. */
  clearImageCache: () => Promise<void>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export type WebSocketConnection = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'
>;

/** Has no `multiSet`, which is not atomic on iOS. `setItem` rejects when the store is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

/** On iOS the tokens survive an uninstall, so they alone must not restore a session. */
export interface TokenStore {
  loadTokens(): Promise<AuthTokens | null>;
  saveTokens(tokens: AuthTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unreadable' };

export interface PhotoPicker {
  /** Returns at most `maxCount` temporary URIs, which `PhotoStore.importPhoto` makes permanent. */
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
}

type PhotoImportStatus = 'imported' | 'unreadable';

/** JPEG files that survive a restart, keyed by user id and media id. */
export interface PhotoStore {
  /** Stores the image upright, within 1600 px and without metadata. Rejects if the write fails. */
  importPhoto(userId: string, mediaId: string, sourceUri: string): Promise<PhotoImportStatus>;
  /** Rejects, and stores nothing, unless the whole file arrives with a 2xx status. */
  downloadPhoto(userId: string, mediaId: string, url: string): Promise<void>;
  /** Returns null for a missing photo. The URI can change between launches: never persist it. */
  getPhotoUri(userId: string, mediaId: string): Promise<string | null>;
  /** Returns the value for `formData.append(name, value)`, or null for a missing photo. */
  getMultipartFile(userId: string, mediaId: string): Promise<Blob | null>;
  listMediaIds(userId: string): Promise<string[]>;
  /** Succeeds for a missing photo. */
  deletePhoto(userId: string, mediaId: string): Promise<void>;
  clearPhotos(userId: string): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type ReminderTarget = 'routine' | 'progress';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  target: ReminderTarget;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Cancels all scheduled reminders, then schedules the earliest 60 that are in the future. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (target: ReminderTarget) => void): Unsubscribe;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface SyncFailure {
  /** Method and route template, without parameter values: `PUT /favorites/{productId}`. */
  route: string;
  status: number;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  reportSyncFailure(failure: SyncFailure): void;
}

/** Mount the picker to open it: inline on iOS, as a dialog on Android. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  /** Called when the dialog closes. An inline picker stays until the caller unmounts it. */
  onClose: () => void;
  accessibilityLabel: string;
  accentColor: string;
  minimumDate?: Date;
  maximumDate?: Date;
}
