import { settingsRecord } from '../records/settings';
import { withDefaultCurrency } from '../services/cases/rates';
import { createCaseActions } from './caseActions';
import { createChecklistActions } from './checklistActions';
import { createCore } from './core';
import { createEvidenceActions } from './evidenceActions';
import { createExportActions } from './exportActions';
import { createFileJobs } from '../pipeline/fileJobs';
import { createInboxActions } from './inboxActions';
import { createIntake } from '../pipeline/evidence/intake';
import { createReader } from '../pipeline/reading/reader';
import { createCopyActions } from './copyActions';
import { createDecisionActions } from './decisionActions';
import { createErrorLogActions } from './errorLogActions';
import { createMarkActions } from './markActions';
import { createNotAddedActions } from './notAddedActions';
import { createPacketActions } from './packetActions';
import { createPickActions } from './pickActions';
import { createPlanActions } from './planActions';
import { createReadingActions } from './readingActions';
import { createRestoreActions } from './restoreActions';
import { createReuseActions } from './reuseActions';
import { createSampleActions } from './sampleActions';
import { createTextActions } from './textActions';
import { keepTime, timeAt } from './ticking';
import { createTimelineActions } from './timelineActions';

/** The app without its screens. Storage, the device, billing and the clock are passed in. */
export function createStore({ records, device, clock, createBilling }) {
  const core = createCore({ records, device, clock });
  const { read, setSession, settingsChange } = core;
  const jobs = createFileJobs(core);
  const intake = createIntake(core);
  const { pickEvidence, resumeInterruptedPick, forgetPick } = createPickActions(core, jobs, intake);
  const { collectArrivals, ...inbox } = createInboxActions(core, jobs, intake);
  const { dismissNotAdded, reportUnfinishedImport } = createNotAddedActions(core);
  const cases = createCaseActions(core, jobs);
  const { refreshEntitlement, ...plan } = createPlanActions(core, createBilling);
  const reader = createReader(core, jobs);
  const marks = createMarkActions(core, jobs);
  const packets = createPacketActions(core, jobs, reader);

  const collectWaitingFiles = () => Promise.allSettled([resumeInterruptedPick(), collectArrivals()]);

  /** Finishes what the last run left, once the first screen is up. Scratch goes last: a pick may still be in it. */
  async function tidyUp() {
    await jobs.sweep();
    const pick = records.get('pick');
    await collectWaitingFiles();
    forgetPick(pick);
    await jobs.enqueue(() => !records.get('pick') && device.files.clearScratch()).catch(() => {});
  }

  async function open() {
    setSession({ phase: 'opening' });
    try {
      await records.open(device.files.removeAll);
    } catch (openError) {
      setSession({ phase: 'failed', openError });
      return;
    }
    reportUnfinishedImport();
    setSession({ phase: 'ready' });
    refreshEntitlement();
    await tidyUp();
  }

  /** Deadlines and the plan are read against the clock, so they are refreshed whenever the app is seen again. */
  function wake() {
    setSession(timeAt(clock()));
    if (read.session().phase !== 'ready') return undefined;
    refreshEntitlement();
    return collectWaitingFiles();
  }

  const actions = {
    ...cases,
    ...packets,
    ...inbox,
    ...createChecklistActions(core),
    ...createTimelineActions(core),
    ...createEvidenceActions(core, jobs, intake),
    ...createErrorLogActions(core),
    ...createTextActions(core, jobs, intake),
    ...marks,
    ...createReadingActions(core, reader),
    ...createDecisionActions(core),
    ...createCopyActions(core, jobs, cases),
    ...createReuseActions(core, jobs, intake),
    ...createExportActions(core, jobs),
    ...createRestoreActions(core, jobs),
    ...plan,
    ...createSampleActions(core, jobs, {
      ...cases,
      ...packets,
      ...intake,
      ...marks,
      readPage: reader.readPage,
    }),
    pickEvidence,
    open,
    wake,
    newId: device.newId,
    uriOf: device.files.uriOf,
    copyText: device.copyText,
    openSystemSettings: device.openSettings,
    cancelJob: jobs.cancel,
    dismissNotAdded,
    retrySave: () => records.flush().then(jobs.sweep),
    updateSettings: (changes) =>
      records.put([settingsChange({ ...read.settings(), ...settingsRecord.allow(changes) })]),
    setDefaultCurrency: (currency) =>
      records.put([settingsChange(withDefaultCurrency(read.settings(), currency))]),

    async deleteAllData() {
      setSession({ phase: 'opening', notAdded: null });
      jobs.cancel();
      device.engine.reset();
      await jobs
        .enqueue(() => records.erase(device.files.removeAll))
        .then(
          () => setSession({ phase: 'ready' }),
          (openError) => setSession({ phase: 'failed', openError }),
        );
    },
  };

  let hasStarted = false;

  return {
    read,
    actions,
    subscribe: core.subscribe,
    /** Opens the data, the first time, and listens to the device. Returns a function that stops listening. */
    start() {
      const stops = [device.arrivals.watch(wake), device.onForeground(wake), keepTime(core)];
      if (hasStarted) wake();
      else open();
      hasStarted = true;
      return () => stops.forEach((stop) => stop());
    },
  };
}
