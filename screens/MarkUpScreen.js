import { Page } from '../components/ui';
import withDossier from './common/withDossier';
import Editor from './markUp/Editor';

function MarkUpScreen({ navigation, params, dossier }) {
  const stored = dossier.evidence.find(({ id }) => id === params.evidenceId);
  if (!stored) return <Page title="Mark up" onBack={navigation.goBack} />;
  return <Editor key={stored.relativePath} {...{ dossier, stored, params }} onLeave={navigation.goBack} />;
}

export default withDossier(MarkUpScreen);
