import { dayOf } from '../../utils/dates';
import { evidenceOfKeys } from '../checklist/checklist';
import { showsDay } from '../reading/shown';
import { citedEvidence, fitsCase } from '../timeline/events';

const KINDS_OF_FACTS = {
  ordered: ['order'],
  charged: ['renewal', 'payment', 'order'],
  promised: ['promised_delivery'],
  shipped: ['shipment'],
  delivered: ['delivery'],
  canceled: ['cancellation'],
  returned: ['return'],
  refunded: ['refund_issued'],
};

const STARTERS = [
  'other_order',
  'signed',
  'authorized',
  'captured',
  'acknowledged',
  'approved',
  'complained',
  'replied',
  'offered',
  'offer_refused',
  'listing_edited',
  'policy_published',
  'window_closed',
];

/** Each date that a letter may name, as { moment, ids }: `ids` are the files that may be cited for it. */
export function namedDates(facts, usage, dossier) {
  const { dispute, items, evidence } = dossier;
  const events = dossier.events.filter(fitsCase(dispute));
  const showing = (files, moment) =>
    files.filter((file) => showsDay(file, dayOf(moment))).map(({ id }) => id);
  const readIn = (files, moment) => moment && { moment, ids: showing(files, moment) };
  const filesOf = (key) => evidence.filter(({ id }) => evidenceOfKeys(items, [key]).includes(id));

  function entered(moment, test) {
    const matching = events.filter((event) => event.occurredAt === moment && test(event));
    return matching.length > 0 && { moment, ids: matching.flatMap((event) => citedEvidence(event, dossier)) };
  }
  const ofKinds = (moment, kinds) =>
    entered(moment, ({ kind, starter }) => kinds.includes(kind) && starter !== 'other_order');
  const ofStarter = (key, moment = facts.started(key)[0]) =>
    entered(moment, ({ starter }) => starter === key);

  const { uses, days, logs } = usage;
  const isUsedOnce = uses.length > 0 && dayOf(uses[0]) === dayOf(uses.at(-1));
  const reminders = facts.started('reminded');
  return {
    ...Object.fromEntries(
      Object.entries(KINDS_OF_FACTS).map(([name, kinds]) => [name, ofKinds(facts[name], kinds)]),
    ),
    ...Object.fromEntries(STARTERS.map((key) => [key, ofStarter(key)])),
    opened: { moment: facts.opened, ids: [] },
    charged: ofKinds(facts.charged, KINDS_OF_FACTS.charged) || readIn(filesOf('receipt'), facts.charged),
    reminded: ofStarter(
      'reminded',
      reminders.findLast((moment) => moment <= facts.charged),
    ),
    refund_asked: ofKinds(facts.all('refund_request')[0], ['refund_request']),
    onlyUse: isUsedOnce
      ? ofKinds(uses[0], ['access'])
      : !uses.length && days.length === 1 && readIn(logs, days[0]),
    firstUse: !isUsedOnce && ofKinds(uses[0], ['access']),
    lastUse: !isUsedOnce && ofKinds(uses.at(-1), ['access']),
    // One citation, after the second date, serves the span.
    firstLogged: days.length > 1 && { moment: days[0], ids: [] },
    lastLogged: days.length > 1 && {
      moment: days.at(-1),
      ids: [...new Set(days.flatMap((day) => showing(logs, day)))],
    },
    firstPaid: readIn(filesOf('prior_payments'), dispute.earlierPayments.first),
    secondPaid: readIn(filesOf('prior_payments'), dispute.earlierPayments.second),
  };
}
