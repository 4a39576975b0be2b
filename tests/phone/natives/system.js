// expo-linking, expo-network and expo-localization.
import { phone } from '../phone';

export const getLinkingURL = () => phone.launchUrl;
export const clearInitialURL = () => void (phone.launchUrl = null);
export const openSettings = async () => void (phone.settingsOpened += 1);

export function addEventListener(_, listener) {
  phone.urlListeners.add(listener);
  return { remove: () => phone.urlListeners.delete(listener) };
}

export const getNetworkStateAsync = async () => ({ isConnected: phone.isOnline });

export const getLocales = () => [
  { currencyCode: 'USD', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
];
