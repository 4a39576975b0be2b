import { useState } from 'react';
import { View } from 'react-native';

import AskedMoney from '../../components/cases/AskedMoney';
import { Banner, LiveField, Spread } from '../../components/ui';
import { useActions, useSettings, useSigns } from '../../context/WorkbenchContext';
import { rateFor } from '../../services/cases/rates';
import { currencyName, readCurrency } from '../../utils/currencies';
import { formatMoney, formatTyped } from '../../utils/money';

/** The default currency and its hourly rate, as the first-run notice and Settings both ask for them. */
export default function DefaultRate() {
  const settings = useSettings();
  const { setDefaultCurrency, setDefaultRate } = useActions();
  const signs = useSigns();
  const currency = settings.defaultCurrency;
  const rate = rateFor(settings, currency) ?? null;
  const [leftBehind, setLeftBehind] = useState(null);

  function changeCurrency(code) {
    if (rate > 0) setLeftBehind(formatMoney(rate, currency, signs));
    setDefaultCurrency(code);
  }

  return (
    <>
      <Spread style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 1, flexBasis: 88 }}>
          <LiveField
            label="Currency"
            value={currency}
            read={readCurrency}
            onCommit={changeCurrency}
            hint={currencyName(currency)}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
        <View style={{ flexGrow: 9, flexBasis: 190 }}>
          <AskedMoney
            key={currency}
            label="Labor rate"
            suffix="per hour"
            selectTextOnFocus
            format={(minor) => formatTyped(minor ?? 0, currency, signs)}
            hint="What an hour of your time is worth, for new cases."
            currency={currency}
            signs={signs}
            value={rate}
            onCommit={setDefaultRate}
          />
        </View>
      </Spread>
      {leftBehind && rate === null && (
        <Banner
          alert
          tone="caution"
          title={`What is your rate in ${currency}?`}
          text={`Your ${leftBehind} an hour stays with its own currency, and is not converted.`}
        />
      )}
    </>
  );
}
