import { clip } from '../../utils/text';
import { EXTENSIONS } from '../evidence/fileTypes';

export const APP_NAME = 'chargeback-dispute-workspace';
export const RECORDS_NAME = 'records.json';

/** The list in records.json that holds each type of record. */
export const LIST_NAMES = {
  case: 'cases',
  checklist: 'checklistItems',
  events: 'timelineEvents',
  evidence: 'evidenceItems',
  packets: 'packets',
  outcome: 'outcomes',
};

/** A name that no file system reads as a path, a device or an option. */
const safeName = (text) =>
  clip(text.replace(/[\s\x00-\x1F\x7F<>:"/\\|?*\u202A-\u202E\u2066-\u2069]+/g, ' '), 40).replace(
    /^[\s.-]+|[\s.]+$/g,
    '',
  ) || 'untitled';

const numbered = (index, digits) => String(index + 1).padStart(digits, '0');

function filesOfCase({ dispute, evidence, packets }, position) {
  const folder = `cases/${numbered(position, 4)} ${safeName(dispute.title)}`;
  return [
    ...evidence.flatMap(({ relativePath, textPath, fileName, mimeType }, index) => {
      const name = `${numbered(index, 2)} ${safeName(fileName.replace(/\.\w{3,4}$/, ''))}`;
      const original = [relativePath, `${folder}/evidence/${name}.${EXTENSIONS[mimeType]}`];
      return textPath ? [original, [textPath, `${folder}/texts/${name}.txt`]] : [original];
    }),
    ...packets.flatMap(({ version, filePath, uploadPath }) => [
      [filePath, `${folder}/packets/v${version} review draft.pdf`],
      [uploadPath, `${folder}/packets/v${version} upload copy.pdf`],
    ]),
  ];
}

/** Pairs of a private path and its name in the archive, for every original and packet that a record names. */
export const archiveNames = (dossiers) => dossiers.flatMap(filesOfCase);

export const recordsJson = ({ byType, names, missing, ...others }) =>
  JSON.stringify({
    app: APP_NAME,
    ...others,
    ...Object.fromEntries(Object.entries(LIST_NAMES).map(([type, name]) => [name, byType(type).flat()])),
    files: Object.fromEntries(names),
    missingFiles: missing,
  });
