import { useMemo, useState } from 'react';

import { useActions } from '../../context/WorkbenchContext';
import { canUndo, differs, marksOfDraft, newDraft, undone, withStep } from '../../services/marks/draft';
import { cropOf, marksHolding, withLine, withMark } from '../../services/marks/editing';
import { boxesFor } from '../../services/reading/pageText';

/** The unsaved marks of a file, with the tool and the selection, and the edits to one page of it. */
export function useMarking(stored, page) {
  const { newId } = useActions();
  const [draft, setDraft] = useState(() => newDraft(stored.marks));
  const [tool, setTool] = useState('cover');
  const [selectedId, select] = useState(null);
  const file = useMemo(() => ({ ...stored, marks: marksOfDraft(draft, stored.marks) }), [stored, draft]);
  const marks = file.marks.filter((mark) => mark.page === page);
  const blank = () => ({ id: newId(), page, kind: tool });

  function commit(onPage, selects) {
    const elsewhere = file.marks.filter((mark) => mark.page !== page);
    setDraft(withStep(draft, [...elsewhere, ...onPage], stored.marks));
    select(selects?.id ?? null);
  }

  function markPassages(passages) {
    const next = passages
      .flatMap((passage) => boxesFor(tool, passage).map((box) => [box, passage.turn]))
      .reduce((list, line) => withLine(list, blank(), ...line), marks);
    commit(next, passages.length === 1 && next.at(-1));
  }

  const remove = (...gone) => commit(marks.filter((mark) => !gone.includes(mark)));

  return {
    file,
    marks,
    tool,
    selected:
      tool === 'crop' ? cropOf(marks) : marks.find(({ id, kind }) => id === selectedId && kind !== 'crop'),
    isChanged: differs(file.marks, stored.marks),
    canUndo: canUndo(draft),
    undo: () => setDraft(undone),
    select: (mark) => select(mark?.id ?? null),
    chooseTool(next) {
      setTool(next);
      select(null);
    },
    add(box) {
      const mark = { ...blank(), box };
      commit(withMark(marks, mark), mark);
    },
    replace: (mark) => commit(withMark(marks, mark), mark),
    remove,
    markPassages,
    holds: (passage) => marksHolding(marks, tool, passage).length > 0,
    unmark: (passage) => remove(...marksHolding(marks, tool, passage)),
  };
}
