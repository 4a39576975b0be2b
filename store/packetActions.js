import { packetAccess } from '../services/billing/limits';
import { isInPacket } from '../services/evidence/ordering';
import { pathIn, preparedPaths } from '../services/evidence/paths';
import { packetNames } from '../services/packet/names';
import { planPacket } from '../services/packet/plan';
import { progressOf } from '../services/checklist/checklist';
import { Problem } from '../utils/problem';
import { buildPacket } from '../pipeline/packet/buildPacket';
import { CASE_PARTS } from '../records';
import { joining } from './joining';
import { prepareAgain } from '../pipeline/evidence/prepareFile';

const lastVersionOf = ({ dispute, packets }) =>
  Math.max(dispute.lastPacketVersion, packets.at(-1)?.version ?? 0);

export function createPacketActions(core, jobs) {
  const { records, device, read, now, dossierOf, save, settingsChange } = core;

  function checkPacketAllowed(caseId) {
    const access = packetAccess(dossierOf(caseId).dispute, read.settings(), read.isPro());
    if (access === 'needs_pro') throw new Problem('Your free packet was used on another case.', 'needs_pro');
    return access;
  }

  /** Working copies can be made again from the original, so a lost one is no reason to fail. */
  async function restoreWorkingCopies(job, caseId) {
    const present = new Set(await device.files.list(caseId));
    const lacking = dossierOf(caseId).evidence.filter(
      (file) => isInPacket(file) && !preparedPaths(file.prepared).every((path) => present.has(path)),
    );
    for (const { id } of lacking) await prepareAgain(core, job, caseId, id, {});
  }

  async function generate(job, caseId) {
    const access = checkPacketAllowed(caseId);
    if (CASE_PARTS.some((part) => part !== 'outcome' && records.isUnreadable(part, caseId))) {
      throw new Problem('Part of this case could not be read, so its packet would be incomplete.');
    }
    job.report('Getting ready', 0);
    await restoreWorkingCopies(job, caseId);
    const dossier = dossierOf(caseId);
    const plan = planPacket(dossier, {
      businessName: read.settings().businessName,
      region: read.locale.region,
      today: read.session().today,
    });
    const { review, uploadCopy } = await buildPacket(plan, device, job);

    job.report('Saving', 0.95);
    const id = device.newId();
    const [filePath, uploadPath] = ['review', 'upload'].map((copy) => pathIn(caseId, `${id}-${copy}.pdf`));
    await device.files.write(filePath, review.bytes);
    await device.files.write(uploadPath, uploadCopy.bytes);
    job.check();

    const { dispute, packets } = dossierOf(caseId);
    const version = lastVersionOf({ dispute, packets }) + 1;
    const { total, done } = progressOf(dossier.items);
    const packet = {
      id,
      caseId,
      version,
      filePath,
      pageCount: review.pageCount,
      uploadPath,
      uploadPageCount: uploadCopy.pageCount,
      uploadByteSize: uploadCopy.bytes.length,
      names: packetNames(dossier.dispute),
      fingerprint: plan.fingerprint,
      missingRequired: total - done,
      generatedAt: now(),
    };
    const spent = { ...read.settings(), packetWorkflowsUsed: 1, freePacketCaseId: caseId };
    save(caseId, { packets: [...packets, packet] }, access === 'spends_free' ? [settingsChange(spent)] : []);
  }

  const withCopy = (hand) => async (packet, copy) => {
    const path = copy === 'review' ? packet.filePath : packet.uploadPath;
    if ((await device.files.sizeOf(path)) === null)
      throw new Problem('That PDF is missing from this device. Generate it again.');
    await hand(path, packet.names[copy]);
  };

  return {
    checkPacketAllowed,
    generatePacket: joining((caseId) => jobs.run([caseId], (job) => generate(job, caseId))),
    /** `copy` is 'review' or 'upload'. */
    openPacket: withCopy(device.sharing.openPdf),
    sharePacket: withCopy(device.sharing.sharePdf),
    deletePacket(caseId, id) {
      const dossier = dossierOf(caseId);
      const parts = {
        case: { ...dossier.dispute, lastPacketVersion: lastVersionOf(dossier) },
        packets: dossier.packets.filter((packet) => packet.id !== id),
      };
      save(caseId, parts, [jobs.markChange(caseId)]);
      return jobs.sweep();
    },
  };
}
