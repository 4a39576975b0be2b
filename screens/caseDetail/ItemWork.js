import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import DetailFields from '../../components/cases/DetailFields';
import ItemGuidance from '../../components/checklist/ItemGuidance';
import { Button, LiveText, Spread, useDialog } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useActions, useRead, useSigns } from '../../context/WorkbenchContext';
import { isOwnItem, ITEM_LIMITS } from '../../services/checklist/checklist';
import { guidanceFor } from '../../services/checklist/guidance';
import { forEditing } from '../../services/letter/citations';
import AddFiles from '../common/AddFiles';
import LinkedFiles from './LinkedFiles';

/** Everything that can be done for one checklist item, shown under its row. */
export default function ItemWork({ dossier, item }) {
  const { dispute, evidence } = dossier;
  const navigation = useNavigation();
  const { answerItem, markItemUnavailable, removeItem, editCase } = useActions();
  const signs = useSigns();
  const dialog = useDialog();
  const [asksWhy, setAsksWhy] = useState(item.state === 'unavailable');
  const [wantsGuidance, setWantsGuidance] = useState(false);
  const showsGuidance = wantsGuidance || !item.evidenceIds.length;
  const guidance = guidanceFor(item);
  const { caseId, id } = item;
  const hasOtherCases = useRead((read) =>
    read.cases().some((other) => other.isRealCase && other.id !== caseId),
  );
  const hasOtherFiles = hasOtherCases || evidence.length > item.evidenceIds.length;

  async function remove() {
    if (await dialog.confirmLoss('Remove', 'Remove this item?', 'Its files stay under Evidence.'))
      removeItem(caseId, id);
  }

  return (
    <>
      {Boolean(guidance.why) && showsGuidance && <ItemGuidance guidance={guidance} />}
      <LinkedFiles dossier={dossier} item={item} />
      <AddFiles caseId={caseId} itemId={id} />
      {Boolean(guidance.write || item.answer) && (
        <LiveText
          multiline
          label={guidance.write ?? 'Your answer'}
          hint={
            item.isAside
              ? 'Not printed: it answered another question.'
              : 'Printed in your statement to the bank.'
          }
          limit={ITEM_LIMITS.answer}
          value={forEditing(item.answer, item.exhibitIds, evidence)}
          onCommit={(answer) => answerItem(caseId, id, answer)}
        />
      )}
      <DetailFields
        signs={signs}
        names={guidance.asks}
        dispute={dispute}
        onEdit={(changes) => editCase(caseId, changes)}
      />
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
        {Boolean(guidance.why) && !showsGuidance && (
          <Button
            look="link"
            icon="help-outline"
            label="What it must show"
            onPress={() => setWantsGuidance(true)}
          />
        )}
        {hasOtherFiles && (
          <Button
            look="link"
            icon="link"
            label="Link a file already added"
            onPress={() => navigation.navigate(ROUTES.reuseFile, { caseId, itemId: id })}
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
