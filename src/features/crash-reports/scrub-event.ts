import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const REDACTED = '[redacted]';

const QUOTED_TEXT_PATTERN = /"[^"]*"|“[^”]*”/g;
// Amounts and addresses contain digits, URLs a slash and emails an at sign. Tokens are long.
const SENSITIVE_WORD_PATTERN = /[\d/@]|.{24}/;

function redactMessage(message: string): string {
  return message
    .replace(QUOTED_TEXT_PATTERN, REDACTED)
    .replace(/\S+/g, (word) => (SENSITIVE_WORD_PATTERN.test(word) ? REDACTED : word));
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { lineno, colno, in_app, platform } = frame;
  return {
    function: frame.function,
    filename: frame.filename?.split(/[?#]/)[0],
    lineno,
    colno,
    in_app,
    platform,
  };
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: value && redactMessage(value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && { frames: stacktrace.frames?.map(scrubFrame) },
  };
}

/** Rebuilds an event from an allow-list, so that no field that the SDK adds later can leak. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
  } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    user: event.user && { id: event.user.id },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
  };
}
