import { useState } from 'react';

import { formatTyped, readMoney } from '../../utils/money';
import { LiveField, MoneyField } from '../ui';

function Input({ onBlur, onLeave, ...props }) {
  function leave() {
    onBlur();
    onLeave?.();
  }
  return <MoneyField onBlur={leave} {...props} />;
}

/** A live amount that may not have been given: null shows as a blank, and a typed 0 is an answer. */
export default function AskedMoney({ currency, signs, ...props }) {
  // Emptying a figure that was given makes it 0, so that the question does not come back mid-edit.
  const [blank] = useState(props.value === null ? null : 0);
  return (
    <LiveField
      as={Input}
      quiet
      selectTextOnFocus={props.value !== null}
      format={(minor) => (minor === null ? '' : formatTyped(minor, currency, signs))}
      read={(text) => (text.trim() ? readMoney(text, currency, signs) : { value: blank })}
      {...{ currency, signs }}
      {...props}
    />
  );
}
