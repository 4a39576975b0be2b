import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { phone, SYSTEM, writeFile } from '../phone';

const copies = () =>
  Platform.OS === 'ios' ? new Directory(SYSTEM, 'group') : new Directory(Paths.cache, 'expo-sharing');
const copyOf = ({ name, buffer }) =>
  buffer ? writeFile(buffer, copies(), name) : new File(copies(), name).uri;

export function handOut(how, uri) {
  const file = new File(uri);
  phone.handedOut.push({ how, name: file.name, bytes: Buffer.from(file.bytesSync()) });
}

export async function shareAsync(uri) {
  if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
  handOut('share', uri);
}

/** The iOS extension has copied the files by now; Android gives the other app's addresses. */
export const getSharedPayloads = () =>
  phone.sharedIn.map((item) => {
    if (item.link) return { shareType: 'url', value: item.link };
    item.value ??= Platform.OS === 'ios' ? copyOf(item) : `content://files/${item.name}`;
    return { shareType: 'file', value: item.value };
  });

/** Fetches links, and gives an address even for a file that it failed to copy. */
export async function getResolvedSharedPayloadsAsync() {
  if (phone.hasShareExpired)
    throw new Error('java.lang.SecurityException: Permission Denial: opening provider');
  return phone.sharedIn.map((item) => {
    if (item.link) phone.fetchedLinks.push(item.link);
    return { contentUri: item.link ?? copyOf(item), originalName: item.name };
  });
}

export function clearSharedPayloads() {
  phone.sharedIn = [];
  if (copies().exists) copies().delete();
}
