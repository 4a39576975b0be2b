import { hasPro, NO_ENTITLEMENT } from '../services/billing/limits';
import { INBOX } from '../services/evidence/paths';
import { isCurrency } from '../utils/currencies';
import { toDay } from '../utils/dates';
import { Problem } from '../utils/problem';

export const CASE_PARTS = ['checklist', 'events', 'evidence', 'packets', 'outcome'];

const NONE = Object.freeze([]);

/** What every group of actions shares: reading records, and the state that is never saved. */
export function createCore({ records, device, clock }) {
  const locale = device.readLocale();
  const listeners = new Set();
  const notify = () => listeners.forEach((listener) => listener());
  records.subscribe(notify);
  let session = { phase: 'opening', openError: null, today: toDay(clock()), job: null, refusals: null };
  let lastFile = {};

  const defaults = {
    laborRateMinor: 0,
    defaultCurrency: isCurrency(locale.currency) ? locale.currency : 'USD',
    otherRates: {},
    businessName: '',
    disclaimerAccepted: false,
    packetWorkflowsUsed: 0,
    freePacketCaseId: null,
  };

  /** A case with all its records; undefined until loaded. The same object is returned until one changes. */
  function caseFile(id) {
    const dispute = records.get('case', id);
    if (!dispute || !CASE_PARTS.every((part) => records.isLoaded(part, id))) return undefined;
    const list = (part) => records.get(part, id) ?? NONE;
    const file = {
      dispute,
      items: list('checklist'),
      events: list('events'),
      evidence: list('evidence'),
      packets: list('packets'),
      outcome: records.get('outcome', id),
    };
    if (Object.keys(file).some((part) => file[part] !== lastFile[part])) lastFile = file;
    return lastFile;
  }

  const read = {
    locale,
    caseFile,
    session: () => session,
    settings: () => records.get('settings') ?? defaults,
    entitlement: () => records.get('entitlement') ?? NO_ENTITLEMENT,
    isPro: () => hasPro(read.entitlement(), clock()),
    cases: () => records.all('case'),
    outcomes: () => records.all('outcome'),
    inbox: () => records.get('inbox') ?? NONE,
    hasRefusedShare: () => session.refusals?.folder === INBOX,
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
    fileOf(id) {
      const file = caseFile(id);
      if (!file) throw new Problem('That case no longer exists.', 'cancelled');
      return file;
    },
    /** Saves new values for some of a case's parts, and any other changes, as one. */
    save: (caseId, parts, others = []) =>
      records.put([...Object.entries(parts).map(([type, value]) => [type, caseId, value]), ...others]),
    settingsChange: (settings) => ['settings', null, settings],
  };
}
