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

export const isInPacket = (file) => file.included && file.omittedParts.length < file.prepared.parts.length;

/** Exhibit letters by file id. Files left out of the packet take none. */
export const lettersOf = (evidence) =>
  new Map(evidence.filter(isInPacket).map((file, index) => [file.id, letterAt(index)]));
