import { caseRecord } from '../records/case';
import { outcomeRecord } from '../records/outcome';
import { FREE_ACTIVE_CASES, hasRoomForCase } from '../services/billing/limits';
import { editedCase, newCase } from '../services/cases/caseChanges';
import { withRate } from '../services/cases/rates';
import { isActive, moved } from '../services/cases/status';
import { fitChecklist } from '../services/checklist/checklist';
import { Problem } from '../utils/problem';
import { CASE_PARTS } from '../records';

const SHAPES_CHECKLIST = ['reasonCategory', 'productType', 'defences'];

export function createCaseActions(core, jobs) {
  const { records, device, read, now, dossierOf, save, settingsChange } = core;

  const touched = (dispute) => ({ ...dispute, updatedAt: now() });

  function checkRoomForCase() {
    if (!hasRoomForCase(read.cases(), read.isPro()))
      throw new Problem(`The free plan holds ${FREE_ACTIVE_CASES} active cases.`, 'needs_pro');
  }

  function withChecklist(dossier, dispute) {
    const isReshaped = SHAPES_CHECKLIST.some((field) => dispute[field] !== dossier.dispute[field]);
    return {
      case: touched(dispute),
      ...(isReshaped && { checklist: fitChecklist(dossier.items, dispute, device.newId) }),
    };
  }

  return {
    checkRoomForCase,

    loadCase: (id) => records.load(CASE_PARTS, id),

    loadOutcomes: () => records.load(['outcome']),

    /** The editor chooses the id, so a double tap on Save makes one case. */
    createCase(id, details) {
      if (records.get('case', id)) return;
      const dispute = newCase(id, details, read.settings(), now());
      if (dispute.isRealCase) checkRoomForCase();
      save(id, { case: dispute, checklist: fitChecklist([], dispute, device.newId) });
    },

    editCase(id, { recoveredMinor, ...details }) {
      const dossier = dossierOf(id);
      const dispute = editedCase(dossier.dispute, details, read.settings());
      const outcome = recoveredMinor !== undefined && {
        ...dossier.outcome,
        recoveredMinor,
        currency: dispute.currency,
      };
      save(id, { ...withChecklist(dossier, dispute), ...(outcome && { outcome }) });
    },

    setDecisionInput(id, field, value) {
      const { dispute } = dossierOf(id);
      const edited = {
        ...dispute,
        ...caseRecord.allow({ [field]: value }),
        setByMerchant: [...new Set([...dispute.setByMerchant, field])],
      };
      const remembersRate = field === 'laborRateMinor' && dispute.asksForRate;
      save(
        id,
        { case: touched(dispute.status === 'draft' ? moved(edited, 'evaluating', now()) : edited) },
        remembersRate ? [settingsChange(withRate(read.settings(), dispute.currency, value))] : [],
      );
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
      const isCorrection = dispute.status === 'closed';
      save(id, {
        case: touched(isCorrection ? dispute : moved(dispute, 'closed', now())),
        outcome: {
          ...outcomeRecord.allow(values),
          caseId: id,
          currency: dispute.currency,
          closedAt: (isCorrection && outcome?.closedAt) || now(),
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
