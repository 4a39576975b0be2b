import { listOf } from '../../utils/words';
import { awaitsResponse } from '../cases/status';
import { printedPagesOf } from '../evidence/choices';
import { isInPacket, lettersOf } from '../evidence/ordering';

// More than any packet holds. The rest of a long file waits until it is cut down, or a packet is made of it.
const MOST_PAGES_AHEAD = 20;

/** The pages that are read without being asked for. A case that was already sent is left as it was. */
export const pagesToReadAhead = (file, dispute) =>
  file.included && awaitsResponse(dispute) ? printedPagesOf(file).slice(0, MOST_PAGES_AHEAD) : [];

export const isChecked = (file, page) =>
  file.readPages[page]?.rotation === file.rotation && file.readPages[page].isRead;

/** The pages that print and have not been checked for card numbers as they are turned. */
export const pagesToCheck = (file) => printedPagesOf(file).filter((page) => !isChecked(file, page));

export const hasPagesToCheck = (evidence) =>
  evidence.filter(isInPacket).some((file) => pagesToCheck(file).length > 0);

const failedPagesOf = (file) => printedPagesOf(file).filter((page) => file.readPages[page]?.isRead === false);

export const namePages = (pages) => `${pages.length > 1 ? 'Pages' : 'Page'} ${listOf(pages.map(String))}`;

export const CHECK_YOURSELF = 'Look for card numbers and private details yourself.';

/** For the warnings before a packet is sent. */
export function unreadNotes({ evidence }) {
  const letters = lettersOf(evidence);
  return evidence.filter(isInPacket).flatMap((file) => {
    const pages = failedPagesOf(file);
    const part = file.pageCount > 1 ? `${namePages(pages)} of ` : '';
    const text = `${part}Exhibit ${letters.get(file.id)} could not be read. ${CHECK_YOURSELF}`;
    return pages.length ? [{ evidenceId: file.id, text }] : [];
  });
}
