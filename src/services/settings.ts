import Constants from 'expo-constants';
import { z } from 'zod';

const extraSchema = z.object({
  API_BASE_URL: z.url({ protocol: /^https?$/ }),
  SUPPORT_EMAIL: z.email(),
  SENTRY_DSN: z.string().optional(),
});

/** Reads the environment variables that app.config.ts captured when the app was built. */
export function loadSettings() {
  const result = extraSchema.safeParse(Constants.expoConfig?.extra);
  if (!result.success) {
    throw new Error(`Invalid build environment:\n${z.prettifyError(result.error)}`);
  }
  return {
    apiBaseUrl: resolveApiBaseUrl(result.data.API_BASE_URL),
    supportEmail: result.data.SUPPORT_EMAIL,
    sentryDsn: result.data.SENTRY_DSN,
  };
}

/** On a phone `localhost` is the phone, so it is replaced by the host that serves the bundle. */
function resolveApiBaseUrl(configuredUrl: string) {
  const url = new URL(configuredUrl);
  const bundlerHost = Constants.expoConfig?.hostUri;
  if (url.hostname === 'localhost' && bundlerHost) {
    url.hostname = new URL(`http://${bundlerHost}`).hostname;
  }
  return url.href.replace(/\/+$/, '');
}
