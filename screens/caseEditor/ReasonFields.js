import { Choice, Field } from '../../components/ui';
import { CASE_DETAILS, PRODUCT_TYPES, REASONS } from '../../locales/en';
import { TEXT_LIMITS, withReasonCode } from '../../services/cases/caseForm';
import { lookUpReasonCode } from '../../services/cases/reasonCodes';

function hintFor(code) {
  if (!code.trim()) return 'Optional. A code such as 13.1 or C08 picks the reason.';
  const names = lookUpReasonCode(code).reasons.map((reason) => REASONS[reason]);
  if (names.length > 1)
    return `This code covers several reasons: ${names.join(', ')}. Which does the notice describe?`;
  return names.length
    ? `This code means: ${names[0]}.`
    : 'This code is not in the app’s list. Choose the reason below.';
}

export default function ReasonFields({ form, field, update }) {
  return (
    <>
      <Field
        label={CASE_DETAILS.reasonCode}

        hint={hintFor(form.reasonCode)}
        limit={TEXT_LIMITS.reasonCode}
        autoCapitalize="none"
        autoCorrect={false}
        {...field('reasonCode')}
        onChange={(reasonCode) => update(withReasonCode(form, reasonCode))}
      />
      <Choice
        label="Reason"
        options={REASONS}
        {...field('reasonCategory')}
        onChange={(reason) => update({ reasonCategory: reason, chosenReason: reason })}
      />
      <Choice label="What did you sell?" options={PRODUCT_TYPES} {...field('productType')} />
    </>
  );
}
