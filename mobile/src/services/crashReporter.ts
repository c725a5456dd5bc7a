import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
}

/** Copies an allowlist of fields. An error's message is not in it, as it can quote user input. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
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
    user: event.user && { id: event.user.id },
    contexts: { os, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        // The SDK can parse a line of a multi-line message as a frame, which has no position.
        stacktrace: { frames: stacktrace?.frames?.filter((frame) => frame.lineno !== undefined) },
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Without `dsn` the SDK is never initialized, and its functions send nothing. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs and log lines, and native crashes bypass `beforeSend`.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableCaptureFailedRequests: false,
      beforeSend: redactEvent,
    });
  }
  return {
    setUserId: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: (error) => void Sentry.captureException(error),
  };
}
