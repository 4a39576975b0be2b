import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const FRESH = () => ({
  isOnline: true,
  allowsCamera: true,
  /** 'outline' makes blank pages at once; 'chromium' really prints. */
  printer: 'outline',
  /** How the next prints go wrong, one entry a print. */
  printFaults: [],
  /** Makes the printed front pages this much heavier. */
  frontBytes: 0,
  /** 'text' takes only a PDF's own text, at once; 'ocr' really reads pictures. */
  reader: 'text',
  /** The next picker's files, as { name, buffer }; null backs out. */
  picked: null,
  /** Expo Go on Android, where some libraries write to the host's cache. */
  isExpoGo: false,
  /** Other apps' documents by their content address, as { buffer, isStreamed }. */
  documents: new Map(),
  /** A pick that Android finished after closing the app. */
  pendingPick: null,
  /** Shared in, as { name, buffer }, { link }, or { name } for a file that cannot be copied. */
  sharedIn: [],
  launchUrl: null,
  urlListeners: new Set(),
  /** Android: the other app's permission to read what it shared has run out. */
  hasShareExpired: false,
  /** Handed to another app, as { how, name, bytes }. */
  handedOut: [],
  settingsOpened: 0,
  fetchedLinks: [],
  liveImages: 0,
});

/** What the fake native modules see and do. A test sets the scene here, and reads the results. */
export const phone = FRESH();

// Where iOS keeps its own copies for the app: outside both the documents and the cache.
export const SYSTEM = new Directory(Paths.bundle, 'system');
const ROOTS = [Paths.document, Paths.cache, SYSTEM];

export function writeFile(bytes, ...path) {
  const file = new File(...path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

/** Leaves bytes in a folder of the cache, as a native module does with its result. */
export const cached = (folder, bytes) => writeFile(bytes, Paths.cache, folder, randomUUID());

/** The same, for the libraries whose folder the app may not read in Expo Go on Android. */
export const cachedByHost = (folder, bytes) =>
  phone.isExpoGo && Platform.OS === 'android'
    ? `file:///host/cache/${folder}/${randomUUID()}`
    : cached(folder, bytes);

/** Offers a file as another Android app's document. */
export function provided(file) {
  const uri = `content://files/document/${randomUUID()}`;
  phone.documents.set(uri, file);
  return uri;
}

const filesUnder = (folder) =>
  folder.exists ? folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry))) : [];

export const allFiles = () => ROOTS.flatMap(filesUnder);

export async function resetPhone() {
  Object.assign(phone, FRESH());
  ROOTS.filter(({ exists }) => exists).forEach((folder) => folder.list().forEach((entry) => entry.delete()));
  await AsyncStorage.clear();
}
