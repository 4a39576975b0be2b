import { Banner, Button, Field, Page, PageBody, Panel, useDialog } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { useForm } from '../hooks/useForm';
import { useLetter } from '../hooks/useLetter';
import { editedStatement, readStatement, statementLimit } from '../services/letter/editing';
import { textOf } from '../services/letter/letter';
import { editNotes } from '../services/letter/warnings';
import { readForm } from '../utils/forms';
import withDossier from './common/withDossier';
import ExhibitKey from './statement/ExhibitKey';

function StatementScreen({ navigation, params: { caseId }, dossier }) {
  const { editCase } = useActions();
  const dialog = useDialog();
  const letter = useLetter(dossier);
  const { form, field, update, failedSaves, submit, release } = useForm(
    () => ({ text: textOf(letter.paragraphs) }),
    ({ text }) => readForm({ text: readStatement(text, letter, dossier.evidence) }),
  );
  const outdated = letter.paragraphs.filter(({ text, redrafted }) => redrafted && form.text.includes(text));
  const save = () =>
    submit(({ text }) => editCase(caseId, { statement: editedStatement(text, letter, dossier.evidence) })) &&
    navigation.goBack();

  async function returnToDraft() {
    if (!(await dialog.confirmLoss('Replace', 'Replace your statement with the draft?'))) return;
    editCase(caseId, { statement: null });
    release();
    navigation.goBack();
  }

  return (
    <Page title="Statement" onBack={navigation.goBack}>
      <PageBody failedSaves={failedSaves} footer={<Button look="main" label="Save" onPress={save} />}>
        {editNotes(letter)
          .filter(({ key }) => key !== 'redrafted')
          .map(({ key, title, lines }) => (
            <Banner key={key} tone="caution" title={title} text={lines} />
          ))}
        {outdated.map(({ key, text, redrafted }) => (
          <Banner
            key={key}
            tone="caution"
            title="The case changed after you edited this. The draft says:"
            text={redrafted}
          >
            <Button
              look="link"
              icon="sync"
              label="Use this wording"
              onPress={() => update({ text: form.text.replace(text, () => redrafted) })}
            />
          </Banner>
        ))}
        <Panel>
          <Field
            multiline
            tall
            label="Statement"
            hint="Paragraphs that you leave alone keep following the case. Type “Exhibit B” to cite a file; the letter moves with it."
            limit={statementLimit(letter)}
            {...field('text')}
          />
        </Panel>
        <ExhibitKey dossier={dossier} />
        {dossier.dispute.statement && (
          <Button look="link" icon="undo" label="Go back to the drafted statement" onPress={returnToDraft} />
        )}
      </PageBody>
    </Page>
  );
}

export default withDossier(StatementScreen);
