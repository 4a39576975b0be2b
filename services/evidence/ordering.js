import { printsAnything } from './choices';

/** A to Z, then AA, AB and so on. */
export const letterAt = (index) =>
  (index >= 26 ? letterAt(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** Evidence is stored in packet order; sortIndex repeats that order for readers of an export. */
export const renumbered = (evidence) => evidence.map((file, sortIndex) => ({ ...file, sortIndex }));

export function movedTo(evidence, id, index) {
  const others = evidence.filter((file) => file.id !== id);
  const at = Math.max(0, index);
  return renumbered([
    ...others.slice(0, at),
    ...evidence.filter((file) => file.id === id),
    ...others.slice(at),
  ]);
}

/** The named files first, in that order, and then the rest as they were. */
export const orderedBy = (evidence, ids) =>
  renumbered([
    ...[...new Set(ids)].flatMap((id) => evidence.filter((file) => file.id === id)),
    ...evidence.filter((file) => !ids.includes(file.id)),
  ]);

export const isInPacket = (file) => file.included && printsAnything(file);

/** Exhibit letters by file id. Files left out of the packet take none. */
export const lettersOf = (evidence) =>
  new Map(evidence.filter(isInPacket).map((file, index) => [file.id, letterAt(index)]));
