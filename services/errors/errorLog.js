import { loggedError } from '../../records/loggedError';

const MOST_ERRORS = 20;
const MOST_FRAMES = 12;
const KINDS = [TypeError, RangeError, SyntaxError, ReferenceError, URIError];

// "at name (address:line:column)" in Hermes and V8, and "name@address:line:column" in Safari and Firefox.
const FRAME = /^(?:\s+at (?:([\w$.]+) \()?|([\w$.]*)@)[^\n]*:(\d+:\d+)\)?$/gm;

/** A stack starts with the message, which may quote a case, or a log that itself looks like a stack. */
function framesOf({ stack, message }) {
  const frames = String(stack).replace(message, '').matchAll(FRAME);
  return [...frames]
    .slice(0, MOST_FRAMES)
    .map(([, name, otherName, place]) => `${name || otherName || '?'} ${place}`);
}

/** The log with one more entry. The error's kind and place in the code are kept, and its words are not. */
export function withError(log, error, screen, at) {
  const isError = error instanceof Error;
  const entry = loggedError.create({
    at,
    screen,
    kind: KINDS.find((kind) => error instanceof kind)?.name ?? (isError ? 'Error' : typeof error),
    frames: isError ? framesOf(error) : [],
  });
  return [...log, entry].slice(-MOST_ERRORS);
}
