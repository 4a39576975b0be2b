import { caseRecord } from './case';
import { checklistItem } from './checklistItem';
import { declareList } from './declare';
import { entitlementRecord } from './entitlement';
import { evidenceItem } from './evidenceItem';
import { heldFile } from './heldFile';
import { listedCase } from './listedCase';
import { loggedError } from './loggedError';
import { outcomeRecord } from './outcome';
import { packetRecord } from './packet';
import { pickRecord } from './pick';
import { settingsRecord } from './settings';
import { timelineEvent } from './timelineEvent';
import { unfinishedImport } from './unfinishedImport';

/** What each type of key holds. One that `isCopy` of others is made again if it cannot be read. */
export const RECORD_TYPES = {
  case: caseRecord,
  checklist: declareList(checklistItem),
  events: declareList(timelineEvent),
  evidence: declareList(evidenceItem),
  packets: declareList(packetRecord),
  outcome: outcomeRecord,
  settings: settingsRecord,
  entitlement: entitlementRecord,
  inbox: declareList(heldFile),
  pick: pickRecord,
  unfinishedImport,
  errors: declareList(loggedError),
  listing: { ...declareList(listedCase), isCopy: true },
};

/** The types that belong to a case, beside the case itself. Together they make its dossier. */
export const CASE_PARTS = ['checklist', 'events', 'evidence', 'packets', 'outcome'];
