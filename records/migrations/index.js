import { TO_FORMAT_2 } from './toFormat2';

// The step at index n takes format n + 1 to the next. It holds a function for each type that changed.
const STEPS = [TO_FORMAT_2];

export const FORMAT_VERSION = STEPS.length + 1;

/**
 * A value of an earlier format in today's. `siblings` holds the other values of its case by type, as stored;
 * any of them may be missing. It is pure, so it serves the device's records and an export's alike.
 */
export const upgraded = (type, value, format, siblings = {}) =>
  STEPS.slice(format - 1).reduce((current, step) => step[type]?.(current, siblings) ?? current, value);
