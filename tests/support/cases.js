// Case records for tests of the rules, built the way the app builds them.
import { randomUUID } from 'node:crypto';
import { newCase } from '../../services/cases/caseChanges';
import { fitChecklist, ticked } from '../../services/checklist/checklist';
import { starterOf } from '../../services/timeline/events';

export const TODAY = '2027-03-08';
export const SETTINGS = { defaultCurrency: 'USD', laborRateMinor: 3000, otherRates: {} };

export const DETAILS = {
  title: 'Walnut desk organizer',
  currency: 'USD',
  amountMinor: 20_000,
  reasonCategory: 'not_received',
  disputeDate: '2027-03-06',
  dueDate: '2027-03-17',
};

export const disputeWith = (details) =>
  newCase(randomUUID(), { ...DETAILS, ...details }, SETTINGS, `${TODAY}T12:00:00.000Z`);

export const eventOf = (starter, occurredAt) => ({
  starter,
  occurredAt,
  kind: starterOf(starter).kind,
  description: starterOf(starter).label,
  evidenceIds: null,
});

/** `dates` maps timeline starters to moments, and `done` lists the ticked items' template keys. */
export function dossierWith({ dates = {}, done = [], ...details } = {}) {
  const dispute = disputeWith(details);
  return {
    dispute,
    items: fitChecklist([], dispute, randomUUID).map((item) => ticked(item, done.includes(item.templateKey))),
    events: Object.entries(dates).map(([starter, moment]) => ({ id: starter, ...eventOf(starter, moment) })),
    evidence: [],
    packets: [],
  };
}
