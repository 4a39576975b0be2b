import { useState } from 'react';

import FileChecks from '../components/evidence/FileChecks';
import { Button, Choice, DateField, Field, Fold, Page, PageBody, Panel, useDialog } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useForm } from '../hooks/useForm';
import { EVENT_KINDS } from '../locales/en';
import {
  citedEvidence,
  DESCRIPTION_LIMIT,
  eventFormOf,
  readEventForm,
  withKind,
} from '../services/timeline/events';
import { toggled } from '../utils/lists';
import withDossier from './common/withDossier';

function EventEditorScreen({ navigation, params: { caseId, eventId, starter }, dossier }) {
  const { dispute, events, evidence } = dossier;
  const { newId, saveEvent, deleteEvent } = useActions();
  const [id] = useState(() => eventId ?? newId());
  const { form, field, update, errors, failedSaves, submit, release } = useForm(
    () =>
      eventFormOf(
        events.find((event) => event.id === id),
        starter,
        evidence,
      ),
    readEventForm,
  );
  const [attempt] = useAttempt();
  const dialog = useDialog();
  const cited = citedEvidence({ ...form, occurredAt: form.day }, dossier);

  const save = () => submit((values) => saveEvent(caseId, id, values)) && navigation.goBack();

  async function remove() {
    if (!(await dialog.confirmLoss('Delete', 'Delete this event?'))) return;
    deleteEvent(caseId, id);
    release();
    navigation.goBack();
  }

  return (
    <Page title={eventId ? 'Edit event' : 'New event'} onBack={navigation.goBack}>
      <PageBody
        failedSaves={failedSaves}
        footer={<Button look="main" label="Save" onPress={() => attempt(save)} />}
      >
        <Panel rows>
          <Fold
            title="Kind of event"
            summary={EVENT_KINDS[form.kind]}
            startsOpen={!form.kind}
            forceOpen={Boolean(errors.kind)}
          >
            <Choice
              label="What happened?"
              options={EVENT_KINDS}
              {...field('kind')}
              onChange={(kind) => update(withKind(form, kind, dispute.productType))}
            />
          </Fold>
        </Panel>
        <Panel>
          <DateField label="Date" autoFocus={Boolean(starter)} {...field('day')} error={errors.occurredAt} />
          <DateField
            optional
            mode="time"
            label="Time"
            hint="Optional. It matters when two things happened on one day."
            {...field('time')}
          />
          <Field
            multiline
            label="Description"
            hint="Printed in the packet. Keep to the facts."
            limit={DESCRIPTION_LIMIT}
            {...field('description')}
          />
          <FileChecks
            title="Evidence that shows this date"
            evidence={evidence}
            checkedIds={cited}
            onChange={(evidenceId) => update({ evidenceIds: toggled([...new Set(cited)], evidenceId) })}
          />
        </Panel>
        {Boolean(eventId) && (
          <Button look="dangerLink" icon="delete-outline" label="Delete event" onPress={remove} />
        )}
      </PageBody>
    </Page>
  );
}

export default withDossier(EventEditorScreen);
