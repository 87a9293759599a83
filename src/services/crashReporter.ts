import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types';

const SYNC_FAILURE_MESSAGE = 'Sync request failed';

/** Without a `dsn` Sentry is not initialized, and its functions do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) initializeSentry(dsn);

  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => Sentry.captureException(error),
    reportSyncFailure: ({ route, status }) =>
      Sentry.captureMessage(SYNC_FAILURE_MESSAGE, {
        level: 'warning',
        tags: { route, status },
        fingerprint: [route, String(status)],
      }),
  };
}

// Native crashes bypass beforeSend, so breadcrumbs, which hold URLs and tapped text, are never
// recorded. For the same reason the app does not use Sentry.wrap.
function initializeSentry(dsn: string) {
  Sentry.init({
    dsn,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: redactEvent,
  });
}

/** Copies an allowlist of fields. Error messages are left out: they can quote a member's text. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    fingerprint: event.fingerprint,
    message: event.message === SYNC_FAILURE_MESSAGE ? event.message : undefined,
    user: { id: event.user?.id },
    tags: { route: event.tags?.route, status: event.tags?.status },
    exception: event.exception && { values: event.exception.values?.map(redactException) },
  };
}

function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    // The stack parser reads a path in a multiline message as a frame without a line number.
    stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.lineno !== undefined) },
  };
}
