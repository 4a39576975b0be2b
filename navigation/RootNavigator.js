import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { PageNotices } from '../components/ui';
import { useRead } from '../context/WorkbenchContext';
import CaseDetailScreen from '../screens/CaseDetailScreen';
import CaseEditorScreen from '../screens/CaseEditorScreen';
import DeleteAllScreen from '../screens/DeleteAllScreen';
import EventEditorScreen from '../screens/EventEditorScreen';
import EvidenceFileScreen from '../screens/EvidenceFileScreen';
import ImageViewerScreen from '../screens/ImageViewerScreen';
import InboxScreen from '../screens/InboxScreen';
import NoticeScreen from '../screens/NoticeScreen';
import OpeningScreen from '../screens/OpeningScreen';
import PacketScreen from '../screens/PacketScreen';
import SaveNotice from '../screens/common/SaveNotice';
import PaywallScreen from '../screens/PaywallScreen';
import StatementScreen from '../screens/StatementScreen';
import { colors } from '../theme/colors';
import HomeTabs from './HomeTabs';
import { ROUTES } from '../constants/routes';
import MarkUpScreen from '../screens/MarkUpScreen';
import PacketPagesScreen from '../screens/PacketPagesScreen';
import PasteTextScreen from '../screens/PasteTextScreen';
import ReuseFileScreen from '../screens/ReuseFileScreen';
import UploadStepsScreen from '../screens/UploadStepsScreen';
import ScreenGuard from './ScreenGuard';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.selected, background: colors.page, text: colors.ink },
};

const APP_SCREENS = {
  [ROUTES.home]: HomeTabs,
  [ROUTES.editor]: CaseEditorScreen,
  [ROUTES.case]: CaseDetailScreen,
  [ROUTES.event]: EventEditorScreen,
  [ROUTES.evidenceFile]: EvidenceFileScreen,
  [ROUTES.viewer]: ImageViewerScreen,
  [ROUTES.packet]: PacketScreen,
  [ROUTES.statement]: StatementScreen,
  [ROUTES.pasteText]: PasteTextScreen,
  [ROUTES.markUp]: MarkUpScreen,
  [ROUTES.pages]: PacketPagesScreen,
  [ROUTES.uploadSteps]: UploadStepsScreen,
  [ROUTES.reuseFile]: ReuseFileScreen,
  [ROUTES.inbox]: InboxScreen,
  [ROUTES.deleteAll]: DeleteAllScreen,
  [ROUTES.paywall]: PaywallScreen,
};

/** A second tap, on a screen that is already leaving, must not go back once more. */
const goingBackOnce = (router) => ({
  getStateForAction(state, action, options) {
    const hasLeft = action.source && !state.routes.some(({ key }) => key === action.source);
    return action.type === 'GO_BACK' && hasLeft ? state : router.getStateForAction(state, action, options);
  },
});

// On iOS 26 a drag anywhere would go back, one on a slider or a picture too.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const SAVE_NOTICE = <SaveNotice />;

export default function RootNavigator({ onShown }) {
  const phase = useRead((read) => read.session().phase);
  const hasAccepted = useRead((read) => read.settings().disclaimerAccepted);
  useEffect(() => {
    if (phase !== 'opening') onShown();
  }, [phase, onShown]);

  if (phase !== 'ready') return <OpeningScreen />;
  const screens = hasAccepted ? APP_SCREENS : { [ROUTES.notice]: NoticeScreen };
  return (
    <PageNotices value={SAVE_NOTICE}>
      <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          UNSTABLE_router={goingBackOnce}
          screenOptions={SCREEN_OPTIONS}
          screenLayout={(props) => <ScreenGuard {...props} />}
        >
          {Object.entries(screens).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} component={screen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </PageNotices>
  );
}
