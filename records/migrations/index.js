import { RECORD_TYPES } from '..';
import { TO_FORMAT_2 } from './toFormat2';

// The step at index n takes format n + 1 to the next. It holds a function for each type that changed.
// Format 3 only adds a field with a default.
const STEPS = [TO_FORMAT_2, {}];

export const FORMAT_VERSION = STEPS.length + 1;

export const hasChangedSince = (format, type) => STEPS.slice(format - 1).some((step) => step[type]);

/**
 * A value of an earlier format as today's record, or undefined when it is damaged. `siblings` holds the other
 * values of its case by type, as stored; any may be missing. It is pure, so it serves an export's records too.
 */
export function readUpgraded(type, value, format, siblings = {}) {
  try {
    const upgrade = (current, step) => step[type]?.(current, siblings) ?? current;
    return RECORD_TYPES[type].read(STEPS.slice(format - 1).reduce(upgrade, value));
  } catch {
    return undefined;
  }
}
