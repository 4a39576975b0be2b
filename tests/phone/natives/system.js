// expo-linking, expo-intent-launcher, expo-network and expo-localization.
import { phone } from '../phone';

export const getLinkingURL = () => phone.launchUrl;
export const clearInitialURL = () => void (phone.launchUrl = null);
export const openSettings = async () => void (phone.settingsOpened += 1);

export function addEventListener(_, listener) {
  phone.urlListeners.add(listener);
  return { remove: () => phone.urlListeners.delete(listener) };
}

export async function startActivityAsync(action, { type, flags }) {
  if (!phone.hasPdfViewer) throw new Error('No Activity found to handle Intent');
  phone.handedOut.push({ how: 'viewer', action, type, flags });
}

export const getNetworkStateAsync = async () => ({ isConnected: phone.isOnline });

export const getLocales = () => [
  { currencyCode: 'USD', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
];
