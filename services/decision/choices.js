import { without } from '../../utils/lists';
import {
  acceptSituationsFor,
  chosenAcceptSituations,
  chosenDefences,
  defencesFor,
  questionsFor,
  REFUND_DEFENCES,
} from '../checklist/guidance';
import { worthAsking } from './answers';
import { shareOf } from './shares';

const withoutAll = (list, values) => list.filter((value) => !values.includes(value));

function unanswered(dispute, isCleared) {
  const keys = questionsFor(dispute)
    .filter(isCleared)
    .map(({ key }) => key);
  const answers = Object.entries(dispute.answers).filter(([key]) => !keys.includes(key));
  return { ...dispute, answers: Object.fromEntries(answers) };
}

/** Takes back defences, with the Yes that chose them and the amount that a refund rests on. */
function withoutDefences(dispute, named) {
  const keys = named.filter(Boolean);
  const isRefund = chosenDefences(dispute).some(
    ({ key }) => REFUND_DEFENCES.includes(key) && keys.includes(key),
  );
  return {
    ...unanswered(dispute, ({ key, yes }) => keys.includes(yes.defence) && dispute.answers[key] === 'yes'),
    defences: withoutAll(dispute.defences, isRefund ? [...keys, ...REFUND_DEFENCES] : keys),
    refundedMinor: isRefund ? 0 : dispute.refundedMinor,
  };
}

/** A Yes also takes back whatever was chosen to explain a No. */
export function withAnswer(dispute, key, answer) {
  const { yes, no } = questionsFor(dispute).find((question) => question.key === key);
  const instead = defencesFor(dispute)
    .filter(({ replaces }) => replaces?.includes(key))
    .map((defence) => defence.key);
  const lesser = yes.defence === 'refunded' ? ['part_refunded'] : [];
  const next = withoutDefences(dispute, answer === 'yes' ? [...instead, ...lesser] : [yes.defence]);
  return {
    ...next,
    answers: { ...next.answers, [key]: answer },
    acceptSituations: withoutAll(next.acceptSituations, (answer === 'yes' && no.next) || []),
  };
}

/** Choosing a defence takes back the answers that it makes pointless, apart from the No that led to it. */
export function withDefence(dispute, key, isChosen) {
  if (!isChosen) return withoutDefences(dispute, [key]);
  const question = questionsFor(dispute).find(({ yes }) => yes.defence === key);
  if (question) return withAnswer(dispute, question.key, 'yes');
  const { replaces = [] } = defencesFor(dispute).find((defence) => defence.key === key);
  const isMoot = (asked) =>
    replaces.includes(asked.key) && !(dispute.answers[asked.key] === 'no' && asked.no.next?.includes(key));
  const rivals = questionsFor(dispute)
    .filter(isMoot)
    .map(({ yes }) => yes.defence);
  const next = withoutDefences(dispute, REFUND_DEFENCES.includes(key) ? REFUND_DEFENCES : rivals);
  return { ...unanswered(next, isMoot), defences: [...without(next.defences, key), key] };
}

/** The defence is stored with its sum, so that emptying the field to retype it does not take the defence away. */
export function withShare(dispute, key, minor) {
  const { field } = shareOf(defencesFor(dispute).find((defence) => defence.key === key));
  return { ...dispute, [field]: minor, defences: [...without(dispute.defences, key), key] };
}

export const withSituation = (dispute, key, isChosen) => ({
  ...dispute,
  acceptSituations: [...without(dispute.acceptSituations, key), ...(isChosen ? [key] : [])],
});

/** The defences that no question chooses, then the situations in which it is better to accept. */
function choicesOf(dispute) {
  const asked = questionsFor(dispute).map(({ yes }) => yes.defence);
  const chosen = [...chosenDefences(dispute), ...chosenAcceptSituations(dispute)];
  const marked = (isDefence) => (entry) => ({ ...entry, isDefence, isChosen: chosen.includes(entry) });
  return [
    ...defencesFor(dispute)
      .filter(({ key }) => !asked.includes(key))
      .map(marked(true)),
    ...acceptSituationsFor(dispute).map(marked(false)),
  ];
}

/** One of several parcels can be tracked as delivered, so a Yes leaves the defences that cover a part. */
function rulesOut({ question, stated }, { key, isDefence, replaces, partial }) {
  if (stated !== 'yes' || partial) return false;
  return Boolean(isDefence ? replaces?.includes(question.key) : question.no.next?.includes(key));
}

/**
 * Where each choice is offered, once. A No is followed by what may explain it, until one is chosen; the rest
 * are `chosen`, or among the `others` unless a Yes rules them out.
 */
export function laidOut(dispute, answers) {
  const choices = choicesOf(dispute);
  const placed = [];
  const asked = worthAsking(answers).map((entry) => {
    const next = entry.stated === 'no' ? (entry.question.no.next ?? []) : [];
    const offered = choices.filter((choice) => next.includes(choice.key));
    const taken = offered.filter(({ isChosen }) => isChosen);
    const followUps = (taken.length ? taken : offered).filter((choice) => !placed.includes(choice));
    placed.push(...followUps);
    return { ...entry, followUps };
  });
  const rest = choices.filter((choice) => !placed.includes(choice));
  return {
    asked,
    chosen: rest.filter(({ isChosen }) => isChosen),
    others: rest.filter((choice) => !choice.isChosen && !answers.some((entry) => rulesOut(entry, choice))),
  };
}
