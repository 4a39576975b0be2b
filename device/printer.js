import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { takeBytes } from './files';

/** Prints HTML to PDF bytes. Android takes margins only from CSS, and iOS only from the option. */
export async function print(html, { width, height, margins }) {
  const { top, right, bottom, left } = margins;
  const pageRule = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style></head>`;
  const options = Platform.select({
    ios: { html, margins },
    // Without a zoom, the WebView would follow the phone's font size and overflow the sheets.
    android: { html: html.replace('</head>', pageRule), textZoom: 100 },
  });
  const { uri } = await printToFileAsync({ ...options, width, height });
  return takeBytes(uri);
}
