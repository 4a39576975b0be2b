import { Platform } from 'react-native';
import { cached, cachedByHost, phone, provided, SYSTEM, writeFile } from '../phone';

function resultOf(files, assetOf) {
  phone.picked = null;
  return files ? { canceled: false, assets: files.map(assetOf) } : { canceled: true, assets: null };
}

const imageAsset = ({ name, buffer }) => ({ uri: cached('ImagePicker', buffer), fileName: name ?? null });

export const requestCameraPermissionsAsync = async () => ({ granted: phone.allowsCamera });

export async function launchCameraAsync() {
  if (!phone.allowsCamera) throw new Error('Missing camera or camera roll permission');
  return resultOf(phone.picked?.slice(0, 1), imageAsset);
}

export const launchImageLibraryAsync = async ({ allowsMultipleSelection }) =>
  resultOf(phone.picked?.slice(0, allowsMultipleSelection ? Infinity : 1), imageAsset);

/** Android only, and only once. */
export async function getPendingResultAsync() {
  const files = Platform.OS === 'android' && phone.pendingPick;
  phone.pendingPick = null;
  return files ? resultOf(files, imageAsset) : null;
}

/** iOS always makes a copy of its own first. Without a copy, Android gives the provider's address. */
export const getDocumentAsync = async ({ copyToCacheDirectory = true }) =>
  resultOf(phone.picked, (file) => {
    const { name, buffer } = file;
    const original = Platform.OS === 'ios' ? writeFile(buffer, SYSTEM, 'Inbox', name) : provided(file);
    return { name, uri: copyToCacheDirectory ? cachedByHost('DocumentPicker', buffer) : original };
  });
