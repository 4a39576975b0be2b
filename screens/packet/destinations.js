import { ROUTES } from '../../constants/routes';

/** Goes to where a warning is mended: Settings, a screen above the case, or one of the case's panes. */
export function goToFix(navigation, caseId, { to, ...target }) {
  if (to === 'settings') navigation.popTo(ROUTES.home, { screen: ROUTES.settings });
  else if (ROUTES[to]) navigation.navigate(ROUTES[to], { caseId, showsDetails: true, ...target });
  else navigation.popTo(ROUTES.case, { caseId, pane: to, ...target });
}
