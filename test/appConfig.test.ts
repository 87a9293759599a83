import { execFileSync } from 'node:child_process';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../dev/scripts/environment';

interface ManifestElement {
  $: Record<string, string>;
}

// The native configuration, after every config plugin has run.
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENVIRONMENT,
    encoding: 'utf8',
  }),
)._internal.modResults;

test('iOS describes its use of the camera and photo library only', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('iOS has no push entitlement', () => {
  expect(ios.entitlements).not.toHaveProperty('aps-environment');
});

test('the Android manifest requests only permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter((element: ManifestElement) => element.$['tools:node'] !== 'remove')
    .map((element: ManifestElement) => element.$['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});
