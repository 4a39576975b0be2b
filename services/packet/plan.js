import { contentsOf, fingerprintOf } from './contents';
import { fitLevels, guessFrontPages, guessOverhead } from './fit';
import { paperFor } from './paper';
import { sheetsOf } from './sheets';
import { uploadLimitOf } from './uploadLimits';

export const withoutChecklist = (contents) => ({ ...contents, checklist: [] });

/** Everything about a packet that can be known before printing it, with the upload copy's likely size. */
export function planPacket(file, { businessName, region, today }) {
  const contents = contentsOf(file, businessName, today);
  const paper = paperFor(region);
  const limit = uploadLimitOf(file.dispute);
  const sheets = sheetsOf(contents.exhibits, paper);
  const pageCount = guessFrontPages(withoutChecklist(contents), paper) + sheets.length;
  const overhead = guessOverhead(pageCount);
  const { levels, bytes } = fitLevels(contents.exhibits, limit.bytes - overhead);
  return {
    contents,
    paper,
    limit,
    sheets,
    levels,
    overhead,
    pageCount,
    byteSize: bytes + overhead,
    fingerprint: fingerprintOf(contents, limit),
  };
}
