import { useState } from 'react';

import AskedMoney from '../../components/cases/AskedMoney';
import { useActions, useSettings, useSigns } from '../../context/WorkbenchContext';
import { rateFor } from '../../services/cases/rates';

/** A case's hourly rate. A currency's first is remembered whole, not as its first digit, until the field is left. */
export default function RateField({ dispute, hint }) {
  const { setDecisionInput, giveFirstRate } = useActions();
  const { id, currency, isRealCase, asksForRate, laborRateMinor } = dispute;
  const isUnknown = rateFor(useSettings(), currency) === undefined;
  const [isTypingFirst, setTypingFirst] = useState(false);

  function commit(minor) {
    if (!isRealCase || !(isUnknown || isTypingFirst)) return setDecisionInput(id, 'laborRateMinor', minor);
    setTypingFirst(true);
    return giveFirstRate(id, minor);
  }

  return (
    <AskedMoney
      label="Labor rate"
      suffix="/h"
      hint={hint}
      currency={currency}
      signs={useSigns()}
      value={asksForRate ? null : laborRateMinor}
      onCommit={commit}
      onLeave={() => setTypingFirst(false)}
    />
  );
}
