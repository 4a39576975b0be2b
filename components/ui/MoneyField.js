import { isCurrency, prefixOf } from '../../utils/currencies';
import { formatMoney, formatTyped, readMoney } from '../../utils/money';
import Field from './Field';

/** Shows the amount as understood. `quiet` leaves that out when the text already says exactly that. */
export default function MoneyField({ currency, signs, value, hint, quiet = false, ...props }) {
  const isKnown = isCurrency(currency);
  const minor = isKnown && value.trim() ? readMoney(value, currency, signs).value : undefined;
  const isEchoed = minor !== undefined && !(quiet && value === formatTyped(minor, currency, signs));
  return (
    <Field
      inputMode="decimal"
      value={value}
      prefix={isKnown && prefixOf(currency).trim()}
      hint={isEchoed ? `Reads as ${formatMoney(minor, currency, signs)}` : hint}
      {...props}
    />
  );
}
