import { beingEvaluated } from '../services/cases/status';
import { withAnswer, withDefence, withShare, withSituation } from '../services/decision/choices';
import { withoutOwnOdds } from '../services/decision/odds';

export function createDecisionActions({ now, dossierOf, save }) {
  const deciding =
    (change) =>
    (caseId, ...values) => {
      const edited = { ...change(dossierOf(caseId).dispute, ...values), updatedAt: now() };
      save(caseId, { case: beingEvaluated(edited, now()) });
    };

  return {
    answerQuestion: deciding(withAnswer),
    chooseDefence: deciding(withDefence),
    chooseSituation: deciding(withSituation),
    setShare: deciding(withShare),
    followOdds: deciding(withoutOwnOdds),
    /** For odds that changed with no edit: a date that has come, or new weights. */
    refreshOdds: (caseId) => save(caseId, { case: dossierOf(caseId).dispute }),
  };
}
