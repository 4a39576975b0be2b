import { LiveText } from '../../components/ui';
import { useActions, useRead } from '../../context/WorkbenchContext';
import { EVIDENCE_LIMITS } from '../../services/evidence/fileTypes';
import { captionToday } from '../../services/letter/captionLetters';
import { exampleFor } from '../../services/letter/captions';

const LABEL = 'What it shows';

/** A file's one line for the bank, with an example that fits its item. `isNamed` tells several fields apart. */
export default function WhatItShows({ file, item, isNamed = false }) {
  const { updateEvidence } = useActions();
  const caption = useRead((read) => captionToday(file, read.dossier(file.caseId)?.evidence ?? []));
  return (
    <LiveText
      label={LABEL}
      name={isNamed ? `${LABEL}, ${file.fileName}` : LABEL}
      hint={
        file.caption ? 'Printed above the exhibit, and in your letter.' : `For example: ${exampleFor(item)}`
      }
      limit={EVIDENCE_LIMITS.caption}
      value={caption}
      onCommit={(typed) => updateEvidence(file.caseId, file.id, { caption: typed })}
    />
  );
}
