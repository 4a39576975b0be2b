import AskedMoney from '../../components/cases/AskedMoney';
import { useActions, useSettings, useSigns } from '../../context/WorkbenchContext';
import { feeNote } from '../../services/processors/terms';

const IN_GENERAL = 'Some processors charge extra to contest, and return it only if you win.';

export default function ResponseFeeField({ dispute }) {
  const { setDecisionInput } = useActions();
  const signs = useSigns();
  return (
    <AskedMoney
      label="Response fee"
      hint={feeNote('responseFeeMinor', dispute, useSettings(), signs) || IN_GENERAL}
      currency={dispute.currency}
      signs={signs}
      value={dispute.asksForResponseFee ? null : dispute.responseFeeMinor}
      onCommit={(minor) => setDecisionInput(dispute.id, 'responseFeeMinor', minor)}
    />
  );
}
