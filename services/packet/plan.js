import MurmurHash3 from 'imurmurhash';

import { printKeyOf } from '../evidence/copyKeys';
import { contentsOf } from './contents';
import { noteOf } from './exhibits';
import { paperFor } from './paper';
import { uploadLimitOf } from './uploadLimits';

export const withoutChecklist = (contents) => ({ ...contents, checklist: [] });

/** What a packet would hold, from the records alone. `made` is the latest packet if it holds just that. */
export function planPacket(dossier, { businessName, region, today }) {
  const contents = contentsOf(dossier, businessName, today);
  const limit = uploadLimitOf(dossier.dispute);
  const exhibits = contents.exhibits.map(({ id, letter, caption }) => {
    const file = dossier.evidence.find((other) => other.id === id);
    return { id, letter, caption, file, note: noteOf(file), key: `${id} ${printKeyOf(file)}` };
  });
  const printed = [contents, exhibits.map(({ key }) => key), limit.bytes, limit.pages];
  const fingerprint = new MurmurHash3(JSON.stringify(printed)).result();
  const latest = dossier.packets.at(-1);
  const made = latest?.fingerprint === fingerprint ? latest : null;
  return { contents, exhibits, paper: paperFor(region), limit, fingerprint, made };
}

export function excessOf({ pageCount, byteSize }, limit) {
  const isOverPages = pageCount > (limit.pages ?? Infinity);
  const isOverBytes = byteSize > limit.bytes;
  return { isOverPages, isOverBytes, isOver: isOverPages || isOverBytes };
}

export const sizeOf = (packet) => ({ pageCount: packet.uploadPageCount, byteSize: packet.uploadByteSize });

/** 'ready', 'over' its upload limit, or 'outOfDate'. */
export function standingOf(packet, { fingerprint, limit }) {
  if (packet.fingerprint !== fingerprint) return 'outOfDate';
  return excessOf(sizeOf(packet), limit).isOver ? 'over' : 'ready';
}

/** Whether an earlier packet may show what has since been covered, cropped or removed. Format 1's name no exhibits. */
export const mayShowMore = ({ exhibitKeys, uploadFrontPages }, { exhibits }) =>
  uploadFrontPages
    ? exhibitKeys.some((key) => !exhibits.some((exhibit) => exhibit.key === key))
    : exhibits.some(({ file }) => file.marks.length > 0);
