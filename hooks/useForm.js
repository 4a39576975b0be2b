import { useState } from 'react';

import { useUnsaved } from '../components/ui';

/**
 * A form's typed text and what it reads as. Errors appear from the first attempt to save, and leaving
 * with changes asks first.
 */
export function useForm(makeInitial, readAll) {
  const [saved, setSaved] = useState(makeInitial);
  const [form, setForm] = useState(saved);
  const [attempts, setAttempts] = useState(0);
  const release = useUnsaved(Object.keys(form).some((name) => form[name] !== saved[name]));
  const { values, errors } = readAll(form);
  const shown = (attempts > 0 && errors) || {};
  const update = (changes) => setForm((current) => ({ ...current, ...changes }));

  return {
    form,
    update,
    errors: shown,
    release,
    /** Changes with each refused save, which makes the page scroll to the first error. */
    failedSaves: errors ? attempts : 0,
    field: (name) => ({
      value: form[name],
      error: shown[name],
      onChange: (value) => update({ [name]: value }),
    }),
    /** Calls `save` with the values if all are good. Returns whether it did. */
    submit(save) {
      if (errors) {
        setAttempts((count) => count + 1);
        return false;
      }
      save(values);
      release();
      setSaved(form);
      setAttempts(0);
      return true;
    },
  };
}
