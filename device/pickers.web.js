import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';

// The image picker's web build drops a whole batch over one file that the browser cannot name, such as a HEIC.
const IMAGES = ['image/*', '.heic', '.heif'];
const TEXTS = ['.txt', '.csv', '.tsv', '.log', '.eml'];

const sourcesOf = ({ assets }) => (assets ?? []).map(({ uri, file }) => ({ uri, file, name: file.name }));
const choose = async (type) => sourcesOf(await getDocumentAsync({ type, multiple: true, base64: false }));

export const pickers = {
  camera: async () => sourcesOf(await launchCameraAsync({ mediaTypes: ['images'] })),
  library: () => choose(IMAGES),
  document: () => choose(['application/pdf', ...IMAGES, ...TEXTS]),
  archives: () => choose(['application/zip', '.zip']),
  interrupted: async () => [],
};
