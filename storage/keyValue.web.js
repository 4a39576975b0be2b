import { createStore, delMany, keys, promisifyRequest, set } from 'idb-keyval';
import { groupBy } from '../utils/lists';
import { partsOf } from './keys';
import { claimStorage } from './oneTab.web';

// In a browser AsyncStorage is localStorage, which fills at about 5 MB: several hundred cases.
const store = createStore('dispute-records', 'records');

async function entriesSpanning(table, wanted) {
  const sorted = [...wanted].sort();
  const span = IDBKeyRange.bound(sorted[0], sorted.at(-1));
  const [names, texts] = await Promise.all(
    [table.getAllKeys(span), table.getAll(span)].map(promisifyRequest),
  );
  return names.map((name, index) => [name, texts[index]]);
}

/** One request for each type of record, since a request for each key is several times slower. */
async function textsOf(table, wanted) {
  const groups = [...groupBy(wanted, (key) => partsOf(key).type).values()];
  const found = new Map((await Promise.all(groups.map((group) => entriesSpanning(table, group)))).flat());
  return wanted.map((key) => found.get(key) ?? null);
}

export const keyValue = {
  keys: () => keys(store),
  /** Opening the records starts here, so a tab that is refused reads and writes nothing. */
  getMany: (wanted) => claimStorage().then(() => store('readonly', (table) => textsOf(table, wanted))),
  set: (key, value) => set(key, value, store),
  removeMany: (unwanted) => delMany(unwanted, store),
};
