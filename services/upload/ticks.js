import { without } from '../../utils/lists';

// A case's `uploadTicks` hold the `tick` of each step that is done, and this while it is sent one file a slot.
const BY_SLOT = 'bySlot';

export const isBySlot = (ticks) => ticks.includes(BY_SLOT);

export const withBySlot = (ticks, isOn) => [...without(ticks, BY_SLOT), ...(isOn ? [BY_SLOT] : [])];

/** A box has one tick at most, so one for an older text or file goes too. */
export const withTick = (ticks, { key, tick }, isDone) => [
  ...ticks.filter((other) => !other.startsWith(`${key}:`)),
  ...(isDone ? [tick] : []),
];
