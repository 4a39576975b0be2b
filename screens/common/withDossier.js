import { Page } from '../../components/ui';
import { useDossier } from '../../hooks/useDossier';

/** Gives a screen the case that its route names, and shows a bare frame while that loads. */
export default function withDossier(Screen) {
  return function DossierScreen({ navigation, route: { params = {} } }) {
    const dossier = useDossier(params.caseId);
    if (params.caseId && !dossier) return <Page title=" " onBack={navigation.goBack} />;
    return <Screen navigation={navigation} params={params} dossier={dossier} />;
  };
}
