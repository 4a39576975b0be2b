import { memo } from 'react';

import { STATUSES } from '../../locales/en';
import { deadlineOf } from '../../services/cases/deadlines';
import { isActive } from '../../services/cases/status';
import { space } from '../../theme/spacing';
import { shortDay } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { Badge, Copy, Panel, Spread, Touch } from '../ui';
import DueBadge from './DueBadge';

function CaseRow({ dispute, today, signs, onPress }) {
  const deadline = deadlineOf(dispute, today);
  const amount = formatMoney(dispute.amountMinor, dispute.currency, signs);
  const detail = [dispute.processorLabel, `Due ${shortDay(dispute.dueDate)}`].filter(Boolean).join(' · ');
  const label = [dispute.title, amount, detail, deadline?.label ?? STATUSES[dispute.status]];
  return (
    <Touch label={label} onPress={() => onPress(dispute.id)}>
      <Panel style={{ gap: space.xs, paddingVertical: space.md }}>
        <Spread>
          <Copy variant="item" numberOfLines={2} style={{ flexGrow: 1, flexBasis: 140 }}>
            {dispute.title}
          </Copy>
          <Copy variant="heading">{amount}</Copy>
        </Spread>
        <Spread>
          <Copy variant="caption" color="inkSoft">
            {detail}
          </Copy>
          {deadline && <DueBadge deadline={deadline} />}
          {!isActive(dispute) && <Badge label={STATUSES[dispute.status]} />}
        </Spread>
      </Panel>
    </Touch>
  );
}

export default memo(CaseRow);
