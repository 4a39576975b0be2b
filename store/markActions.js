import { replaceById } from '../utils/lists';

export function createMarkActions({ device, dossierOf, save }, jobs) {
  /** The pictures that were drawn with the earlier marks go too. */
  function change(caseId, id, marksOf) {
    const evidence = replaceById(dossierOf(caseId).evidence, id, (file) => ({
      ...file,
      marks: marksOf(file.marks),
    }));
    save(caseId, { evidence }, [jobs.markChange(caseId)]);
    jobs.sweep();
  }

  return {
    saveMarks: (caseId, id, marks) => change(caseId, id, () => marks),

    /** Each of `added` is `{ page, kind, box }`. A second tap adds nothing. */
    addMarks: (caseId, id, added) =>
      change(caseId, id, (marks) => {
        const keyOf = ({ page, kind, box }) => JSON.stringify([page, kind, box]);
        const present = new Set(marks.map(keyOf));
        const fresh = added.filter((mark) => !present.has(keyOf(mark)) && present.add(keyOf(mark)));
        return [...marks, ...fresh.map((mark) => ({ ...mark, id: device.newId() }))];
      }),

    removeMarks: (caseId, id, markIds) =>
      change(caseId, id, (marks) => marks.filter((mark) => !markIds.includes(mark.id))),
  };
}
