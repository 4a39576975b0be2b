import { Button, Field, Page, PageBody, Panel, useDialog } from '../components/ui';
import { useActions, useToday } from '../context/WorkbenchContext';
import { useForm } from '../hooks/useForm';
import { lettersOf } from '../services/evidence/ordering';
import { draftStatement } from '../services/packet/statement';
import { NOTE_LIMIT } from '../records/fields';
import { readForm, readText } from '../utils/forms';
import withDossier from './common/withDossier';

const readStatementForm = ({ text }) =>
  readForm({ text: readText(text, NOTE_LIMIT, 'Write a statement, or untick it in the preview.') });

function StatementScreen({ navigation, params: { caseId }, dossier }) {
  const { editCase } = useActions();
  const dialog = useDialog();
  const draft = draftStatement(dossier, useToday());
  const edited = dossier.dispute.statement;
  const { field, submit, release } = useForm(() => ({ text: edited?.text ?? draft }), readStatementForm);

  function save({ text }) {
    editCase(caseId, {
      statement: text === draft ? null : { text, exhibitIds: [...lettersOf(dossier.evidence).keys()] },
    });
  }

  async function returnToDraft() {
    if (!(await dialog.confirmLoss('Replace', 'Replace your statement with the draft?'))) return;
    save({ text: draft });
    release();
    navigation.goBack();
  }

  return (
    <Page title="Statement" onBack={navigation.goBack}>
      <PageBody
        footer={<Button look="main" label="Save" onPress={() => submit(save) && navigation.goBack()} />}
      >
        <Panel>
          <Field
            multiline
            tall
            label="Statement"
            hint="Keep it short, factual and in English, with no links. Once you edit it, it stops updating with the case."
            limit={NOTE_LIMIT}
            {...field('text')}
          />
        </Panel>
        {edited && (
          <Button look="link" icon="undo" label="Go back to the drafted statement" onPress={returnToDraft} />
        )}
      </PageBody>
    </Page>
  );
}

export default withDossier(StatementScreen);
