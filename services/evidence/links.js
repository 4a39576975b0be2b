import { isOwnItem, itemsLinkedTo } from '../checklist/checklist';
import { guidanceFor } from '../checklist/guidance';

/** The item that makes a file the merchant's own reading, such as the bank's claim, if there is one. */
export const privateItemOf = (file, items) =>
  itemsLinkedTo(items, file.id).find((item) => guidanceFor(item).forMerchant);

/** Such a file is switched off, and unlinking it does not switch it back on. */
export const withPrivateFilesOut = (evidence, items) =>
  evidence.map((file) => (file.included && privateItemOf(file, items) ? { ...file, included: false } : file));

/** Answering a checklist's question with a file that proved nothing so far means that it should print. */
export const isFirstUse = (items, itemId, evidenceId) =>
  !itemsLinkedTo(items, evidenceId).length && !isOwnItem(items.find(({ id }) => id === itemId));
