import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { isOutOfSpace, Problem } from '../utils/problem';
import { afterRunningFor } from '../utils/waiting';
import { removeIfThere, withParent } from './fileEntries';

const TRIES = 3;
const PATIENCE_MS = 30_000;

/** Android takes margins only from CSS, and iOS only from the option. */
function optionsFor(html, { width, height, margins }) {
  const { top, right, bottom, left } = margins;
  const pageRule = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style></head>`;
  return Platform.select({
    ios: { html, width, height, margins },
    // Without a zoom, the WebView would follow the phone's font size and overflow the sheets.
    // In Expo Go the file lands in a cache that the app may not read, so its content is asked for too.
    android: { html: html.replace('</head>', pageRule), width, height, textZoom: 100, base64: true },
  });
}

/** The file system decodes base64 natively, which JavaScript would take too long over. */
function ownCopyOf(base64) {
  const file = withParent(new File(Paths.cache, 'Print', `${randomUUID()}.pdf`));
  file.write(base64, { encoding: 'base64' });
  return file;
}

async function printOnce(options) {
  const { uri, base64 } = await printToFileAsync(options);
  const printed = new File(uri);
  const file = printed.exists ? printed : ownCopyOf(base64);
  try {
    return await file.bytes();
  } finally {
    removeIfThere(file);
  }
}

function inTime(promise) {
  let cancel;
  const late = new Promise((_, reject) => {
    cancel = afterRunningFor(PATIENCE_MS, () => reject(new Error('the printer did not answer')));
  });
  return Promise.race([promise, late]).finally(cancel);
}

/** Prints HTML to PDF bytes. The system can drop its WebView mid-print, and then fails or never answers. */
export async function print(html, paper) {
  for (let tried = 0; tried < TRIES; tried += 1) {
    try {
      return await inTime(printOnce(optionsFor(html, paper)));
    } catch (error) {
      if (isOutOfSpace(error)) throw error;
    }
  }
  throw new Problem('This phone could not print the pages. Close other apps to free memory, then try again.');
}
