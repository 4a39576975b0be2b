import { workingCopiesOf } from '../pipeline/evidence/workingCopies';
import { buildPacket } from '../pipeline/packet/buildPacket';
import { buildPicturePages, buildSlotFiles } from '../pipeline/packet/formFiles';
import { measureForPreview } from '../pipeline/packet/measure';
import { CASE_PARTS } from '../records';
import { packetAccess } from '../services/billing/limits';
import { progressOf } from '../services/checklist/checklist';
import { pathIn } from '../services/evidence/paths';
import { sourceOfCopy } from '../services/packet/copies';
import { packetNames } from '../services/packet/names';
import { planPacket } from '../services/packet/plan';
import { toBase64 } from '../utils/base64';
import { Problem } from '../utils/problem';
import { joining } from './joining';

const lastVersionOf = ({ dispute, packets }) =>
  Math.max(dispute.lastPacketVersion, packets.at(-1)?.version ?? 0);

export function createPacketActions(core, jobs, reader) {
  const { records, device, read, now, dossierOf, save, settingsChange } = core;
  const copies = workingCopiesOf(core);

  const planOf = (dossier) =>
    planPacket(dossier, {
      businessName: read.settings().businessName,
      region: read.locale.region,
      today: read.session().today,
    });

  function checkPacketAllowed(caseId) {
    const access = packetAccess(dossierOf(caseId).dispute, read.settings(), read.isPro());
    if (access === 'needs_pro') throw new Problem('Your free packet was used on another case.', 'needs_pro');
    return access;
  }

  async function generate(job, caseId) {
    const access = checkPacketAllowed(caseId);
    if (CASE_PARTS.some((part) => part !== 'outcome' && records.isUnreadable(part, caseId))) {
      throw new Problem('Part of this case could not be read, so its packet would be incomplete.');
    }
    job.report('Getting ready', 0);
    await reader.readChosenPages(caseId, job);
    const dossier = dossierOf(caseId);
    const plan = planOf(dossier);
    const { review, upload, frontPages, pictureBytes } = await buildPacket(plan, { device, copies, job });

    job.report('Saving', 0.95);
    const id = device.newId();
    const [filePath, uploadPath] = ['review', 'upload'].map((copy) => pathIn(caseId, `${id}-${copy}.pdf`));
    await device.files.write(filePath, review.bytes);
    await device.files.write(uploadPath, upload.bytes);
    job.check();

    const { total, done } = progressOf(dossier.items);
    const packet = {
      id,
      caseId,
      version: lastVersionOf(dossierOf(caseId)) + 1,
      filePath,
      pageCount: review.pageCount,
      uploadPath,
      uploadPageCount: upload.pageCount,
      uploadByteSize: upload.bytes.length,
      uploadFrontPages: frontPages,
      uploadPictureBytes: pictureBytes,
      names: packetNames(dossier.dispute),
      fingerprint: plan.fingerprint,
      exhibitKeys: plan.exhibits.map(({ key }) => key),
      missingRequired: total - done,
      generatedAt: now(),
    };
    const spent = { ...read.settings(), packetWorkflowsUsed: 1, freePacketCaseId: caseId };
    const packets = [...dossierOf(caseId).packets, packet];
    save(caseId, { packets }, access === 'spends_free' ? [settingsChange(spent)] : []);
  }

  /** `copy` is 'review' or 'upload'. */
  async function presentCopy(packet, copy) {
    const source = sourceOfCopy(packet, copy);
    if ((await device.files.sizeOf(source.path)) === null)
      throw new Problem('That PDF is missing from this device. Generate it again.');
    return source;
  }

  // Held by the packet's record, so they are made once and go when it does.
  const formFiles = new WeakMap();

  async function formFilesOf(caseId, request, build) {
    const dossier = dossierOf(caseId);
    const plan = planOf(dossier);
    if (!plan.made)
      throw new Problem(
        'The case has changed since its PDF was made. Generate it again first.',
        'out_of_date',
      );
    const key = JSON.stringify(request);
    const made = await jobs.run([caseId], async (job) => {
      const held = formFiles.get(plan.made);
      return held?.key === key ? held : { key, files: await build(plan, dossier, { device, copies, job }) };
    });
    formFiles.set(plan.made, made);
    return made.files;
  }

  return {
    checkPacketAllowed,
    measurePacket: (plan, signal) => measureForPreview(plan, copies, signal),
    readForPacket: (caseId) => jobs.run([caseId], (job) => reader.readChosenPages(caseId, job)),
    generatePacket: joining((caseId) => jobs.run([caseId], (job) => generate(job, caseId))),

    sharePacket: async (packet, copy) =>
      device.sharing.sharePdf((await presentCopy(packet, copy)).path, packet.names[copy]),
    packetPages: async (packet, copy, signal) =>
      (await device.engine.inspect(await presentCopy(packet, copy), { signal })).pages,
    /** Resolves to an address that an Image can load. */
    async drawPacketPage(packet, copy, { page, width }, signal) {
      const { bytes } = await device.engine.draw(sourceOfCopy(packet, copy), { page, width }, { signal });
      return `data:image/jpeg;base64,${toBase64(bytes)}`;
    },

    makeSlotFiles: (caseId, slots) =>
      formFilesOf(caseId, slots, (plan, { dispute }, tools) => buildSlotFiles(plan, slots, dispute, tools)),
    makePicturePages: (caseId) =>
      formFilesOf(caseId, 'pictures', (plan, _, tools) => buildPicturePages(plan, tools)),
    shareFormFile: device.sharing.shareBytes,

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
