import { bytesOfBase64 } from '../../utils/base64';

const ARGUMENTS_AT_ONCE = 8192;

export const fromBase64 = (text) => Uint8Array.fromBase64?.(text) ?? bytesOfBase64(text);

export function toBase64(bytes) {
  if (bytes.toBase64) return bytes.toBase64();
  let binary = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_AT_ONCE)
    binary += String.fromCharCode.apply(null, bytes.subarray(at, at + ARGUMENTS_AT_ONCE));
  return btoa(binary);
}
