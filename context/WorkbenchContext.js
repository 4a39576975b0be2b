import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';

const WorkbenchContext = createContext(null);

export function WorkbenchProvider({ store, children }) {
  useEffect(() => store.start(), [store]);
  return <WorkbenchContext value={store}>{children}</WorkbenchContext>;
}

export function useStore() {
  const store = useContext(WorkbenchContext);
  if (!store) throw new Error('useStore needs a WorkbenchProvider above it.');
  return store;
}

/** Re-renders only when the selected value changes. The selector must not build a new object. */
export function useRead(select) {
  const { subscribe, read } = useStore();
  return useSyncExternalStore(subscribe, () => select(read));
}

export const useActions = () => useStore().actions;
export const useSigns = () => useStore().read.locale.signs;
export const useSettings = () => useRead((read) => read.settings());
export const useIsPro = () => useRead((read) => read.isPro());
export const useToday = () => useRead((read) => read.session().today);
