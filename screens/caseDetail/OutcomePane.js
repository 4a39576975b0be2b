import { useState } from 'react';

import HoursField from '../../components/cases/HoursField';
import {
  Banner,
  Button,
  Choice,
  Field,
  FooterNote,
  MoneyField,
  PageBody,
  Panel,
  useAnnouncement,
} from '../../components/ui';
import { useActions, useSigns } from '../../context/WorkbenchContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useForm } from '../../hooks/useForm';
import { RESULTS, ROOT_CAUSES } from '../../locales/en';
import { outcomeFormOf, readOutcomeForm } from '../../services/cases/outcome';
import { NOTE_LIMIT } from '../../records/fields';

function AcceptedCause({ dispute }) {
  const { editCase } = useActions();
  return (
    <PageBody>
      <Banner
        title="You accepted this dispute"
        text={
          dispute.isRealCase
            ? 'It counts as money lost in Insights, but not in your win rate.'
            : 'The sample is left out of Insights.'
        }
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
  const [wasCorrected, setCorrected] = useState(false);
  // Fields that were not typed in follow the saved outcome, which Edit case may change meanwhile.
  const { form, field, update, isChanged, failedSaves, submit, reset } = useForm(
    () => ({}),
    (whole) => readOutcomeForm(whole, dispute, signs),
    (typed) => outcomeFormOf(typed, dispute, outcome, signs),
  );
  const isClosed = dispute.status === 'closed' && Boolean(outcome);
  const confirmation = wasCorrected && isClosed && !isChanged && 'Correction saved.';
  useAnnouncement(confirmation);
  const chooseResult = (result) => result !== form.result && update({ result, recoveredMinor: undefined });

  function save() {
    if (!submit((values) => saveOutcome(dispute.id, values))) return;
    setCorrected(isClosed);
    reset();
  }

  const footer = (
    <>
      {confirmation && <FooterNote>{confirmation}</FooterNote>}
      <Button look="main" label="Save outcome" onPress={() => attempt(save)} />
    </>
  );

  return (
    // The key returns the page to its top, where the result appears.
    <PageBody key={isClosed} failedSaves={failedSaves} footer={footer}>
      {isClosed && (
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
        <HoursField label="Actual hours" signs={signs} {...field('actualHours')} />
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
  return <OutcomeForm dispute={dispute} outcome={outcome} />;
}
