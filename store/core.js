import { CASE_PARTS } from '../records';
import { settingsRecord } from '../records/settings';
import { hasPro, NO_ENTITLEMENT } from '../services/billing/limits';
import { INBOX } from '../services/evidence/paths';
import { isCurrency } from '../utils/currencies';
import { Problem } from '../utils/problem';
import { keptInStep } from './keepInStep';
import { timeAt } from './ticking';

const NONE = Object.freeze([]);

/** What every group of actions shares: reading records, and the state that is never saved. */
export function createCore({ records, device, clock }) {
  const locale = device.readLocale();
  const listeners = new Set();
  const notify = () => listeners.forEach((listener) => listener());
  records.subscribe(notify);
  let session = {
    phase: 'opening',
    openError: null,
    ...timeAt(clock()),
    job: null,
    notAdded: null,
    readings: {},
  };
  let lastDossier = {};

  const defaults = settingsRecord.create({
    defaultCurrency: isCurrency(locale.currency) ? locale.currency : 'USD',
  });

  /** A case with all its records; undefined until loaded. The same object is returned until one changes. */
  function dossier(id) {
    const dispute = records.get('case', id);
    if (!dispute || !CASE_PARTS.every((part) => records.isLoaded(part, id))) return undefined;
    const list = (part) => records.get(part, id) ?? NONE;
    const current = {
      dispute,
      items: list('checklist'),
      events: list('events'),
      evidence: list('evidence'),
      packets: list('packets'),
      outcome: records.get('outcome', id),
    };
    if (Object.keys(current).some((part) => current[part] !== lastDossier[part])) lastDossier = current;
    return lastDossier;
  }

  const read = {
    locale,
    dossier,
    session: () => session,
    settings: () => records.get('settings') ?? defaults,
    entitlement: () => records.get('entitlement') ?? NO_ENTITLEMENT,
    isPro: () => hasPro(read.entitlement(), clock()),
    cases: () => records.all('case'),
    outcomes: () => records.all('outcome'),
    inbox: () => records.get('inbox') ?? NONE,
    hasRefusedShare: () => session.notAdded?.folder === INBOX,
    saveError: records.saveError,
    unreadableCount: records.unreadableCount,
    isUnreadable: records.isUnreadable,
    /** Whether a record that names this case's files is unreadable. */
    hasUnknownFiles: (caseId) =>
      ['case', 'evidence', 'packets'].some((type) => records.isUnreadable(type, caseId)),
  };

  return {
    records,
    device,
    clock,
    read,
    now: () => clock().toISOString(),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setSession(changes) {
      session = { ...session, ...changes };
      notify();
    },
    dossierOf(id) {
      const found = dossier(id);
      if (!found) throw new Problem('That case no longer exists.', 'cancelled');
      return found;
    },
    /** Saves new values for some of a case's parts, and any other changes, as one. */
    save: (caseId, parts, others = []) =>
      records.put([
        ...Object.entries(keptInStep({ records, device, read }, caseId, parts)).map(([type, value]) => [
          type,
          caseId,
          value,
        ]),
        ...others,
      ]),
    settingsChange: (settings) => ['settings', null, settings],
  };
}
