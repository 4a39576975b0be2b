import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useRef } from 'react';

import TabBar from '../components/app/TabBar';
import { useActions, useRead } from '../context/WorkbenchContext';
import CasesScreen from '../screens/CasesScreen';
import InsightsScreen from '../screens/InsightsScreen';
import SettingsScreen from '../screens/SettingsScreen';
import { ROUTES } from '../constants/routes';
import ScreenBoundary from './ScreenBoundary';

const Tabs = createBottomTabNavigator();
const AFTER_FIRST_LIST_MS = 200;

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

/** Reads the outcomes once the list has been drawn, so that Insights opens at once. */
function useOutcomesAhead() {
  const { loadOutcomes } = useActions();
  useEffect(() => {
    const timer = setTimeout(loadOutcomes, AFTER_FIRST_LIST_MS);
    return () => clearTimeout(timer);
  }, [loadOutcomes]);
}

export default function HomeTabs({ navigation }) {
  useOutcomesAhead();
  useInboxPrompt(navigation);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ route, children }) => <ScreenBoundary name={route.name}>{children}</ScreenBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name={ROUTES.cases} component={CasesScreen} options={{ icon: 'folder' }} />
      <Tabs.Screen name={ROUTES.insights} component={InsightsScreen} options={{ icon: 'insights' }} />
      <Tabs.Screen name={ROUTES.settings} component={SettingsScreen} options={{ icon: 'settings' }} />
    </Tabs.Navigator>
  );
}
