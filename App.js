import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/app/ErrorBoundary';
import { DialogProvider, iconFont } from './components/ui';
import { WorkbenchProvider } from './context/WorkbenchContext';
import { device } from './device';
import { EngineHost } from './device/engine/view';
import { holdSplash, releaseSplash, useFontsSettled } from './device/launch';
import RootNavigator from './navigation/RootNavigator';
import { createBillingService } from './services/billing/BillingService';
import { keyValue } from './storage/keyValue';
import { createRecords } from './storage/records';
import { createStore } from './store/createStore';
import { colors } from './theme/colors';
import { COLUMN_WIDTH } from './theme/spacing';
import { fontFiles } from './theme/typography';

holdSplash();

export const createAppStore = ({ createBilling = createBillingService, clock = () => new Date() } = {}) =>
  createStore({ records: createRecords(keyValue), device, clock, createBilling });

// One store for the life of the process. Android may rebuild the screens while an import is still running,
// and a second store would write over the first one's records.
const processStore = createAppStore();

export default function App({ store = processStore }) {
  const hasFonts = useFontsSettled({ ...fontFiles, ...iconFont });
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="light" />
      <EngineHost />
      <View style={styles.column}>
        <WorkbenchProvider store={store}>
          <DialogProvider>
            <ErrorBoundary onError={(error) => store.actions.logError(error, 'App')}>
              {hasFonts && <RootNavigator onShown={releaseSplash} />}
            </ErrorBoundary>
          </DialogProvider>
        </WorkbenchProvider>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { alignItems: 'center', backgroundColor: colors.rule },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, backgroundColor: colors.page },
});
