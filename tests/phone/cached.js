import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

/** Leaves bytes in the cache folder, as a native module does with its result. */
export function cached(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  return { uri: file.uri };
}
