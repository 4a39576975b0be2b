const waiting = new Map();

/** Asks the page for one of the libraries that it carries. */
export function loadPayload(name) {
  self.postMessage({ needs: name });
  return new Promise((resolve) => waiting.set(name, resolve)).then((blob) => blob.arrayBuffer());
}

export const receivePayload = (name, blob) => waiting.get(name)(blob);
