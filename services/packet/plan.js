import { contentsOf, fingerprintOf } from './contents';
import { fitLevels, guessFrontPages, guessOverhead } from './fit';
import { paperFor } from './paper';
import { sheetsOf } from './sheets';
import { uploadLimitOf } from './uploadLimits';

export const withoutChecklist = (contents) => ({ ...contents, checklist: [] });

/** A packet before printing. Its size is the upload copy's: a guess until this very packet has been made. */
export function planPacket(dossier, { businessName, region, today }) {
  const contents = contentsOf(dossier, businessName, today);
  const paper = paperFor(region);
  const limit = uploadLimitOf(dossier.dispute);
  const sheets = sheetsOf(contents.exhibits, paper);
  const guessedPages = guessFrontPages(withoutChecklist(contents), paper) + sheets.length;
  const overhead = guessOverhead(guessedPages);
  const { levels, bytes } = fitLevels(contents.exhibits, limit.bytes - overhead);
  const fingerprint = fingerprintOf(contents, limit);
  const made = dossier.packets.findLast((packet) => packet.fingerprint === fingerprint);
  const pageCount = made?.uploadPageCount ?? guessedPages;
  const byteSize = made?.uploadByteSize ?? bytes + overhead;
  return {
    contents,
    paper,
    limit,
    sheets,
    levels,
    fingerprint,
    isMeasured: Boolean(made),
    pageCount,
    byteSize,
    isOverPages: limit.pages !== null && pageCount > limit.pages,
    isOverBytes: byteSize > limit.bytes,
  };
}
