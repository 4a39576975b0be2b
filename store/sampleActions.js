import { sampleCase } from '../services/cases/sample';
import { paperFor } from '../services/packet/paper';
import { joining } from './joining';

export function createSampleActions(
  { device, read, dossierOf, save },
  jobs,
  { createCase, moveCase, deleteCase, addFile, generatePacket },
) {
  async function addPapers(job, caseId, papers) {
    for (const [index, { name, proves, html }] of papers.entries()) {
      job.report('Making the sample', index / papers.length);
      const itemIds = proves.map(
        (key) => dossierOf(caseId).items.find(({ templateKey }) => templateKey === key).id,
      );
      await addFile(job, { caseId, itemIds }, name, () =>
        job.unlessCancelled(device.print(html, paperFor(read.locale.region))),
      );
    }
  }

  return {
    /** Builds the sample through the same steps as a real case, packet included. Resolves to its id. */
    createSample: joining(async () => {
      const { details, events, papers } = sampleCase(read.session().today);
      const caseId = device.newId();
      createCase(caseId, details);
      moveCase(caseId, 'fighting');
      save(caseId, { events: events.map((event) => ({ ...event, id: device.newId(), caseId })) });
      try {
        await jobs.run([caseId], (job) => addPapers(job, caseId, papers));
        await generatePacket(caseId);
      } catch (error) {
        if (error.code !== 'cancelled') await deleteCase(caseId);
        throw error;
      }
      return caseId;
    }),
  };
}
