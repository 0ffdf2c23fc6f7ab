import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';

const CLASS_NAME_PATTERN = /^\w*(Error|Exception)$/;
// As in revision_conflict and ERR_UNABLE_TO_CREATE.
const ERROR_CODE_PATTERN = /^[a-z]+(_[a-z]+)+$/i;

function getErrorCode(error: unknown): string | undefined {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return typeof code === 'string' && ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/** Leaves out the message, which can quote anything: a JSON parse error quotes its input, for example. */
function sanitizeException({ type = '', value = '', mechanism, stacktrace }: Sentry.Exception) {
  // The stack begins with the message, and the SDK parses a line of it that resembles a frame as one.
  const isQuotedInMessage = (frame: Sentry.StackFrame) => value.includes(`:${frame.lineno}:`);
  const frames = (stacktrace?.frames ?? []).filter((frame) => frame.colno && !isQuotedInMessage(frame));
  return {
    type: CLASS_NAME_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: frames.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  };
}

/** Builds a new event from an allowlist, so that a field which a later SDK adds is not sent. */
function sanitizeEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    // Identifies the bundle, so that Sentry finds its source map.
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags: { operation: event.tags?.operation, error_code: getErrorCode(error) },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}

/** Also reports uncaught errors and unhandled rejections from now on. */
export function startSentryCrashReporter(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    release: `tendline@${Constants.expoConfig?.version}`,
    // The native SDKs send their crashes, messages included, without passing beforeSend, and store events on
    // disk to retry them. Without them, an event that cannot be sent is dropped.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend(event, hint) {
      hint.attachments = [];
      return sanitizeEvent(event, hint.originalException);
    },
  });

  return {
    captureError(operation, error) {
      Sentry.captureException(error, { tags: { operation } });
    },
  };
}
