import { useState } from 'react';

import FreePacketNote from '../components/packet/FreePacketNote';
import { Banner, Button, Choice, Field, Page, PageBody, Panel, SectionTitle } from '../components/ui';
import { useIsPro, useRead, useSettings, useSigns, useToday } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useForm } from '../hooks/useForm';
import { PRODUCT_TYPES } from '../locales/en';
import { caseRecord } from '../records/case';
import { packetAccess } from '../services/billing/limits';
import { caseFormOf, factsToOffer } from '../services/cases/caseForm';
import { readCaseForm } from '../services/cases/readCaseForm';
import { fillingOf, joinedFilling } from '../services/notice/filling';
import { readCurrency } from '../utils/currencies';
import AmountFields from './caseEditor/AmountFields';
import DateFields from './caseEditor/DateFields';
import MoreDetails from './caseEditor/MoreDetails';
import NoticeTaken from './caseEditor/NoticeTaken';
import PasteNotice from './caseEditor/PasteNotice';
import ProcessorFields from './caseEditor/ProcessorFields';
import ReasonFields from './caseEditor/ReasonFields';
import { useSaveCase } from './caseEditor/useSaveCase';
import withDossier from './common/withDossier';

function useScene({ copyOf, cameBack }, dossier) {
  return {
    dispute: dossier?.dispute,
    outcome: dossier?.dispute.status === 'closed' ? dossier.outcome : undefined,
    source: useRead((read) => copyOf && read.cases().find(({ id }) => id === copyOf)),
    cameBack,
    settings: useSettings(),
    today: useToday(),
    signs: useSigns(),
  };
}

function titleOf({ dispute, source, cameBack }) {
  if (dispute) return cameBack ? 'New deadline' : 'Edit case';
  return source ? 'Copy case' : 'New case';
}

function CaseEditorScreen({ navigation, params, dossier }) {
  const scene = useScene(params, dossier);
  const editor = useForm(
    () => ({}),
    (form) => readCaseForm(form, scene),
    (typed) => caseFormOf(typed, scene),
  );
  const save = useSaveCase({ navigation, params, scene, editor });
  const [attempt, isBusy] = useAttempt();
  const access = packetAccess({ id: 'new', isRealCase: true }, scene.settings, useIsPro());
  const { form, typed, field, update, errors, failedSaves } = editor;
  const currency = readCurrency(form.currency).value;
  const fields = { form, field, update, currency, scene };
  const { limits } = caseRecord;
  const [notice, setNotice] = useState(null);
  const [isPasting, setPasting] = useState(false);

  function fillFrom(reading) {
    const filling = fillingOf(reading, currency, scene.signs);
    const joined = joinedFilling(notice, filling);
    editor.replace(joined === filling ? (notice?.changes ?? {}) : {}, {
      ...filling.changes,
      isFromNotice: true,
    });
    setNotice(joined);
  }

  if (isPasting)
    return (
      <PasteNotice
        today={scene.today}
        currency={currency}
        onRead={fillFrom}
        onClose={() => setPasting(false)}
      />
    );

  return (
    <Page title={titleOf(scene)} onBack={navigation.goBack}>
      <PageBody
        failedSaves={failedSaves}
        footer={<Button look="main" label="Save" busy={isBusy} onPress={() => attempt(save)} />}
      >
        {!dossier && access === 'needs_pro' && <FreePacketNote access={access} />}
        {scene.source && !notice && (
          <Banner text="The customer, the files and what holds for every charge carry over. Give the new charge’s amount, references and dates." />
        )}
        {notice && <NoticeTaken notice={notice} {...fields} />}
        {(!dossier || scene.cameBack) && (
          <Button
            look={notice ? 'link' : 'outline'}
            icon="content-paste"
            label="Paste a notice"
            onPress={() => setPasting(true)}
          />
        )}
        <Panel>
          <AmountFields {...fields} />
          <ReasonFields {...fields} />
          <DateFields {...fields} />
          <Choice label="What did you sell?" options={PRODUCT_TYPES} {...field('productType')} />
          <ProcessorFields foreignFee={notice?.foreignFee} {...fields} />
        </Panel>
        <MoreDetails
          facts={factsToOffer(form, typed)}
          startsOpen={params.showsDetails || Boolean(scene.source)}
          signs={scene.signs}
          {...{ field, errors, currency }}
        />
        <SectionTitle title="For you only" aside="Never printed" />
        <Panel>
          <Field label="Title" limit={limits.title} {...field('title')} />
          <Field multiline label="Customer note" limit={limits.customerNote} {...field('customerNote')} />
        </Panel>
      </PageBody>
    </Page>
  );
}

export default withDossier(CaseEditorScreen);
