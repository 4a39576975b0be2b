import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export const holdSplash = preventAutoHideAsync;
export const releaseSplash = hide;

/** A font that fails to load must not keep the merchant from their cases; the system font stands in. */
export function useFontsSettled(fontFiles) {
  const [isLoaded, error] = useFonts(fontFiles);
  return isLoaded || Boolean(error);
}
