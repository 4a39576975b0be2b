import { useState } from 'react';

import { useUnsaved } from '../components/ui';

/**
 * A form's typed text and what it reads as. Errors appear from the first attempt to save, and leaving
 * with changes asks first. `complete` may fill in fields that follow others until they are typed in.
 */
export function useForm(makeInitial, readAll, complete = (typed) => typed) {
  const [saved, setSaved] = useState(makeInitial);
  const [typed, setTyped] = useState(saved);
  const [attempts, setAttempts] = useState(0);
  const [form, savedForm] = [complete(typed), complete(saved)];
  const isChanged = Object.keys(form).some((name) => form[name] !== savedForm[name]);
  const release = useUnsaved(isChanged);
  const { values, errors } = readAll(form);
  const shown = (attempts > 0 && errors) || {};
  const update = (changes) => setTyped((current) => ({ ...current, ...changes }));
  const refuse = () => setAttempts((count) => count + 1);

  return {
    form,
    typed,
    isChanged,
    /** Null while any is wrong. */
    values: errors ? null : values,
    update,
    errors: shown,
    release,
    /** Shows the errors, for a form that saves `values` in its own way. */
    refuse,
    /** Changes with each refused save, which makes the page scroll to the first error. */
    failedSaves: errors ? attempts : 0,
    field: (name) => ({
      value: form[name],
      error: shown[name],
      onChange: (value) => update({ [name]: value }),
    }),
    /** Takes back earlier changes, where they still stand, and makes others. */
    replace: (earlier, changes) =>
      setTyped((current) => ({
        ...Object.fromEntries(Object.entries(current).filter(([name, value]) => earlier[name] !== value)),
        ...changes,
      })),
    /** Forgets what was typed. */
    reset() {
      const initial = makeInitial();
      setSaved(initial);
      setTyped(initial);
    },
    /** Calls `save` with the values if all are good. Returns whether it did. */
    submit(save) {
      if (errors) {
        refuse();
        return false;
      }
      save(values);
      release();
      setSaved(typed);
      setAttempts(0);
      return true;
    },
  };
}
