import { useEffect, useState } from 'react';

import { Banner, Page, PageBody } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { explain } from '../utils/problem';
import withDossier from './common/withDossier';
import TextForm from './pasteText/TextForm';

function StoredText({ file, ...form }) {
  const { pastedTextOf } = useActions();
  // The text as it was on opening: a save must not start the form again.
  const [opened] = useState(file);
  const [{ text, error }, setRead] = useState({});
  useEffect(() => {
    pastedTextOf(opened).then(
      (stored) => setRead({ text: stored }),
      (failure) => setRead({ error: failure }),
    );
  }, [pastedTextOf, opened]);

  if (text !== undefined) return <TextForm {...form} file={file} saved={text} />;
  return (
    <PageBody>
      {error && <Banner alert tone="bad" title="The text could not be opened" text={explain(error)} />}
    </PageBody>
  );
}

function PasteTextScreen({ navigation, params, dossier }) {
  const file = dossier.evidence.find(({ id }) => id === params.evidenceId);
  const form = { params, onSaved: navigation.goBack };
  return (
    <Page title={file ? 'Edit text' : 'Paste text'} subtitle={params.name} onBack={navigation.goBack}>
      {file ? <StoredText {...form} file={file} /> : <TextForm {...form} saved="" />}
    </Page>
  );
}

export default withDossier(PasteTextScreen);
