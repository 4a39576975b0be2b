import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';

import ErrorBoundary from '../components/app/ErrorBoundary';
import TabBar from '../components/app/TabBar';
import { useRead } from '../context/WorkbenchContext';
import CasesScreen from '../screens/CasesScreen';
import InsightsScreen from '../screens/InsightsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

/** Asks for a case as soon as files are shared in, whichever screen is showing. */
function useInboxPrompt(navigation) {
  const heldCount = useRead((read) => read.inbox().length);
  const wasRefused = useRead((read) => read.hasRefusedShare());
  const seenCount = useRef(0);
  useEffect(() => {
    if (heldCount > seenCount.current || wasRefused) navigation.navigate(ROUTES.inbox);
    seenCount.current = heldCount;
  }, [heldCount, wasRefused, navigation]);
}

export default function HomeTabs({ navigation }) {
  useInboxPrompt(navigation);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name={ROUTES.cases} component={CasesScreen} options={{ icon: 'folder' }} />
      <Tabs.Screen name={ROUTES.insights} component={InsightsScreen} options={{ icon: 'insights' }} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} options={{ icon: 'settings' }} />
    </Tabs.Navigator>
  );
}
