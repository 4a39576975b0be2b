// The store on the phone's adapters and fake native modules, without any screens.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { device } from '../../device';
import { createBillingService } from '../../services/billing/BillingService';
import { archiveNames } from '../../services/export/manifest';
import { keyValue } from '../../storage/keyValue';
import { createRecords } from '../../storage/records';
import { createStore } from '../../store/createStore';
import { toDate } from '../../utils/dates';
import { allFiles, phone, resetPhone, writeFile } from '../phone/phone';
import { DETAILS, TODAY } from '../support/cases';

export const newStore = (parts = {}) =>
  createStore({
    clock: () => toDate(`${TODAY}T12:00`),
    createBilling: createBillingService,
    ...parts,
    device: { ...device, ...parts.device },
    records: createRecords(parts.keyValue ?? keyValue),
  });

export async function openStore(parts) {
  const store = newStore(parts);
  await store.actions.open();
  await Promise.all(store.read.cases().map(({ id }) => store.actions.loadCase(id)));
  return store;
}

/** A fresh phone whose store holds one case, with the id "a". */
export async function storeWithCase(details, parts) {
  await resetPhone();
  const store = await openStore(parts);
  store.actions.updateSettings({ disclaimerAccepted: true });
  store.actions.createCase('a', { ...DETAILS, ...details });
  await store.actions.retrySave();
  return store;
}

export function addFiles({ actions }, files, caseId = 'a', itemId) {
  phone.picked = files;
  return actions.pickEvidence(caseId, 'document', itemId);
}

export const privateFile = (path) => new File(Paths.document, 'private', path);

/** All that the phone holds: each record's text, and each file's bytes in base64. */
export async function snapshot() {
  const pairs = await keyValue
    .keys()
    .then((keys) => Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key)])));
  return {
    records: Object.fromEntries(pairs),
    files: Object.fromEntries(allFiles().map((file) => [file.uri, file.base64Sync()])),
  };
}

export async function restore({ records, files }) {
  await resetPhone();
  await AsyncStorage.multiSet(Object.entries(records));
  Object.entries(files).forEach(([uri, base64]) => writeFile(Buffer.from(base64, 'base64'), uri));
}

/** A phone that holds a fixture's records, and its files in the private folder. */
export const installFixture = ({ records, files }) =>
  restore({
    records,
    files: Object.fromEntries(Object.entries(files).map(([path, bytes]) => [privateFile(path).uri, bytes])),
  });

/** A case's originals and PDFs in base64, by path. */
export const keptFiles = (dossier) =>
  Object.fromEntries(archiveNames([dossier]).map(([path]) => [path, privateFile(path).base64Sync()]));

export async function exportOf({ actions }) {
  await actions.exportAll();
  return Buffer.from(phone.handedOut.at(-1).bytes);
}

export function restoreFrom({ actions }, archives, confirm = () => true) {
  phone.picked = archives.map((buffer, index) => ({ name: `export-${index}.zip`, buffer }));
  return actions.restoreExport(confirm);
}
