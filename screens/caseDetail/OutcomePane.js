import { Banner, Button, Choice, Field, MoneyField, PageBody, Panel } from '../../components/ui';
import { useActions, useSigns } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { RESULTS, ROOT_CAUSES } from '../../locales/en';
import { outcomeFormOf, readOutcomeForm, recoveredPrefill } from '../../services/cases/outcome';
import { NOTE_LIMIT } from '../../records/fields';

function AcceptedCause({ dispute }) {
  const { editCase } = useActions();
  return (
    <PageBody>
      <Banner
        title="You accepted this dispute"
        text="It counts as money lost in Insights, but not in your win rate."
      />
      <Panel>
        <Choice
          label="Root cause"
          hint="Optional. It shows you where losses repeat."
          options={ROOT_CAUSES}
          value={dispute.acceptedCause}
          onChange={(cause) =>
            editCase(dispute.id, { acceptedCause: cause === dispute.acceptedCause ? null : cause })
          }
        />
      </Panel>
    </PageBody>
  );
}

function OutcomeForm({ dispute, outcome }) {
  const { saveOutcome } = useActions();
  const signs = useSigns();
  const [attempt] = useAttempt();
  const { form, field, update, failedSaves, submit } = useForm(
    () => outcomeFormOf(dispute, outcome, signs),
    (typed) => readOutcomeForm(typed, dispute, signs),
  );
  const chooseResult = (result) =>
    result !== form.result && update({ result, recoveredMinor: recoveredPrefill(result, dispute, signs) });
  const save = () => attempt(() => submit((values) => saveOutcome(dispute.id, values)));

  return (
    <PageBody failedSaves={failedSaves} footer={<Button look="main" label="Save outcome" onPress={save} />}>
      {dispute.status === 'closed' && outcome && (
        <Banner
          alert
          tone="good"
          title={`Closed: ${RESULTS[outcome.result]}`}
          text="You can correct it here without reopening the case."
        />
      )}
      <Panel>
        <Choice
          label="Result"
          hint="Withdrawn means that the customer withdrew the dispute."
          options={RESULTS}
          {...field('result')}
          onChange={chooseResult}
        />
        <MoneyField
          label="Amount recovered"
          currency={dispute.currency}
          signs={signs}
          {...field('recoveredMinor')}
        />
        <Field
          label="Actual hours"
          suffix="hours"
          inputMode="decimal"
          selectTextOnFocus
          {...field('actualHours')}
        />
        <Choice
          label="Root cause"
          hint="Friendly fraud is a real customer disputing a real purchase."
          options={ROOT_CAUSES}
          {...field('rootCause')}
        />
        <Field multiline label="Notes" limit={NOTE_LIMIT} {...field('notes')} />
      </Panel>
    </PageBody>
  );
}

export default function OutcomePane({ dossier: { dispute, outcome } }) {
  if (dispute.status === 'accepted') return <AcceptedCause dispute={dispute} />;
  // A new key starts the form again from what was saved, here or in the case editor.
  return (
    <OutcomeForm key={JSON.stringify([outcome, dispute.currency])} dispute={dispute} outcome={outcome} />
  );
}
