import { kindOf } from '../cases/kinds';
import { lookUpReasonCode } from '../cases/reasonCodes';

const CHIP_LIABILITY = /emv[ _-]*liability/i;

function routeFrom(dispute, code) {
  if (code === '10.5') return 'monitoring';
  if (CHIP_LIABILITY.test(dispute.reasonCode)) return 'chip';
  const kind = kindOf({ ...dispute, stage: 'chargeback' });
  if (kind === 'bank_return') return dispute.stage === 'inquiry' ? 'debit_inquiry' : 'bank_debit';
  return kind === 'compliance' ? kind : 'ordinary';
}

// Every question, defence and item is tested against this, and looking up a code is the slow part.
const known = new WeakMap();

/** The card network, its code, and the route: anything but `ordinary` is not decided on the sale's merits. */
export function groundsOf(dispute) {
  if (!known.has(dispute)) {
    const { network, code } = lookUpReasonCode(dispute.reasonCode);
    known.set(dispute, { network, code, route: routeFrom(dispute, code) });
  }
  return known.get(dispute);
}

export const routeOf = (dispute) => groundsOf(dispute).route;
