const ARGUMENTS_AT_ONCE = 8192;

export function fromBase64(text) {
  if (Uint8Array.fromBase64) return Uint8Array.fromBase64(text);
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

export function toBase64(bytes) {
  if (bytes.toBase64) return bytes.toBase64();
  let binary = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_AT_ONCE)
    binary += String.fromCharCode.apply(null, bytes.subarray(at, at + ARGUMENTS_AT_ONCE));
  return btoa(binary);
}
