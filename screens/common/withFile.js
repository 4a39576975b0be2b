import { Page } from '../../components/ui';
import withDossier from './withDossier';

/** Gives a screen the case and the file that its route names, and a bare frame once the file is deleted. */
export default function withFile(Screen) {
  return withDossier(function FileScreen(props) {
    const file = props.dossier.evidence.find(({ id }) => id === props.params.evidenceId);
    return file ? <Screen {...props} file={file} /> : <Page title=" " onBack={props.navigation.goBack} />;
  });
}
