import { createIntake } from '../pipeline/evidence/intake';
import { createFileJobs } from '../pipeline/fileJobs';
import { createReader } from '../pipeline/reading/reader';
import { createCaseActions } from './caseActions';
import { createChecklistActions } from './checklistActions';
import { createCopyActions } from './copyActions';
import { createCore } from './core';
import { createDecisionActions } from './decisionActions';
import { createErrorLogActions } from './errorLogActions';
import { createEvidenceActions } from './evidenceActions';
import { createExportActions } from './exportActions';
import { createInboxActions } from './inboxActions';
import { createLifecycle } from './lifecycle';
import { createMarkActions } from './markActions';
import { createNotAddedActions } from './notAddedActions';
import { createPacketActions } from './packetActions';
import { createPickActions } from './pickActions';
import { createPlanActions } from './planActions';
import { createReadingActions } from './readingActions';
import { createRestoreActions } from './restoreActions';
import { createReuseActions } from './reuseActions';
import { createSampleActions } from './sampleActions';
import { createSettingsActions } from './settingsActions';
import { createTextActions } from './textActions';
import { createTimelineActions } from './timelineActions';

/** The app without its screens. Storage, the device, billing and the clock are passed in. */
export function createStore({ records, device, clock, createBilling }) {
  const core = createCore({ records, device, clock });
  const jobs = createFileJobs(core);
  const intake = createIntake(core);
  const reader = createReader(core, jobs);
  const { pickEvidence, ...picks } = createPickActions(core, jobs, intake);
  const { collectArrivals, ...inbox } = createInboxActions(core, jobs, intake);
  const { dismissNotAdded, reportUnfinishedImport } = createNotAddedActions(core);
  const { refreshEntitlement, ...plan } = createPlanActions(core, createBilling);
  const { start, ...lifecycle } = createLifecycle(core, jobs, {
    ...picks,
    collectArrivals,
    reportUnfinishedImport,
    refreshEntitlement,
  });
  const cases = createCaseActions(core, jobs);
  const marks = createMarkActions(core, jobs);
  const packets = createPacketActions(core, jobs, reader);

  const actions = {
    ...lifecycle,
    ...cases,
    ...createCopyActions(core, jobs, cases),
    ...createDecisionActions(core),
    ...createChecklistActions(core),
    ...createTimelineActions(core),
    ...createEvidenceActions(core, jobs),
    ...createTextActions(core, jobs, intake),
    ...createReuseActions(core, jobs, intake),
    ...createReadingActions(core, reader),
    ...inbox,
    ...marks,
    ...packets,
    ...createSampleActions(core, jobs, {
      ...cases,
      ...packets,
      ...intake,
      ...marks,
      readPage: reader.readPage,
    }),
    ...createExportActions(core, jobs),
    ...createRestoreActions(core, jobs),
    ...createSettingsActions(core),
    ...createErrorLogActions(core),
    ...plan,
    pickEvidence,
    dismissNotAdded,
    newId: device.newId,
    uriOf: device.files.uriOf,
    copyText: device.copyText,
    openSystemSettings: device.openSettings,
    cancelJob: jobs.cancel,
    retrySave: () => records.flush().then(jobs.sweep),
  };

  return { read: core.read, actions, subscribe: core.subscribe, start };
}
