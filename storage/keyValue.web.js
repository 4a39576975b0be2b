import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

// In a browser AsyncStorage is localStorage, which fills at about 5 MB: several hundred cases.
const store = createStore('dispute-records', 'records');

export const keyValue = {
  keys: () => keys(store),
  getMany: (wanted) => getMany(wanted, store),
  set: (key, value) => set(key, value, store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
