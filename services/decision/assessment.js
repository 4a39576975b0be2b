import { dayOf } from '../../utils/dates';
import { deadlineOf } from '../cases/deadlines';
import { awaitsResponse } from '../cases/status';
import { notesOn } from './advice';
import { figuresOf } from './figures';
import { obstacleTo } from './obstacles';
import { hasOwnOdds, oddsOf } from './odds';
import { reasonsFor } from './reasons';

const TONES = { fight: 'good', marginal: 'caution', accept: 'note' };

function toneOf(verdict, obstacle) {
  if (!obstacle || verdict === 'accept') return TONES[verdict];
  return obstacle.blocks ? 'plain' : 'caution';
}

/** All that Decision says about a case. The verdict is always the formula's; an obstacle only takes its green. */
export function assess(dossier, now, signs) {
  const { dispute } = dossier;
  const odds = oddsOf(dossier, dayOf(now));
  const figures = figuresOf(dispute);
  const deadline = deadlineOf(dispute, now);
  const isOpen = awaitsResponse(dispute);
  const obstacle = isOpen
    ? obstacleTo(dispute, { against: odds.against, isOverdue: deadline.isOverdue }, signs)
    : null;
  const isFight = figures.verdict === 'fight' && !obstacle?.blocks;
  const isClose = figures.verdict === 'marginal' && !obstacle;
  const notes = notesOn(dispute, { findings: odds.findings, isFight, isClose, deadline }, signs);
  const isLost = obstacle?.blocks || figures.verdict === 'accept';
  return {
    odds,
    figures,
    obstacle,
    notes,
    isStale: isOpen && !hasOwnOdds(dispute) && odds.percent !== dispute.winProbability,
    reasons: reasonsFor(dispute, odds, signs),
    tone: isOpen ? toneOf(figures.verdict, obstacle) : 'plain',
    leansToAccept: Boolean(isLost) && !notes.some(({ urgesResponse }) => urgesResponse),
    // A firm finding that helps is among the reasons, and a decisive one is the obstacle or has been answered.
    findings: odds.findings
      .filter(({ effect, tentative, decisive }) => !decisive && (tentative || effect === 'hurts'))
      .filter(({ detail }) => !notes.some(({ text }) => text === detail)),
  };
}
