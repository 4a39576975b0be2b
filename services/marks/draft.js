// A draft is the history of a file's marks while they are edited, the latest last. Each step also lists
// the stored marks that it has accounted for, since reading may cover a card number at any moment.

const idsOf = (marks) => marks.map(({ id }) => id);

export const newDraft = (stored) => [{ marks: stored, known: idsOf(stored) }];

export function marksOfDraft(draft, stored) {
  const { marks, known } = draft.at(-1);
  return [...marks, ...stored.filter(({ id }) => !known.includes(id))];
}

export const withStep = (draft, marks, stored) => [...draft, { marks, known: idsOf(stored) }];

export const canUndo = (draft) => draft.length > 1;

export const undone = (draft) => (canUndo(draft) ? draft.slice(0, -1) : draft);

export const differs = (marks, stored) =>
  marks.length !== stored.length || marks.some((mark) => !stored.includes(mark));
