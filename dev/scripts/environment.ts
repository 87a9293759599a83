import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql://localhost:5432/curlprint_dev';

/** Lets Expo run without an account or internet access. EXPO_OFFLINE=0 overrides it. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
