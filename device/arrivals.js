import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';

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
    // Resolving a shared link would fetch it, so anything but files is dropped unread.
    const areFiles =
      payloads.length > 0 && payloads.every(({ shareType }) => shareType !== 'url' && shareType !== 'text');
    const shared = areFiles ? await getResolvedSharedPayloadsAsync() : [];
    const opened = [...openedUrls];
    const sources = [
      ...shared.map(({ contentUri, originalName }) => ({
        uri: contentUri,
        name: originalName ?? 'Shared file',
      })),
      ...opened.map((uri) => ({ uri, name: decodeURIComponent(uri.split('/').at(-1)) })),
    ];
    if (sources.length) await keep(sources);
    opened.forEach((uri) => openedUrls.delete(uri));
    if (payloads.length) clearSharedPayloads();
  },
};
