import { PRODUCT_TYPES } from '../../locales/en';
import { fitsCase } from '../timeline/events';
import contradictions from './contradictions.json';
import { enteredFacts } from './facts';
import { groundsOf } from './grounds';

const { timeline, clashes, admissions } = contradictions;

const LEFT_OUT = 'The letter leaves this out until it is settled.';

const isClaimed = ({ defence, proof }) => Boolean(defence || proof);
const nameOf = ({ defence, proof }) => `“${(defence ?? proof).label}”`;

function conflictOver(points, title, detail) {
  return {
    key: points.map(({ key }) => key).join('+'),
    title,
    detail: [detail, LEFT_OUT].filter(Boolean).join(' '),
    points: points.map(({ key }) => key),
    chosen: points.flatMap(({ defence }) => defence ?? []),
  };
}

/** A point that the timeline or the merchant's own admission denies. One that only a date raised drops out in silence. */
function denialOf(point, { holds, situations }) {
  const rule = timeline.find(({ points, when }) => points.includes(point.key) && when.every(holds));
  const admitted = situations.find(({ key }) => admissions[key]?.includes(point.key));
  if (!rule && !admitted) return [];
  const against = rule ? (rule.against ?? 'the timeline') : `“${admitted.label}”`;
  return conflictOver(
    [point],
    isClaimed(point) && `${nameOf(point)} conflicts with ${against}`,
    rule?.detail,
  );
}

/** Two points that cannot both be true. One that the timeline raised stands against one that it did not. */
function clashOf(first, second) {
  const both = [first, second];
  if (both.every(({ defence, proof, isDated }) => defence || (proof && !isDated)))
    return conflictOver(both, `${nameOf(first)} conflicts with ${nameOf(second)}`, 'Both cannot be true.');
  const losers = first.isDated === second.isDated ? both : both.filter(({ isDated }) => !isDated);
  const claimed = losers.find(isClaimed);
  return conflictOver(
    losers,
    claimed && `${nameOf(claimed)} conflicts with the timeline`,
    'Check its dates.',
  );
}

const hasKey = (points, keys) => points.some(({ key }) => keys.includes(key));

/** Every conflict among a case's points, with the keys of those that it keeps out of the letter. */
export function pointConflicts(dossier, today) {
  const grounds = groundsOf(dossier, enteredFacts(dossier, today));
  const denials = grounds.raised.flatMap((point) => denialOf(point, grounds));
  const standing = grounds.raised.filter(
    (point) =>
      !denials.some(({ key }) => key === point.key) &&
      (point.defence || !hasKey(grounds.raised, point.unless)),
  );
  const among = (keys) => standing.filter(({ key }) => keys.includes(key));
  return [
    ...denials,
    ...clashes.flatMap(([these, those]) =>
      among(these).flatMap((first) => among(those).map((second) => clashOf(first, second))),
    ),
  ];
}

const misfitOf = (dispute) => (event) => ({
  key: event.id,
  title: `“${event.description}” does not fit ${PRODUCT_TYPES[dispute.productType].toLowerCase()}`,
  detail: 'Change or delete the event, or change the type of product. The packet leaves it out until then.',
  points: [],
  chosen: [],
});

/** What the merchant must settle before the letter can say it. */
export function conflictsOf(dossier, today) {
  const { dispute, events } = dossier;
  const told = pointConflicts(dossier, today).filter(({ title }) => title);
  return [
    ...told.filter(({ key }, index) => told.findIndex((other) => other.key === key) === index),
    ...events.filter((event) => !fitsCase(dispute)(event)).map(misfitOf(dispute)),
  ];
}
