import { Button, EmptyState, Page, PageBody } from '../components/ui';
import { useActions } from '../context/WorkbenchContext';
import { usePacketPlan } from '../hooks/usePacketPlan';
import { REASONS } from '../locales/en';
import { formOf } from '../services/upload/forms';
import { holdUpOf } from '../services/upload/readiness';
import withDossier from './common/withDossier';
import FormSteps from './uploadSteps/FormSteps';

function UploadStepsScreen({ navigation, dossier }) {
  const { editCase } = useActions();
  const { dispute } = dossier;
  const form = formOf(dispute);
  const holdUp = holdUpOf(form, dossier, usePacketPlan(dossier));

  function mend() {
    if (holdUp.limitKey) editCase(dispute.id, { uploadLimit: holdUp.limitKey });
    navigation.goBack();
  }

  return (
    <Page
      title="Upload steps"
      subtitle={[form.name ?? dispute.processorLabel, REASONS[dispute.reasonCategory]]
        .filter(Boolean)
        .join(' · ')}
      onBack={navigation.goBack}
    >
      {holdUp ? (
        <PageBody
          footer={
            <Button
              look="main"
              label={holdUp.limitKey ? `Fit it to ${form.name}` : 'Back to Packet preview'}
              onPress={mend}
            />
          }
        >
          <EmptyState icon="pending-actions" title={holdUp.title} text={holdUp.text} />
        </PageBody>
      ) : (
        <FormSteps form={form} dossier={dossier} onFinished={navigation.goBack} />
      )}
    </Page>
  );
}

export default withDossier(UploadStepsScreen);
