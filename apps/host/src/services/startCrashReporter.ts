import * as Sentry from "@sentry/react-native";

import type { CrashReporter } from "./CrashReporter";

/**
 * Keeps an allowlist of fields. Messages, breadcrumbs and requests can quote a guest name, a token
 * or a library URL, so a report has the error's type and stack but not its message.
 */
function anonymizeEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

export const sentryOptions = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  enableAutoSessionTracking: false,
  enableAutoPerformanceTracing: false,
  enableCaptureFailedRequests: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  beforeSend: anonymizeEvent,
} satisfies Sentry.ReactNativeOptions;

/** Starts Sentry. Without a `dsn` it is never initialized, and reports are dropped. */
export function startCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) Sentry.init({ ...sentryOptions, dsn });
  return { reportError: (error) => void Sentry.captureException(error) };
}
