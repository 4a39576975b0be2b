import { memo } from 'react';

import { deadlineOf } from '../../services/cases/deadlines';
import { standingOf } from '../../services/cases/standing';
import { space } from '../../theme/spacing';
import { formatMoney } from '../../utils/money';
import { Badge, Copy, Panel, Spread, Touch } from '../ui';
import DueBadge from './DueBadge';

function CaseRow({ dispute, outcome, now, signs, onPress }) {
  const deadline = deadlineOf(dispute, now);
  const { when, result, tone } = standingOf(dispute, outcome);
  const amount = formatMoney(dispute.amountMinor, dispute.currency, signs);
  const detail = [dispute.processorLabel, when].filter(Boolean).join(' · ');
  const label = [dispute.title, amount, detail, deadline?.label ?? result];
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
          {deadline ? <DueBadge deadline={deadline} /> : <Badge label={result} tone={tone} />}
        </Spread>
      </Panel>
    </Touch>
  );
}

export default memo(CaseRow);
