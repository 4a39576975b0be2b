// Every path is relative to the private folder and made of generated names.
import { isReadingOf } from '../reading/paths';
import { keyOf, REQUESTS } from './copyKeys';

export const INBOX = 'inbox';

export const pathIn = (folder, name) => `${folder}/${name}`;

/** How the name of everything that belongs to a file begins. */
export const stemOf = ({ relativePath }) => relativePath.replace(/\.\w+$/, '');

/** What cannot be made again: the original, and the text that it was typeset from. */
export const ownPathsOf = ({ relativePath, textPath }) => [relativePath, textPath].filter(Boolean);

export const factsPath = (file) => `${stemOf(file)}-facts.json`;

/** How the names of a page's working copies begin. `way` is a key of REQUESTS. */
export const copyStem = (file, page, way) =>
  `${stemOf(file)}-${way}-${page}-${keyOf(REQUESTS[way](file, page))}`;

function isCurrentCopy(file, path) {
  const [, way, page] = path.slice(stemOf(file).length).split('-');
  return Object.hasOwn(REQUESTS, way) && path.startsWith(copyStem(file, Number(page), way));
}

const belongsTo = (file, path) =>
  ownPathsOf(file).includes(path) ||
  (path.startsWith(`${stemOf(file)}-`) &&
    (path === factsPath(file) || isReadingOf(file, path) || isCurrentCopy(file, path)));

/** False for a working copy of choices that have since changed, and for anything that no record accounts for. */
export const isInUse = (path, evidence, packets) =>
  evidence.some((file) => belongsTo(file, path)) ||
  packets.some(({ filePath, uploadPath }) => path === filePath || path === uploadPath);
