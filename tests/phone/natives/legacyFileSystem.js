import { File } from 'expo-file-system';

export async function readAsStringAsync(uri, { encoding, position, length }) {
  const bytes = await new File(uri).bytes();
  return Buffer.from(bytes.subarray(position, position + length)).toString(encoding);
}
