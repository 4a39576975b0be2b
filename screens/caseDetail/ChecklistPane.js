import { Fragment, useMemo, useState } from 'react';

import Briefing from '../../components/checklist/Briefing';
import ChecklistRow from '../../components/checklist/ChecklistRow';
import ProgressPanel from '../../components/checklist/ProgressPanel';
import { Banner, Button, Fold, PageBody, Panel, SectionTitle, useLeaveGuard } from '../../components/ui';
import { useActions, useSigns } from '../../context/WorkbenchContext';
import { useNow } from '../../hooks/useNow';
import { progressOf, sectionsOf } from '../../services/checklist/checklist';
import { adviceForStatus } from '../../services/decision/advice';
import { tallyOf } from '../../services/decision/answers';
import { assess } from '../../services/decision/assessment';
import { routeOf } from '../../services/decision/route';
import { plural } from '../../utils/words';
import Conflicts from '../common/Conflicts';
import ItemWork from './ItemWork';
import OwnItemForm from './OwnItemForm';
import PreviewButton from './PreviewButton';
import Questions from './Questions';

const TITLES = { required: 'Required', optional: 'Optional', aside: 'Kept from before' };

export default function ChecklistPane({ dossier, navigation, itemId }) {
  const { dispute, items, evidence } = dossier;
  const { tickItem } = useActions();
  const { confirmLeave } = useLeaveGuard();
  const now = useNow();
  const signs = useSigns();
  const { odds, obstacle } = useMemo(() => assess(dossier, now, signs), [dossier, now, signs]);
  const [openId, setOpenId] = useState(itemId);
  const [isAdding, setAdding] = useState(false);
  const tally = tallyOf(odds.answers);

  async function toggleOpen(id) {
    if (!openId || (await confirmLeave())) setOpenId(id === openId ? null : id);
  }

  return (
    <PageBody footer={<PreviewButton caseId={dispute.id} navigation={navigation} />}>
      {obstacle?.blocks && <Banner tone="bad" title={obstacle.title} text={obstacle.text} />}
      <ProgressPanel progress={progressOf(items)} />
      {tally.total > 0 && (
        <Panel rows>
          <Fold title="Quick questions" summary={`${tally.words}. They shape this list.`}>
            <Questions dossier={dossier} answers={odds.answers} />
          </Fold>
          {routeOf(dispute) === 'ordinary' && <Briefing dispute={dispute} />}
        </Panel>
      )}
      <Conflicts dossier={dossier} />
      {Object.entries(sectionsOf(items)).map(
        ([section, group]) =>
          group.length > 0 && (
            <Fragment key={section}>
              <SectionTitle
                title={TITLES[section]}
                aside={section === 'aside' ? 'Not part of this answer' : plural(group.length, 'item')}
              />
              <Panel rows testID={`${section}-items`}>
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
      {dispute.status === 'fighting' && !obstacle?.blocks && <Banner text={adviceForStatus(dispute)} />}
    </PageBody>
  );
}
