import { caseRecord } from '../../records/case';
import { SALE_FACTS } from '../../services/cases/saleFacts';
import { DateField, Field, MoneyField } from '../ui';

/** One fact of the sale, with the control and keypad that it needs. */
export default function SaleFactField({ fact, currency, signs, ...field }) {
  const { label, hint, type, input } = SALE_FACTS[fact];
  if (type === 'day') return <DateField optional label={label} {...field} />;
  if (type === 'money') return <MoneyField {...{ label, hint, currency, signs }} {...field} />;
  // Four digits need no counter.
  const limit = fact === 'cardLastFour' ? undefined : caseRecord.limits[fact];
  return <Field {...{ label, hint, limit }} {...input} {...field} />;
}
