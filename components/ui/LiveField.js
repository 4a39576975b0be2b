import { useState } from 'react';

import { formatTyped, readMoney } from '../../utils/money';
import { readText } from '../../utils/forms';
import Field from './Field';
import MoneyField from './MoneyField';
import { useUnsaved } from './unsaved';

/**
 * A field that saves as it is typed in. Bad input stays on screen with its error, and the value goes back
 * to what it was before this edit: typing 201 must not leave 20 behind. Prose keeps its last good text.
 * `onRevert`, as it was when the edit began, takes back whatever else saving did.
 */
export function LiveField({
  as: Input = Field,
  value,
  format = String,
  read,
  onCommit,
  onRevert,
  isProse = false,
  ...props
}) {
  const [typed, setTyped] = useState(null);
  const draft = typed?.value === value ? typed : null;
  useUnsaved(Boolean(draft?.error));

  function onChange(text) {
    const before = draft && !isProse ? draft.before : value;
    const { error, value: next = before } = read(text);
    const revert = draft ? draft.revert : onRevert;
    setTyped({ text, error, before, revert, value: next });
    if (next !== value) onCommit(next);
    if (error) revert?.();
  }

  return (
    <Input
      value={draft?.text ?? format(value)}
      error={draft?.error}
      onChange={onChange}
      onBlur={() => !draft?.error && setTyped(null)}
      {...props}
    />
  );
}

export function LiveText({ limit, whenEmpty, ...props }) {
  return <LiveField isProse limit={limit} read={(text) => readText(text, limit, whenEmpty)} {...props} />;
}

export function LiveMoney({ currency, signs, ...props }) {
  return (
    <LiveField
      as={MoneyField}
      quiet
      selectTextOnFocus
      format={(minor) => formatTyped(minor, currency, signs)}
      read={(text) => readMoney(text, currency, signs)}
      {...{ currency, signs }}
      {...props}
    />
  );
}
