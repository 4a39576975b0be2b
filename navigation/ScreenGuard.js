import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { UnsavedProvider, useLeaveGuard } from '../components/ui';
import ScreenBoundary from './ScreenBoundary';

/** Covers the header's arrow, Android's back button and the swipe on iOS alike. */
function AskBeforeLeaving() {
  const navigation = useNavigation();
  const { hasUnsaved, confirmLeave } = useLeaveGuard();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await confirmLeave()) navigation.dispatch(data.action);
  });
  return null;
}

/** Wraps every screen: unsaved text is asked about, and a rendering error leaves a way back. */
export default function ScreenGuard({ navigation, route, children }) {
  return (
    <ScreenBoundary name={route.name} onLeave={navigation.canGoBack() ? navigation.goBack : undefined}>
      <UnsavedProvider>
        <AskBeforeLeaving />
        {children}
      </UnsavedProvider>
    </ScreenBoundary>
  );
}
