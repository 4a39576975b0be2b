import { LiveField, LiveMoney } from '../../components/ui';
import { useActions, useSettings, useSigns } from '../../context/WorkbenchContext';
import { currencyName, readCurrency } from '../../utils/currencies';

/** The default currency and its hourly rate, as the first-run notice and Settings both ask for them. */
export default function DefaultRate() {
  const { defaultCurrency, laborRateMinor } = useSettings();
  const { setDefaultCurrency, updateSettings } = useActions();
  const signs = useSigns();
  return (
    <>
      <LiveField
        label="Currency"
        value={defaultCurrency}
        read={readCurrency}
        onCommit={setDefaultCurrency}
        hint={currencyName(defaultCurrency)}
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      <LiveMoney
        label="Labor rate"
        suffix="per hour"
        hint="What an hour of your time is worth, for new cases."
        currency={defaultCurrency}
        signs={signs}
        value={laborRateMinor}
        onCommit={(minor) => updateSettings({ laborRateMinor: minor })}
      />
    </>
  );
}
