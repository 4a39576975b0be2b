import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { Problem } from '../utils/problem';

// Quality 1 hands over the file as it is, without encoding it again.
const UNTOUCHED = { mediaTypes: ['images'], quality: 1, exif: false };

// Android knows a file by the type that its provider gives, which for a CSV or a ZIP has several spellings.
const TEXT_TYPES = ['text/*', 'application/csv', 'message/rfc822'];
const ARCHIVE_TYPES = ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

const sourcesOf = (result, fallbackName) =>
  (result?.assets ?? []).map(({ uri, name, fileName }) => ({ uri, name: name ?? fileName ?? fallbackName }));

// iOS hands over a copy of its own. Android would copy on its main thread, and in Expo Go to an unreadable folder.
const choose = async (type) =>
  sourcesOf(await getDocumentAsync({ type, multiple: true, copyToCacheDirectory: false }), 'File');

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
  document: () => choose(['application/pdf', 'image/*', ...TEXT_TYPES]),
  archives: () => choose(ARCHIVE_TYPES),
  /** What was picked while Android had closed the app to save memory. */
  interrupted: async () => sourcesOf(await getPendingResultAsync(), 'Image'),
};
