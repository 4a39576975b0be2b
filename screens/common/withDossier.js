import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Page } from '../../components/ui';
import { useActions } from '../../context/WorkbenchContext';
import { useDossier } from '../../hooks/useDossier';

/**
 * Gives a screen the case that its route names, and shows a bare frame while that loads.
 * The case on screen is the one whose files are read.
 */
export default function withDossier(Screen) {
  return function DossierScreen({ navigation, route: { params = {} } }) {
    const { caseId } = params;
    const { readAlong } = useActions();
    const dossier = useDossier(caseId);
    useFocusEffect(
      useCallback(() => {
        if (caseId) readAlong(caseId);
      }, [caseId, readAlong]),
    );
    if (caseId && !dossier) return <Page title=" " onBack={navigation.goBack} />;
    return <Screen navigation={navigation} params={params} dossier={dossier} />;
  };
}
