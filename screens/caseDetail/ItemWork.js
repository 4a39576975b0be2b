import { useState } from 'react';

import DetailFields from '../../components/cases/DetailFields';
import ItemGuidance from '../../components/checklist/ItemGuidance';
import AttachButtons from '../../components/evidence/AttachButtons';
import FileChecks from '../../components/evidence/FileChecks';
import { Button, LiveText, Spread, useDialog } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { isOwnItem, ITEM_LIMITS } from '../../services/checklist/checklist';
import { guidanceFor } from '../../services/checklist/guidance';
import FilesNotAdded from '../common/FilesNotAdded';

/** Everything that can be done for one checklist item, shown under its row. */
export default function ItemWork({ dossier: { dispute, evidence }, item }) {
  const { pickEvidence, linkEvidence, answerItem, markItemUnavailable, removeItem, editCase } = useActions();
  const [attempt, isBusy] = useAttempt();
  const dialog = useDialog();
  const [isLinking, setLinking] = useState(false);
  const [asksWhy, setAsksWhy] = useState(item.state === 'unavailable');
  const guidance = guidanceFor(item);
  const { caseId, id } = item;
  const linkedFiles = evidence.filter((file) => item.evidenceIds.includes(file.id));

  async function remove() {
    if (await dialog.confirmLoss('Remove', 'Remove this item?', 'Its files stay under Evidence.'))
      removeItem(caseId, id);
  }

  return (
    <>
      {Boolean(guidance.why) && <ItemGuidance guidance={guidance} />}
      <AttachButtons disabled={isBusy} onPick={(picker) => attempt(() => pickEvidence(caseId, picker, id))} />
      <FilesNotAdded folder={caseId} />
      <FileChecks
        title={isLinking ? 'Files in this case' : 'Linked files'}
        evidence={isLinking ? evidence : linkedFiles}
        checkedIds={item.evidenceIds}
        onChange={(evidenceId, isLinked) => {
          setLinking(true);
          linkEvidence(caseId, id, evidenceId, isLinked);
        }}
      />
      {Boolean(guidance.write || item.answer) && (
        <LiveText
          multiline
          label={guidance.write ?? 'Your answer'}
          hint="Printed in your statement to the bank."
          limit={ITEM_LIMITS.answer}
          value={item.answer}
          onCommit={(answer) => answerItem(caseId, id, answer)}
        />
      )}
      <DetailFields names={guidance.asks} dispute={dispute} onEdit={(changes) => editCase(caseId, changes)} />
      {asksWhy && (
        <LiveText
          label="Why is it not available?"
          hint="A reason marks it not available. Only the review draft prints it."
          autoFocus={item.state !== 'unavailable'}
          limit={ITEM_LIMITS.unavailableReason}
          value={item.unavailableReason}
          onCommit={(reason) => markItemUnavailable(caseId, id, reason)}
        />
      )}
      <Spread>
        {!isLinking && evidence.length > linkedFiles.length && (
          <Button
            look="link"
            icon="link"
            label="Link a file already added"
            onPress={() => setLinking(true)}
          />
        )}
        {!asksWhy && (
          <Button look="link" icon="block" label="Not available" onPress={() => setAsksWhy(true)} />
        )}
        {isOwnItem(item) && (
          <Button look="dangerLink" icon="delete-outline" label="Remove item" onPress={remove} />
        )}
      </Spread>
    </>
  );
}
