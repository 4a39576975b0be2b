import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/app/ErrorBoundary';
import { DialogProvider, iconFont } from './components/ui';
import { WorkbenchProvider } from './context/WorkbenchContext';
import { device } from './device';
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

export default function App({ createBilling = createBillingService, clock = () => new Date() }) {
  const [store] = useState(() =>
    createStore({ records: createRecords(keyValue), device, clock, createBilling }),
  );
  const hasFonts = useFontsSettled({ ...fontFiles, ...iconFont });
  return (
    <SafeAreaProvider style={styles.window}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <WorkbenchProvider store={store}>
          <DialogProvider>
            <ErrorBoundary>{hasFonts && <RootNavigator onShown={releaseSplash} />}</ErrorBoundary>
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
