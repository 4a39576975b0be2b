import { CASE_PARTS } from '../records';
import { settingsRecord } from '../records/settings';
import { hasPro, NO_ENTITLEMENT } from '../services/billing/limits';
import { changesListing } from '../services/cases/listing';
import { INBOX } from '../services/evidence/paths';
import { isCurrency } from '../utils/currencies';
import { Problem } from '../utils/problem';
import { keptInStep } from './keepInStep';
import { refreshListing } from './listing';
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
    /** For the list, which at start has only the active cases, in brief. */
    listedCases: () => (records.hasAllCases() ? read.cases() : records.get('listing')),
    hasAllCases: records.hasAllCases,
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
    save(caseId, parts, others = []) {
      const before = records.get('case', caseId);
      const all = Object.entries(keptInStep({ records, device, read }, caseId, parts));
      records.put([...all.map(([type, value]) => [type, caseId, value]), ...others]);
      if (changesListing(before, records.get('case', caseId))) refreshListing(records);
    },
    settingsChange: (settings) => ['settings', null, settings],
  };
}
