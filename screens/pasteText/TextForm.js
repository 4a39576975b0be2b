import { useState } from 'react';

import { Button, Field, PageBody, Panel, useDialog, useUnsaved } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { lossesOnEdit } from '../../services/text/losses';
import { LIMIT_IN_WORDS, TEXT_LIMIT, textError, tidied, TOO_LONG } from '../../services/text/pastedText';
import WhileIdle from '../common/WhileIdle';
import TableNote from './TableNote';

/** `saved` is the text that `file` holds, or empty for a new exhibit. */
export default function TextForm({ params: { caseId, text: offered, ...target }, file, saved, onSaved }) {
  const { savePastedText } = useActions();
  const dialog = useDialog();
  const [attempt, isBusy] = useAttempt();
  const [text, setText] = useState(offered ?? saved);
  const [failedSaves, setFailedSaves] = useState(0);
  const [wasRefused, setRefused] = useState(false);
  const release = useUnsaved(text !== saved, 'Discard this text?');
  const error = text.trim() || failedSaves ? textError(text) : undefined;

  /** A paste over the limit never reaches the field, which could take minutes to lay it out. */
  function change(next) {
    setRefused(next.length > TEXT_LIMIT);
    if (next.length <= TEXT_LIMIT) setText(next);
  }

  async function save() {
    if (textError(text)) return setFailedSaves((count) => count + 1);
    if (tidied(text) !== saved) {
      const losses = file && lossesOnEdit(file);
      if (losses && !(await dialog.confirmLoss(losses.action, losses.title, losses.lines, 'Keep editing')))
        return;
      await savePastedText(caseId, text, target);
    }
    release();
    onSaved();
  }

  return (
    <PageBody
      failedSaves={failedSaves}
      footer={
        <WhileIdle>
          <Button look="main" label="Save" busy={isBusy} onPress={() => attempt(save)} />
        </WhileIdle>
      }
    >
      <Panel>
        <Field
          multiline
          tall={text !== ''}
          autoFocus={!offered && !file}
          label="Text"
          placeholder="An email, a chat, a log or a clause, with its names and dates"
          hint={`Rows with commas, semicolons or tabs print as a table. Up to ${LIMIT_IN_WORDS}.`}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          editable={!isBusy}
          value={text}
          error={wasRefused ? TOO_LONG : error}
          onChange={change}
        />
        <TableNote text={error ? '' : text} />
      </Panel>
    </PageBody>
  );
}
