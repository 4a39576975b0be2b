import { formatMoney } from '../../utils/money';
import { Cells, LiveMoney, Panel, Stat, Toggle } from '../ui';

export default function FeesPanel({ dispute, signs, onChange }) {
  const { currency } = dispute;
  return (
    <Panel>
      <Cells>
        <Stat label="Disputed amount" value={formatMoney(dispute.amountMinor, currency, signs)} />
        <Stat label="Fee, already incurred" value={formatMoney(dispute.feeMinor, currency, signs)} />
      </Cells>
      <Toggle
        label="Fee is returned if I win"
        value={dispute.feeRecoverable}
        onChange={(value) => onChange('feeRecoverable', value)}
      />
      <LiveMoney
        label="Response fee"
        hint="Some processors charge extra to contest, and return it only if you win."
        currency={currency}
        signs={signs}
        value={dispute.responseFeeMinor}
        onCommit={(value) => onChange('responseFeeMinor', value)}
      />
    </Panel>
  );
}
