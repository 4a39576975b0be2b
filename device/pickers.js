import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { Platform } from 'react-native';
import { Problem } from '../utils/problem';

// Quality 1 hands over the file as it is, without encoding it again.
const UNTOUCHED = { mediaTypes: ['images'], quality: 1, exif: false };

const sourcesOf = (result, fallbackName) =>
  (result?.assets ?? []).map(({ uri, name, fileName }) => ({ uri, name: name ?? fileName ?? fallbackName }));

/** Each picker resolves to a list of `{ uri, name }`, which is empty when the merchant backs out. */
export const pickers = {
  async camera() {
    // iOS rejects a launch without permission instead of asking for it.
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new Problem('Camera access is off.', 'camera_denied');
    return sourcesOf(await launchCameraAsync(UNTOUCHED)).map(({ uri }) => ({ uri, name: 'Scan.jpg' }));
  },
  library: async () =>
    sourcesOf(
      await launchImageLibraryAsync({ ...UNTOUCHED, allowsMultipleSelection: true, orderedSelection: true }),
      'Image',
    ),
  document: async () =>
    sourcesOf(
      await getDocumentAsync({
        type: ['application/pdf', 'image/*'],
        multiple: true,
        // iOS hands over a copy of its own, which a second copy would leave behind.
        copyToCacheDirectory: Platform.OS !== 'ios',
      }),
      'File',
    ),
  /** What was picked while Android had closed the app to save memory. */
  interrupted: async () => sourcesOf(await getPendingResultAsync(), 'Image'),
};
