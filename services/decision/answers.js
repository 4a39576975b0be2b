import { dayOf } from '../../utils/dates';
import { isAnyIn } from '../checklist/checklist';
import { chosenDefences, defencesFor, questionsFor } from '../checklist/guidance';
import { findingsOf } from '../timeline/findings';

const isAnyFound = (findings, keys = []) => findings.some(({ key }) => keys.includes(key));

/** What the checklist and the timeline say to a question. Bad news outweighs good, and either may be absent. */
function recordsOn({ proof, yes, no }, { items, events }, findings) {
  if (isAnyFound(findings, no.dates)) return { shown: 'no', shownBy: 'timeline' };
  if (isAnyIn('done', items, proof)) return { shown: 'yes', shownBy: 'checklist' };
  const isDated = isAnyFound(findings, yes.dates) || events.some(({ starter }) => starter === yes.event);
  return isDated ? { shown: 'yes', shownBy: 'timeline' } : {};
}

/** A Yes and its defence are one fact, so choosing or losing the defence settles the answer too. */
function statedTo({ key, yes }, { answers }, defences) {
  if (defences.some((defence) => defence.key === yes.defence)) return 'yes';
  return yes.defence && answers[key] === 'yes' ? undefined : answers[key];
}

/**
 * Each question with what the merchant `stated`, what their records have `shown`, and the `answer` that
 * results, so that nothing is asked twice. One that a chosen defence makes pointless `isReplaced`.
 */
export function answersOf({ dispute, items, events }, today, findings) {
  const found = findings ?? findingsOf(dispute, events, today, items);
  const defences = chosenDefences(dispute);
  const past = events.filter(({ starter, occurredAt }) => starter && dayOf(occurredAt) <= today);
  return questionsFor(dispute).map((question) => {
    const stated = statedTo(question, dispute, defences);
    const { shown, shownBy } = recordsOn(question, { items, events: past }, found);
    const isReplaced = defences.some(
      ({ key, settles, replaces }) =>
        key !== question.yes.defence && (settles || replaces?.includes(question.key)),
    );
    return { question, stated, shown, shownBy, answer: stated ?? shown, isReplaced };
  });
}

/** Leaves out an unanswered question that a defence or an earlier No has made pointless. */
export function worthAsking(answers) {
  const isDenied = (key) => answers.some(({ question, answer }) => question.key === key && answer === 'no');
  return answers.filter(
    ({ question, stated, isReplaced }) => stated || !(isReplaced || isDenied(question.follows)),
  );
}

export function tallyOf(answers) {
  const asked = worthAsking(answers);
  const left = asked.filter(({ answer }) => !answer).length;
  const words = asked.length ? `${asked.length - left} of ${asked.length} answered` : 'None left to answer';
  return { total: answers.length, left, words };
}

/** The chosen defences, and those that a ticked proof or a date has answered for the merchant. */
export function arguedDefences(dossier, today, answers = answersOf(dossier, today)) {
  const chosen = chosenDefences(dossier.dispute);
  const answered = answers
    .filter(({ answer, isReplaced }) => answer === 'yes' && !isReplaced)
    .map(({ question }) => question.yes.defence);
  return defencesFor(dossier.dispute).filter(
    (defence) =>
      chosen.includes(defence) ||
      answered.includes(defence.key) ||
      isAnyIn('done', dossier.items, defence.proof),
  );
}
