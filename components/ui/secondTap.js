// A tap may replace a control with another, and the second tap of a double tap then lands on one never seen.

const WITHIN_MS = 400;
const WITHIN_DP = 24;

let last = null;

/** Null for a press from a keyboard or a screen reader, which has no place, or in a browser counts no click. */
function tapOf(event) {
  const { pageX, pageY, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  // The event's own time, since drawing the next screen may keep the second tap waiting.
  return pageX === undefined || detail === 0 ? null : { x: pageX, y: pageY, at: timestamp ?? timeStamp };
}

const repeats = (tap, earlier) =>
  tap.at - earlier.at <= WITHIN_MS && Math.hypot(tap.x - earlier.x, tap.y - earlier.y) <= WITHIN_DP;

/** Whether `control` should act on this press. A control may be tapped again as fast as one likes. */
export function acceptsTap(event, control) {
  const tap = tapOf(event);
  if (tap && last && last.control !== control && repeats(tap, last)) return false;
  last = tap && { ...tap, control };
  return true;
}

/** Two taps with typing between them are not a double tap. */
export function forgetTap() {
  last = null;
}
