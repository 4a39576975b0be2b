import { timelineEvent } from '../records/timelineEvent';
import { sampleCase } from '../services/cases/sample';
import { paperFor } from '../services/packet/paper';
import { linesOf, pageTextOf } from '../services/reading/pageText';
import { readingPath } from '../services/reading/paths';
import { joining } from './joining';

export function createSampleActions(
  { device, read, dossierOf, save },
  jobs,
  { createCase, moveCase, deleteCase, addFile, generatePacket, readPage, addMarks },
) {
  /** Each printer sets a line in its own place, so the line is found by reading, as a merchant's would be. */
  async function outline(job, file, quote) {
    await job.unlessCancelled(readPage(file, 1));
    const reading = read.session().readings[readingPath(file, 1)];
    const line = reading && linesOf(pageTextOf(reading)).find(({ text }) => text === quote);
    if (line) addMarks(file.caseId, file.id, [{ page: 1, kind: 'outline', box: line.outlines[0], quote }]);
  }

  async function addPapers(job, caseId, papers) {
    for (const [index, { name, proves, html, caption, outlined }] of papers.entries()) {
      job.report('Making the sample', index / papers.length);
      const itemIds = proves.map(
        (key) => dossierOf(caseId).items.find(({ templateKey }) => templateKey === key).id,
      );
      const print = () => job.unlessCancelled(device.print(html, paperFor(read.locale.region)));
      const file = await addFile(job, { caseId, itemIds }, name, print, { fields: { caption } });
      if (outlined) await outline(job, file, outlined);
    }
  }

  return {
    /** Builds the sample through the same steps as a real case, packet included. Resolves to its id. */
    createSample: joining(async () => {
      const { details, events, papers } = sampleCase(read.session().today);
      const caseId = device.newId();
      createCase(caseId, details);
      moveCase(caseId, 'fighting');
      save(caseId, {
        events: events.map((event) => timelineEvent.create({ ...event, id: device.newId(), caseId })),
      });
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
