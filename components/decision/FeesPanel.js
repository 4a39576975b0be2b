import { formatMoney } from '../../utils/money';
import { Cells, Panel, Stat, Toggle } from '../ui';

export default function FeesPanel({ dispute, signs, onChange, children }) {
  const { currency } = dispute;
  return (
    <Panel>
      <Cells>
        <Stat label="Disputed amount" value={formatMoney(dispute.amountMinor, currency, signs)} />
        <Stat
          label={dispute.stage === 'inquiry' ? 'Fee so far' : 'Fee, already incurred'}
          value={formatMoney(dispute.feeMinor, currency, signs)}
        />
      </Cells>
      <Toggle
        label="Fee is returned if I win"
        value={dispute.feeRecoverable}
        onChange={(value) => onChange('feeRecoverable', value)}
      />
      {children}
    </Panel>
  );
}
