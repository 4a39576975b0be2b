import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { arrivals } from './arrivals';
import { engine } from './engine';
import { files } from './files';
import { pickers } from './pickers';
import { print } from './printer';
import { sharing } from './sharing';

function readLocale() {
  const [{ currencyCode, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
  const decimal = decimalSeparator === ',' ? ',' : '.';
  // The app's font lacks the narrow space that some locales group with.
  const grouping = (digitGroupingSeparator ?? '').replace(/\s/, '\u00A0');
  return {
    currency: currencyCode,
    region: regionCode,
    signs: { decimal, grouping: grouping === decimal ? '' : grouping },
  };
}

function onForeground(listener) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** The engine starts while the merchant is choosing. */
const warming = (pick) => () => {
  engine.warmUp();
  return pick();
};

export const device = {
  arrivals,
  engine,
  files,
  // Not for the camera, which needs the memory: Android may close the app to find it.
  pickers: { ...pickers, library: warming(pickers.library), document: warming(pickers.document) },
  print,
  sharing,
  readLocale,
  onForeground,
  newId: randomUUID,
  copyText: setStringAsync,
  openSettings,
  isOnline: async () => Boolean((await getNetworkStateAsync()).isConnected),
};
