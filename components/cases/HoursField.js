import { formatDecimal, formatHours, readHours } from '../../utils/numbers';
import { Field } from '../ui';

/** Says how it understood anything but a plain number, such as 1:20 or 90m. */
export default function HoursField({ signs, value, hint, ...props }) {
  const hours = value.trim() ? readHours(value, signs).value : undefined;
  const isEchoed = hours !== undefined && value !== formatDecimal(hours, signs);
  return (
    <Field
      suffix={hours === 1 ? 'hour' : 'hours'}
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      value={value}
      hint={isEchoed ? `Reads as ${formatHours(hours, signs)}` : hint}
      {...props}
    />
  );
}
