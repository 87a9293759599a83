import type { Page } from '@playwright/test';

import type { AuthResponse, SignInRequest } from '@/api/schema';

import { createMember, createSession, type MemberOptions } from './accounts';
import { getButton } from './locators';
import { getRunVariable } from './runEnvironment';
import { TEST_LOGINS } from './sampleData';
import { API_BASE_URL_KEY, TOKENS_KEY } from '../../dev/preview/storageKeys';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const LAUNCH_TIMEOUT_MS = 90_000;

export type AppDriver = ReturnType<typeof createAppDriver>;

export function createAppDriver(page: Page) {
  const context = page.context();
  const previewUrl = getRunVariable('PREVIEW_URL');

  async function launchApp(storedValues: Record<string, string>) {
    const localStorage = Object.entries({
      [API_BASE_URL_KEY]: getRunVariable('E2E_API_URL'),
      ...storedValues,
    }).map(([name, value]) => ({ name, value }));
    await context.setStorageState({ cookies: [], origins: [{ origin: previewUrl, localStorage }] });

    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await loadApp();
  }

  async function loadApp() {
    await page.goto(previewUrl);
    await page
      .locator('#root > *')
      .first()
      .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
  }

  async function openAs(credentials: SignInRequest) {
    await launchApp(buildStoredSession(await createSession(credentials)));
  }

  return {
    page,
    /** A new install, on Welcome. */
    openSignedOut: () => launchApp({}),
    async openAsGuest() {
      await launchApp({});
      await getButton(page, 'Continue as guest').tap();
    },
    openAs,
    /** Creates a member with a hair profile and returns the account. */
    async openAsMember(options?: MemberOptions) {
      const member = await createMember(options);
      await openAs(member);
      return member;
    },
    openAsEditor: () => openAs(TEST_LOGINS.editor),
    /** Discards memory and keeps storage, like closing and reopening the app. */
    restart: loadApp,
    /** Denies the camera and notifications, which are granted by default. */
    async denyPermissions() {
      await context.clearPermissions();
      await context.grantPermissions([]);
    },
    /** Returns the camera and notifications to "not yet asked". */
    resetPermissions: () => context.clearPermissions(),
  };
}

/** Returns the localStorage entries that the auth store writes at sign-in. */
function buildStoredSession({ user, accessToken, refreshToken }: AuthResponse) {
  const record = { status: 'member', user, signOutReason: null };
  return {
    [TOKENS_KEY]: JSON.stringify({ accessToken, refreshToken }),
    'shared/auth/state': JSON.stringify({ version: 1, record }),
  };
}
