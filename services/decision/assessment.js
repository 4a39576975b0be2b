import { dayOf, momentAt } from '../../utils/dates';
import { deadlineOf } from '../cases/deadlines';
import { notesOn, whatWouldTip } from './advice';
import { worthAsking } from './answers';
import { withAnswer } from './choices';
import { figuresOf } from './figures';
import { obstacleTo } from './obstacles';
import { hasOwnOdds, oddsOf, withFollowedOdds } from './odds';
import { briefReasons, reasonsFor } from './reasons';

const TONES = { fight: 'good', marginal: 'caution', accept: 'note' };

function toneOf(verdict, obstacle) {
  if (!obstacle || verdict === 'accept') return TONES[verdict];
  return obstacle.blocks ? 'plain' : 'caution';
}

/** Whether a Yes to each question still open would make it a Fight. A refund is no hope to hold out. */
function couldBeFight(dossier, answers, today) {
  const open = worthAsking(answers).filter(
    ({ question, answer }) => !answer && question.yes.defence !== 'refunded',
  );
  const dispute = open.reduce((next, { question }) => withAnswer(next, question.key, 'yes'), dossier.dispute);
  return open.length > 0 && figuresOf(withFollowedOdds({ ...dossier, dispute }, today)).verdict === 'fight';
}

/** The two lines under the verdict, when no note needs them. */
function gistOf(dispute, { odds, mayTurn }, signs) {
  if (figuresOf({ ...dispute, winProbability: 100 }).verdict === 'accept')
    return 'Even a certain win would not pay for the time that it takes.';
  if (hasOwnOdds(dispute)) return `At your own odds. The case itself suggests about ${odds.percent}%.`;
  const guess = mayTurn
    ? 'A starting guess. Answer the questions below: they could make it a Fight.'
    : 'A starting guess for this kind of dispute. Your answers below move it.';
  return briefReasons(dispute, odds, signs) || guess;
}

// A firm finding that helps is among the reasons, and a decisive one is the obstacle or has been answered.
const needsBanner = ({ effect, tentative, decisive }) => !decisive && (tentative || effect === 'hurts');

/** An accepted case keeps the obstacle that it had, so that its sums do not seem to say that accepting was wrong. */
function whyAccepted(dispute, { against }, signs) {
  if (dispute.status !== 'accepted') return null;
  const then = new Date(dispute.acceptedAt);
  const { isOverdue } = deadlineOf({ ...dispute, status: 'fighting' }, momentAt(then));
  return obstacleTo(dispute, { against, isOverdue }, signs);
}

/** All that Decision says about a case. The verdict is always the formula's; an obstacle only takes its green. */
export function assess(dossier, now, signs) {
  const { dispute } = dossier;
  const odds = oddsOf(dossier, dayOf(now));
  const figures = figuresOf(dispute);
  const deadline = deadlineOf(dispute, now);
  if (!deadline)
    return {
      odds,
      figures,
      tone: 'plain',
      obstacle: whyAccepted(dispute, odds, signs),
      notes: [],
      findings: [],
      reasons: [],
    };

  const { verdict } = figures;
  const obstacle = obstacleTo(dispute, { against: odds.against, isOverdue: deadline.isOverdue }, signs);
  const isBlocked = Boolean(obstacle?.blocks);
  const isFight = verdict === 'fight' && !isBlocked;
  const mayTurn = !isFight && !isBlocked && couldBeFight(dossier, odds.answers, dayOf(now));
  const notes = notesOn(dispute, { findings: odds.findings, isFight, deadline }, signs);
  const isHopeless = isBlocked || (verdict === 'accept' && !mayTurn);
  return {
    odds,
    figures,
    obstacle,
    notes,
    tone: toneOf(verdict, obstacle),
    gist: notes[0]?.text ?? (isBlocked ? '' : gistOf(dispute, { odds, mayTurn }, signs)),
    reasons: reasonsFor(dispute, odds, signs),
    tip: verdict === 'marginal' && !obstacle ? whatWouldTip(dispute, signs) : '',
    findings: odds.findings
      .filter(needsBanner)
      .filter(({ detail }) => !notes.some(({ text }) => text === detail)),
    leansToAccept: isHopeless && !notes.some(({ urgesResponse }) => urgesResponse),
    isStale: !hasOwnOdds(dispute) && odds.percent !== dispute.winProbability,
  };
}
