import { lookUpReasonCode } from './reasonCodes';

const COMPLIANCE_WORDS = /\b(non ?compliant|(pre ?)?compliance)\b/;
const VISA_COMPLIANCE_CODE = /^C0\d{2,3}$/;
const BANK_RETURN_WORDS =
  /\b(insufficient funds|incorrect account details|bank cannot process|debit not authori[sz]ed|check returned|direct debit|sepa|ach|bacs)\b/;

/** Which route a dispute takes: 'chargeback', 'inquiry', 'compliance', or 'bank_return' for a returned debit. */
export function kindOf({ reasonCode = '', stage }) {
  const words = reasonCode.toLowerCase().replace(/[\s_-]+/g, ' ');
  const { network, code } = lookUpReasonCode(reasonCode);
  if (COMPLIANCE_WORDS.test(words) || (network === 'visa' && VISA_COMPLIANCE_CODE.test(code)))
    return 'compliance';
  if (stage === 'inquiry') return 'inquiry';
  return BANK_RETURN_WORDS.test(words) ? 'bank_return' : 'chargeback';
}
