import { Fragment, useState } from 'react';

import Briefing from '../../components/checklist/Briefing';
import ChecklistRow from '../../components/checklist/ChecklistRow';
import ProgressPanel from '../../components/checklist/ProgressPanel';
import { Banner, Button, PageBody, Panel, SectionTitle, useLeaveGuard } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { progressOf } from '../../services/checklist/checklist';
import { adviceForStatus } from '../../services/decision/advice';
import { plural } from '../../utils/words';
import ItemWork from './ItemWork';
import OwnItemForm from './OwnItemForm';
import PreviewButton from './PreviewButton';

export default function ChecklistPane({ dossier, navigation, itemId }) {
  const { dispute, items, evidence } = dossier;
  const { tickItem, editCase } = useActions();
  const { confirmLeave } = useLeaveGuard();
  const [openId, setOpenId] = useState(itemId);
  const [isAdding, setAdding] = useState(false);
  const sections = {
    Required: items.filter(({ required }) => required),
    Optional: items.filter(({ required }) => !required),
  };

  async function toggleOpen(id) {
    if (!openId || (await confirmLeave())) setOpenId(id === openId ? null : id);
  }

  return (
    <PageBody footer={<PreviewButton caseId={dispute.id} navigation={navigation} />}>
      <ProgressPanel progress={progressOf(items)} />
      <Briefing dispute={dispute} onEdit={(changes) => editCase(dispute.id, changes)} />
      {Object.entries(sections).map(
        ([title, group]) =>
          group.length > 0 && (
            <Fragment key={title}>
              <SectionTitle title={title} aside={plural(group.length, 'item')} />
              <Panel rows testID={`${title.toLowerCase()}-items`}>
                {group.map((item) => (
                  <ChecklistRow
                    key={item.id}
                    item={item}
                    evidence={evidence}
                    isOpen={item.id === openId}
                    onTick={(isDone) => tickItem(dispute.id, item.id, isDone)}
                    onToggleOpen={() => toggleOpen(item.id)}
                  >
                    <ItemWork dossier={dossier} item={item} />
                  </ChecklistRow>
                ))}
              </Panel>
            </Fragment>
          ),
      )}
      {isAdding ? (
        <OwnItemForm caseId={dispute.id} onAdded={() => setAdding(false)} />
      ) : (
        <Button look="link" icon="add" label="Add an item of your own" onPress={() => setAdding(true)} />
      )}
      {dispute.status === 'fighting' && <Banner text={adviceForStatus(dispute)} />}
    </PageBody>
  );
}
