// Every path is relative to the private folder and made of generated names.
import { isReadingOf } from '../reading/paths';
import { copyKeyOf, REQUESTS } from './copyKeys';

export const INBOX = 'inbox';

export const pathIn = (folder, name) => `${folder}/${name}`;

/** How the name of everything that belongs to a file begins. */
export const stemOf = ({ relativePath }) => relativePath.slice(0, relativePath.lastIndexOf('.'));

/** What cannot be made again: the original, and the text that it was typeset from. */
export const ownPathsOf = ({ relativePath, textPath }) => [relativePath, textPath].filter(Boolean);

export const factsPath = (file) => `${stemOf(file)}-facts.json`;

// A record is never changed in place, so what was worked out for one holds for as long as it is in use.
const keysByFile = new WeakMap();

/** How the names of a page's working copies begin. `way` is a key of REQUESTS. */
export function copyStem(file, page, way) {
  if (!keysByFile.has(file)) keysByFile.set(file, {});
  const name = `${way}-${page}`;
  const key = (keysByFile.get(file)[name] ??= copyKeyOf(file, page, way));
  return `${stemOf(file)}-${name}-${key}`;
}

function isCurrentCopy(file, path) {
  const [, way, page] = path.slice(stemOf(file).length).split('-');
  return Object.hasOwn(REQUESTS, way) && path.startsWith(copyStem(file, Number(page), way));
}

const belongsTo = (file, path) =>
  path === file.textPath ||
  (path.startsWith(stemOf(file)) &&
    (path === file.relativePath ||
      path === factsPath(file) ||
      isReadingOf(file, path) ||
      isCurrentCopy(file, path)));

/** False for a working copy of choices that have since changed, and for anything that no record accounts for. */
export const isInUse = (path, evidence, packets) =>
  evidence.some((file) => belongsTo(file, path)) ||
  packets.some(({ filePath, uploadPath }) => path === filePath || path === uploadPath);
