import { currentItems, evidenceOfKeys } from '../checklist/checklist';
import { chosenAcceptSituations, chosenDefences, guidanceFor } from '../checklist/guidance';
import { answersOf, arguedDefences } from '../decision/answers';
import { argumentFor } from './arguments';
import { exhibitIdsOf } from './citations';
import { namedDates } from './dates';
import { particularsOf } from './particulars';
import { testerOf } from './slots';
import { usageOf } from './usage';

/** Items that the merchant vouches for, by a tick or a Yes. A file attached beside a No asserts nothing. */
function vouchedKeys(items, answers) {
  const proofOf = (test) => answers.filter(test).flatMap(({ question }) => question.proof ?? []);
  const ticked = items.filter(({ state }) => state === 'done').map(({ templateKey }) => templateKey);
  const denied = proofOf(({ answer }) => answer === 'no');
  return [...ticked, ...proofOf(({ stated }) => stated === 'yes')].filter((key) => !denied.includes(key));
}

/** What the merchant has supplied, read against `facts`, and the points that it raises. */
export function groundsOf(dossier, facts) {
  const { dispute } = dossier;
  const items = currentItems(dossier.items).filter((item) => !guidanceFor(item).forMerchant);
  const defences = chosenDefences(dispute);
  const situations = chosenAcceptSituations(dispute);
  const answers = answersOf(dossier, facts.today);
  const implied = arguedDefences(dossier, facts.today, answers);
  const vouched = vouchedKeys(items, answers);
  const usage = usageOf(facts, dossier);
  const { refundedMinor, amountMinor } = dispute;
  const conditions = {
    [`is.${dispute.productType}`]: true,
    'is.inquiry': dispute.stage === 'inquiry',
    isNamed:
      dispute.orderRef ||
      dispute.customerName ||
      dispute.itemDescription ||
      dispute.cardLastFour ||
      facts.ordered,
    isUsedOnlyOutside: usage.isUsedOnlyOutside,
    isPartRefund: refundedMinor > 0 && refundedMinor < amountMinor,
    isFullRefund: refundedMinor >= amountMinor,
    deliveryAhead: facts.future.some(({ kind }) => kind === 'delivery'),
  };
  const exhibitIds = exhibitIdsOf(dossier.evidence);
  const isEnclosed = (key) => evidenceOfKeys(items, [key]).some((id) => exhibitIds.includes(id));
  const known = {
    flags: new Set([
      ...Object.keys(conditions).filter((name) => conditions[name]),
      ...defences.map(({ key }) => `defence.${key}`),
      ...vouched.map((key) => `tick.${key}`),
      ...vouched.filter(isEnclosed).map((key) => `file.${key}`),
    ]),
    particulars: particularsOf(dispute, usage),
    dates: namedDates(facts, usage, dossier),
  };
  const holds = testerOf(known);
  const isCited = (name) => name !== 'charged' && known.dates[name]?.ids?.length > 0;
  const argument = argumentFor(dispute.reasonCategory);
  const raised = argument.points
    .map((point) => ({
      ...point,
      defence: defences.find(({ key }) => point.defences.includes(key)),
      proof:
        items.find(
          ({ templateKey }) => point.provedBy.includes(templateKey) && vouched.includes(templateKey),
        ) ?? implied.find(({ key }) => point.defences.includes(key)),
      isDated: point.shownBy.some(holds),
      hasCitedDate: point.shownBy.flatMap((condition) => condition.split(/\W+/)).some(isCited),
    }))
    .filter(({ defence, proof, isDated }) => defence || proof || isDated);
  return { argument, items, situations, known, holds, raised };
}
