import { useState } from 'react';

import SaleFactField from '../../components/cases/SaleFactField';
import { Choice, Copy, Field, Stack } from '../../components/ui';
import { REASONS } from '../../locales/en';
import { caseRecord } from '../../records/case';
import { lookUpReasonCode, reasonFor } from '../../services/cases/reasonCodes';
import Pair from './Pair';

const FITS_HALF_A_ROW = 14;

function meaningOf(code) {
  const names = lookUpReasonCode(code).reasons.map((reason) => REASONS[reason]);
  if (names.length > 1)
    return `This code covers several reasons: ${names.join(', ')}. Which does the notice describe?`;
  return names.length
    ? `This code means: ${names[0]}.`
    : 'This code is not in the app’s list. Choose the reason above.';
}

export default function ReasonFields({ form, field, update }) {
  // Half a code may name another reason, so the choice from before the typing is kept to come back to.
  const [typing, setTyping] = useState(null);

  function typeCode(reasonCode) {
    const chosen = typing?.picked === form.reasonCategory ? typing.chosen : form.reasonCategory;
    const picked = reasonFor(reasonCode, chosen);
    setTyping({ chosen, picked });
    update({ reasonCode, reasonCategory: picked });
  }

  function choose(reasonCategory) {
    setTyping(null);
    update({ reasonCategory });
  }

  return (
    <>
      <Choice label="Reason" options={REASONS} {...field('reasonCategory')} onChange={choose} />
      <Stack gap="xs">
        <Pair stacked={form.reasonCode.length > FITS_HALF_A_ROW || form.orderRef.length > FITS_HALF_A_ROW}>
          <Field
            label="Reason code"
            limit={caseRecord.limits.reasonCode}
            autoCapitalize="none"
            autoCorrect={false}
            {...field('reasonCode')}
            onChange={typeCode}
          />
          <SaleFactField fact="orderRef" {...field('orderRef')} />
        </Pair>
        <Copy variant="caption" color="inkSoft">
          {form.reasonCode.trim()
            ? meaningOf(form.reasonCode)
            : 'A code such as 13.1, or the notice’s words, picks the reason.'}
        </Copy>
      </Stack>
    </>
  );
}
