import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState } from 'react';

import { useDialog } from './Dialog';

const Unsaved = createContext({ mark() {}, hasUnsaved: false, confirmLeave: async () => true });

/** Knows whether anything typed on a screen is still unsaved. */
export function UnsavedProvider({ children }) {
  const dialog = useDialog();
  const [owners] = useState(() => new Map());
  const [hasUnsaved, setHasUnsaved] = useState(false);
  const mark = useCallback(
    (owner, question) => {
      if (question) owners.set(owner, question);
      else owners.delete(owner);
      setHasUnsaved(owners.size > 0);
    },
    [owners],
  );
  const value = useMemo(
    () => ({
      mark,
      hasUnsaved,
      confirmLeave: async () =>
        owners.size === 0 ||
        dialog.confirmLoss('Discard', [...owners.values()][0], 'It has not been saved.', 'Keep editing'),
    }),
    [mark, hasUnsaved, owners, dialog],
  );
  return <Unsaved value={value}>{children}</Unsaved>;
}

/** Returns a function that withdraws the claim at once, for a form that saves and leaves in one step. */
export function useUnsaved(isUnsaved, question = 'Discard what you typed?') {
  const { mark } = useContext(Unsaved);
  const owner = useId();
  useEffect(() => {
    if (!isUnsaved) return undefined;
    mark(owner, question);
    return () => mark(owner, null);
  }, [mark, owner, isUnsaved, question]);
  return () => mark(owner, null);
}

export const useLeaveGuard = () => useContext(Unsaved);
