import { useState } from 'react';
import { View } from 'react-native';

import FreePacketNote from '../components/packet/FreePacketNote';
import {
  Button,
  DateField,
  Field,
  Fold,
  MoneyField,
  Page,
  PageBody,
  Panel,
  SectionTitle,
  Spread,
} from '../components/ui';
import { useActions, useIsPro, useSettings, useSigns, useToday } from '../context/WorkbenchContext';
import { useAttempt } from '../hooks/useAttempt';
import { useForm } from '../hooks/useForm';
import { CASE_DETAILS } from '../locales/en';
import { ROUTES } from '../constants/routes';
import { packetAccess } from '../services/billing/limits';
import { blankCaseForm, caseFormOf, readCaseForm, TEXT_LIMITS, titleOf } from '../services/cases/caseForm';
import { currencyName, readCurrency } from '../utils/currencies';
import ReasonFields from './caseEditor/ReasonFields';
import withDossier from './common/withDossier';

const PRINTED_DETAILS = ['disputeId', 'customerName', 'carrier', 'trackingNumber', 'otherOrderRef'];

function CaseEditorScreen({ navigation, params, dossier }) {
  const { newId, createCase, editCase } = useActions();
  const settings = useSettings();
  const isPro = useIsPro();
  const today = useToday();
  const signs = useSigns();
  const [caseId] = useState(() => params.caseId ?? newId());
  const outcome = dossier?.dispute.status === 'closed' ? dossier.outcome : undefined;
  const { form, field, update, errors, failedSaves, submit } = useForm(
    () =>
      dossier ? caseFormOf(dossier.dispute, outcome, signs) : blankCaseForm(settings.defaultCurrency, today),
    (typed) => readCaseForm(typed, signs, outcome),
  );
  const [attempt] = useAttempt();

  function save() {
    if (!submit((values) => (dossier ? editCase : createCase)(caseId, values))) return;
    if (dossier || params.returnsAfterSave) navigation.goBack();
    else navigation.replace(ROUTES.case, { caseId });
  }

  const currency = readCurrency(form.currency).value;
  const money = (name) => ({ currency, signs, ...field(name) });
  const text = (name) => ({ label: CASE_DETAILS[name], limit: TEXT_LIMITS[name], ...field(name) });
  const access = packetAccess({ id: caseId, isRealCase: true }, settings, isPro);

  return (
    <Page title={dossier ? 'Edit case' : 'New case'} onBack={navigation.goBack}>
      <PageBody
        failedSaves={failedSaves}
        footer={<Button look="main" label="Save" onPress={() => attempt(save)} />}
      >
        {!dossier && access === 'needs_pro' && <FreePacketNote access={access} />}
        <SectionTitle title="From the notice" />
        <Panel>
          <Spread style={{ alignItems: 'flex-start' }}>
            <View style={{ flexGrow: 9, flexBasis: 180 }}>
              <MoneyField large label="Disputed amount" {...money('amountMinor')} />
            </View>
            <View style={{ flexGrow: 1, flexBasis: 96 }}>
              <Field
                label="Currency"
                hint={currency && currencyName(currency)}
                autoCapitalize="characters"
                autoCorrect={false}
                selectTextOnFocus
                {...field('currency')}
              />
            </View>
          </Spread>
          {outcome && <MoneyField label="Amount recovered" {...money('recoveredMinor')} />}
          <ReasonFields form={form} field={field} update={update} />
          <DateField label="Dispute date" {...field('disputeDate')} />
          <DateField
            label="Response due date"
            hint="Copy it from the notice. A missed deadline is a loss."
            {...field('dueDate')}
          />
          <MoneyField label="Dispute fee" hint="Leave it blank if there was none." {...money('feeMinor')} />
          <Field autoCorrect={false} {...text('orderRef')} />
        </Panel>
        <SectionTitle title="For you only" aside="Never printed" />
        <Panel>
          <Field {...text('title')} value={titleOf(form)} />
          <Field hint="Any name, such as Card processor A." {...text('processorLabel')} />
          <Field multiline {...text('customerNote')} />
        </Panel>
        <Panel rows>
          <Fold
            title="More details for the packet"
            summary="Dispute ID, customer, payment date, tracking"
            startsOpen={params.showsDetails}
            forceOpen={[...PRINTED_DETAILS, 'paymentDate'].some((name) => errors[name])}
          >
            {PRINTED_DETAILS.map((name) => (
              <Field key={name} autoCorrect={false} {...text(name)} />
            ))}
            <DateField optional label="Payment date" {...field('paymentDate')} />
          </Fold>
        </Panel>
      </PageBody>
    </Page>
  );
}

export default withDossier(CaseEditorScreen);
