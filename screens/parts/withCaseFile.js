import { Page } from '../../components/ui';
import { useCaseFile } from '../../hooks/useCaseFile';

/** Gives a screen the case that its route names, and shows a bare frame while that loads. */
export default function withCaseFile(Screen) {
  return function CaseFileScreen({ navigation, route: { params = {} } }) {
    const file = useCaseFile(params.caseId);
    if (params.caseId && !file) return <Page title=" " onBack={navigation.goBack} />;
    return <Screen navigation={navigation} params={params} file={file} />;
  };
}
