import { CASE_PARTS } from '../records';
import { outcomeRecord } from '../records/outcome';
import { FREE_ACTIVE_CASES, hasRoomForCase } from '../services/billing/limits';
import { editedCase, newCase, withDecisionInput } from '../services/cases/caseChanges';
import { closingTime, outcomeAfterEdit } from '../services/cases/outcome';
import { rateFor, withRate } from '../services/cases/rates';
import { beingEvaluated, isActive, moved } from '../services/cases/status';
import { withCorrections } from '../services/processors/terms';
import { Problem } from '../utils/problem';

export function createCaseActions(core, jobs) {
  const { records, read, now, dossierOf, save, settingsChange } = core;

  const touched = (dispute) => ({ ...dispute, updatedAt: now() });

  function checkRoomForCase() {
    if (!hasRoomForCase(read.listedCases(), read.isPro()))
      throw new Problem(`The free plan holds ${FREE_ACTIVE_CASES} active cases.`, 'needs_pro');
  }

  const changesTo = (settings) => (settings === read.settings() ? [] : [settingsChange(settings)]);

  /** A currency's first rate, and what the merchant corrects about a processor, serve later cases. */
  function remembering(dispute, changes) {
    const settings = withCorrections(read.settings(), dispute, changes);
    const { laborRateMinor = null } = changes;
    const isFirstRate =
      laborRateMinor !== null && dispute.isRealCase && rateFor(settings, dispute.currency) === undefined;
    return changesTo(isFirstRate ? withRate(settings, dispute.currency, laborRateMinor) : settings);
  }

  function saveEdit(dossier, before, { recoveredMinor, ...details }) {
    const dispute = editedCase(before, details, read.settings());
    const outcome = outcomeAfterEdit(dossier, dispute, recoveredMinor);
    const changes = Object.entries(details).filter(([field, value]) => value !== before[field]);
    save(
      dispute.id,
      { case: touched(dispute), ...(outcome !== dossier.outcome && { outcome }) },
      remembering(dispute, Object.fromEntries(changes)),
    );
  }

  function saveInput(id, field, value, othersOf) {
    const dispute = beingEvaluated(withDecisionInput(dossierOf(id).dispute, field, value), now());
    save(id, { case: touched(dispute) }, othersOf(dispute));
  }

  return {
    checkRoomForCase,

    loadCase: (id) => records.load(CASE_PARTS, id),

    /** Every case's, or one case's. */
    loadOutcomes: (id) => records.load(['outcome'], id),

    /** The editor chooses the id, so a double tap on Save makes one case. */
    createCase(id, details) {
      if (records.get('case', id)) return;
      const dispute = newCase(id, details, read.settings(), now());
      if (dispute.isRealCase) checkRoomForCase();
      save(id, { case: dispute }, remembering(dispute, details));
    },

    editCase(id, details) {
      const dossier = dossierOf(id);
      saveEdit(dossier, dossier.dispute, details);
    },

    /** A submitted case that came back with a new deadline awaits a response again. */
    answerAgain(id, details) {
      const dossier = dossierOf(id);
      saveEdit(dossier, moved(dossier.dispute, 'fighting', now()), { ...details, uploadTicks: [] });
    },

    setDecisionInput: (id, field, value) =>
      saveInput(id, field, value, (dispute) => remembering(dispute, { [field]: value })),

    /** Sets a case's rate and its currency's together, for as long as the first one is being typed. */
    giveFirstRate: (id, rateMinor) =>
      saveInput(id, 'laborRateMinor', rateMinor, ({ currency }) =>
        changesTo(withRate(read.settings(), currency, rateMinor)),
      ),

    setDefaultRate(rateMinor) {
      const settings = read.settings();
      records.put(changesTo(withRate(settings, settings.defaultCurrency, rateMinor)));
    },

    /** Closing goes through saveOutcome, which has the result to record. */
    moveCase(id, status) {
      const { dispute } = dossierOf(id);
      if (dispute.status === status) return;
      if (status === 'closed') throw new Problem('Save an outcome to close this case.');
      const next = moved(dispute, status, now());
      if (dispute.isRealCase && isActive(next) && !isActive(dispute)) checkRoomForCase();
      save(id, { case: touched(next) });
    },

    saveOutcome(id, values) {
      const { dispute, outcome } = dossierOf(id);
      save(id, {
        case: touched(dispute.status === 'closed' ? dispute : moved(dispute, 'closed', now())),
        outcome: {
          ...outcomeRecord.allow(values),
          caseId: id,
          currency: dispute.currency,
          closedAt: closingTime(dispute, outcome, values, now()),
        },
      });
    },

    deleteCase(id) {
      jobs.cancel(id);
      save(id, Object.fromEntries(['case', ...CASE_PARTS].map((type) => [type, null])), [
        jobs.markChange(id),
      ]);
      return jobs.sweep();
    },
  };
}
