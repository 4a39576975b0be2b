import { isAnyIn, itemsOfKeys } from '../checklist/checklist';
import { chosenAcceptSituations, templateFor } from '../checklist/guidance';
import { pointConflicts } from '../letter/conflicts';
import { findingsOf } from '../timeline/findings';
import { answersOf, arguedDefences } from './answers';

const STEP = 5;

const quoted = ({ label }) => `“${label}”`;
const inSentence = ({ title }) => title[0].toLowerCase() + title.slice(1);

/** A Yes counts until its proof turns out not to exist. A defence that replaces a question forgives its No. */
function weighAnswer({ question, stated, shown, isReplaced }, { items, core, standing, denied }) {
  const { key, proof = [], yes, no } = question;
  const [lost] = itemsOfKeys(items, proof).filter(({ state }) => state === 'unavailable');
  const isNo = stated === 'no' || shown === 'no';
  if (isNo || core.includes(lost?.templateKey)) {
    const isForgiven =
      isReplaced && standing.some(({ settles, replaces }) => settles || replaces?.includes(key));
    if (isForgiven) return [];
    return isNo ? { ...no, isDecisive: no.decides && stated === 'no' } : notAvailable(lost, no.points);
  }
  const isYes = (stated === 'yes' || shown === 'yes') && !lost && !denied.includes(yes.defence);
  return isYes && !isAnyIn('unavailable', items, yes.requires) ? yes : [];
}

const notAvailable = (item, points = -STEP) => ({ points, because: `${quoted(item)} is not available` });

/** Only what the reason itself requires counts here, so that a Yes which asks for more never costs anything. */
function weighPapers({ items, core, answers }) {
  const weighed = answers.flatMap(({ question }) => question.proof ?? []);
  const papers = itemsOfKeys(items, core);
  if (papers.length && papers.every(({ state }) => state === 'done'))
    return [{ points: STEP, because: 'the main documents are in' }];
  return papers
    .filter(({ state, templateKey }) => state === 'unavailable' && !weighed.includes(templateKey))
    .map((item) => notAvailable(item));
}

/** A finding that answers a question has been counted with it. */
function weighFinding(finding, { answers }) {
  const { key, effect, tentative, decisive, unless, detail } = finding;
  const isCounted = answers.some(({ question: { yes, no } }) => [yes.dates, no.dates].flat().includes(key));
  if (tentative || (isCounted && !decisive)) return [];
  const points = isCounted ? 0 : (finding.points ?? { helps: STEP, hurts: -STEP }[effect]);
  return { key, points, because: inSentence(finding), isDecisive: decisive, unless, detail };
}

const weighConcession = (situation) => ({
  points: -STEP,
  because: `you said ${quoted(situation)}`,
  isDecisive: true,
  isConceded: true,
  unless: situation.unless,
});

/**
 * Of two claims that clash either may be the true one, so only a claim denied by itself stops counting.
 * What was read in a file may clear a claim, but never costs it.
 */
function deniedClaims(dossier, today) {
  // A tick counts beside Not sure, so it is tested as the claim that it would be without one.
  const sure = Object.entries(dossier.dispute.answers).filter(([, answer]) => answer !== 'unsure');
  const dispute = { ...dossier.dispute, answers: Object.fromEntries(sure) };
  const deniedIn = (evidence) =>
    pointConflicts({ ...dossier, dispute, evidence }, today).flatMap(({ points }) =>
      points.length === 1 ? points : [],
    );
  const entered = deniedIn([]);
  const read = entered.length ? deniedIn(dossier.evidence) : [];
  return entered.filter((key) => read.includes(key));
}

/**
 * Everything that bears on the odds. Each of the `weights` has points and its cause in words; `against` are
 * those that decide the case. A defence is `standing` until its proof is unavailable or the dates deny it.
 */
export function weigh(dossier, today) {
  const { dispute, items, events } = dossier;
  const findings = findingsOf(dispute, events, today, items);
  const answers = answersOf(dossier, today, findings);
  const core = templateFor(dispute)
    .filter(({ isCore }) => isCore)
    .map(({ templateKey }) => templateKey);
  const asked = ({ key }) => answers.find(({ question }) => question.yes.defence === key);
  const denied = deniedClaims(dossier, today);
  const standing = arguedDefences(dossier, today, answers).filter(
    (defence) =>
      !isAnyIn('unavailable', items, defence.requires) &&
      !denied.includes(defence.key) &&
      asked(defence)?.shown !== 'no',
  );
  const state = { items, core, answers, standing, denied };
  const weights = [
    ...chosenAcceptSituations(dispute).map(weighConcession),
    ...findings.flatMap((finding) => weighFinding(finding, state)),
    ...answers.flatMap((answer) => weighAnswer(answer, state)),
    ...standing
      .filter((defence) => defence.points && !asked(defence))
      .map((defence) => ({ points: defence.points, because: quoted(defence) })),
    ...weighPapers(state),
  ];
  const holding = [...standing, ...findings].map(({ key }) => key);
  const isOutranked = standing.some(({ outranks }) => outranks);
  const against = weights.filter(
    ({ isDecisive, unless = [] }) =>
      isDecisive && !isOutranked && !unless.some((key) => holding.includes(key)),
  );
  return { findings, answers, standing, weights, against, isOutranked };
}
