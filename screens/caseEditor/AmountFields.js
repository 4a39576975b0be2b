import { View } from 'react-native';

import { Banner, Field, MoneyField, Spread } from '../../components/ui';
import { figuresLeftBehind } from '../../services/cases/caseForm';
import { currencyName } from '../../utils/currencies';
import { formatMoney } from '../../utils/money';

// The other figures have their own places in the form.
const ASKED_HERE = {
  laborRateMinor: 'Labor rate',
  responseFeeMinor: 'Response fee',
  suppliedMinor: 'Value of the part supplied',
};

export default function AmountFields({ field, currency, scene }) {
  const { dispute, outcome, signs } = scene;
  const money = (name) => ({ currency, signs, ...field(name) });
  const leftBehind = figuresLeftBehind(currency, scene);
  return (
    <>
      <Spread style={{ alignItems: 'flex-start' }}>
        <View style={{ flexGrow: 9, flexBasis: 150 }}>
          <MoneyField large label="Disputed amount" {...money('amountMinor')} />
        </View>
        <View style={{ flexGrow: 1, flexBasis: 104 }}>
          <Field
            label="Currency"
            hint={currency && currencyName(currency)}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            {...field('currency')}
          />
        </View>
      </Spread>
      {outcome && <MoneyField quiet label="Amount recovered" {...money('recoveredMinor')} />}
      {dispute && currency && currency !== dispute.currency && (
        <Banner
          alert
          tone="caution"
          text={`Nothing is converted. Check the amount, and give the other figures in ${currency}.`}
        />
      )}
      {leftBehind
        .filter((name) => ASKED_HERE[name])
        .map((name) => (
          <MoneyField
            key={name}
            quiet
            label={ASKED_HERE[name]}
            hint={
              !field(name).error &&
              `In ${dispute.currency}: ${formatMoney(dispute[name], dispute.currency, signs)}`
            }
            {...money(name)}
          />
        ))}
    </>
  );
}
