import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import { Problem } from '../utils/problem';

const openedUrls = new Set();

// iOS copies an opened file into an Inbox folder. Any other address is not this app's to read or remove.
function noteOpened(url) {
  if (/^file:.*Inbox\/[^/]+$/.test(url)) openedUrls.add(url);
}

function sharedPayloads() {
  try {
    return getSharedPayloads();
  } catch {
    // iOS throws when the build has no App Group, as in Expo Go. Nothing can have been shared then.
    return [];
  }
}

const sourceAt = (uri) => ({ uri, name: decodeURIComponent(uri.split('/').at(-1)) });

/** A share that came in meanwhile has replaced these, and is left for the next collection. */
function clear(payloads) {
  if (payloads.length && sharedPayloads()[0]?.value === payloads[0].value) clearSharedPayloads();
}

/** Permission to read a share does not come back, so keeping it would repeat the failure at every return. */
function letGo(payloads) {
  clear(payloads);
  throw new Problem('They did not reach the app. Share them again.');
}

/**
 * Resolving a shared link would fetch it. iOS has already copied its files and may send a link beside them,
 * so it is never asked to resolve. Android copies on resolving, and sends a link only by itself.
 */
async function sharedFiles(payloads) {
  const files = payloads.filter(({ shareType }) => shareType !== 'url' && shareType !== 'text');
  if (Platform.OS === 'ios') return files.map(({ value }) => sourceAt(value));
  const copies = files.length ? await getResolvedSharedPayloadsAsync().catch(() => letGo(payloads)) : [];
  return copies.map(({ contentUri, originalName }) => ({ uri: contentUri, name: originalName }));
}

/** Files that come from the share sheet or, on iOS, from "Open in". */
export const arrivals = {
  /** Calls back when the app is opened with a link, which both routes do. */
  watch(onArrival) {
    noteOpened(getLinkingURL());
    clearInitialURL();
    const subscription = addEventListener('url', ({ url }) => {
      noteOpened(url);
      onArrival();
    });
    return () => subscription.remove();
  },

  /** Hands the waiting files to `keep`, and forgets them only once it has succeeded. */
  async collect(keep) {
    const payloads = sharedPayloads();
    const opened = [...openedUrls];
    const sources = [...(await sharedFiles(payloads)), ...opened.map(sourceAt)];
    if (sources.length) await keep(sources);
    opened.forEach((uri) => openedUrls.delete(uri));
    clear(payloads);
  },
};
