import { marksOn, partsOf, printedPagesOf, sourceOf } from '../../services/evidence/choices';
import { keyOf, REQUESTS } from '../../services/evidence/copyKeys';
import { copyStem, factsPath } from '../../services/evidence/paths';
import { WHOLE } from '../../utils/boxes';
import { inTurns } from '../../utils/inTurns';
import { Problem } from '../../utils/problem';
import { createCopyShelf, jsonBytes } from './copyShelf';

/** How many files or pages the page engine is given at once. */
export const AT_ONCE = 4;

const THUMBNAIL_PIXELS = 320;
const EXTENSIONS = { jpeg: 'jpg', png: 'png' };

export const missingOriginal = ({ fileName }) =>
  new Problem(
    `${fileName} is missing from this device. Delete it under Evidence and add it again.`,
    'missing',
  );

const picturesIn = ({ parts }) => parts.flatMap((part) => Object.values(part.pictures));

/** A prepared page with a path in place of each picture's bytes, added to what `held` has, and those bytes. */
function shelved(prepared, held, stem) {
  const entries = [];
  const place = (name, { bytes, ...picture }) => {
    const path = `${stem}-${name}.${EXTENSIONS[picture.type]}`;
    entries.push([path, bytes]);
    return { ...picture, path, byteSize: bytes.length };
  };
  const parts = prepared.parts.map(({ pictures, thumbnail, ...part }, index) => {
    const earlier = held?.parts[index];
    const added = Object.entries(pictures ?? {}).map(([level, made]) => [
      level,
      place(`${index}-${level}`, made),
    ]);
    return {
      ...part,
      thumbnail: earlier?.thumbnail ?? place(`${index}-small`, thumbnail).path,
      pictures: { ...earlier?.pictures, ...Object.fromEntries(added) },
    };
  });
  return { page: { ...prepared, parts }, entries };
}

/**
 * A file's pictures, made when first asked for and again whenever they are missing. Each is named by every
 * choice that shaped it, so one made for other choices is never found.
 */
function createWorkingCopies(core) {
  const { files, engine } = core.device;
  const { inTurn, readJson, keep } = createCopyShelf(core);

  const ask = (call, file, ...rest) =>
    engine[call](sourceOf(file), ...rest).catch((error) => {
      throw error.code === 'missing' ? missingOriginal(file) : error;
    });

  async function isIntact(page) {
    const checks = [
      ...picturesIn(page).map(async ({ path, byteSize }) => (await files.sizeOf(path)) === byteSize),
      ...page.parts.map(({ thumbnail }) => files.sizeOf(thumbnail)),
    ];
    return (await Promise.all(checks)).every(Boolean);
  }

  function preparedAs(file, number, way, { levels = [0], signal, isNew } = {}) {
    const stem = copyStem(file, number, way);
    const request = REQUESTS[way](file, number);
    return inTurn(stem, async () => {
      const found = await readJson(`${stem}.json`);
      const held = found && (await isIntact(found)) ? found : null;
      const lacking = levels.filter((level) => !held?.levels.includes(level));
      if (held && !lacking.length) return held;
      const wanted = { ...request, levels: lacking, thumbnail: held ? 0 : THUMBNAIL_PIXELS };
      const { page, entries } = shelved(await ask('prepare', file, wanted, { signal }), held, stem);
      const made = {
        ...page,
        page: number,
        rotation: request.rotation,
        frame: request.marks.crop ?? WHOLE,
        levels: [...(held?.levels ?? []), ...lacking],
      };
      await keep(file, [...entries, [`${stem}.json`, jsonBytes(made)]], isNew);
      return made;
    });
  }

  /** Leaving out whole parts changes no other part, so the page is drawn again only when a region cuts through one. */
  async function pageOf(file, number, options) {
    if (!marksOn(file, number).leftOut.length) return preparedAs(file, number, 'whole', options);
    const states = partsOf(file, await preparedAs(file, number, 'whole', { ...options, levels: [] }));
    if (states.some(({ prints }) => prints === 'some')) return preparedAs(file, number, 'printed', options);
    const page = await preparedAs(file, number, 'whole', options);
    const shown = (part, index) =>
      states[index].prints === 'all' ? part : { ...part, isLeftOut: true, pictures: {} };
    return { ...page, parts: page.parts.map(shown) };
  }

  const pagesOf = (file, { onPage, ...options } = {}) =>
    inTurns(printedPagesOf(file), AT_ONCE, async (number) => {
      const page = await pageOf(file, number, options);
      onPage?.(page);
      return page;
    });

  const factsOf = (file, { signal, isNew } = {}) =>
    inTurn(factsPath(file), async () => {
      const held = await readJson(factsPath(file));
      if (held) return held;
      const facts = await ask('inspect', file, { signal });
      await keep(file, [[factsPath(file), jsonBytes(facts)]], isNew);
      return facts;
    });

  /** Resolves to the path of a picture to look at. A `plain` one is the page as it came. */
  function viewOf(file, number, { plain = false, signal, ...framing } = {}) {
    const way = plain ? 'plain' : 'marked';
    const path = `${copyStem(file, number, way)}-${keyOf(framing)}.jpg`;
    return inTurn(path, async () => {
      if (await files.sizeOf(path)) return path;
      const { bytes } = await ask('draw', file, { ...REQUESTS[way](file, number), ...framing }, { signal });
      await keep(file, [[path, bytes]]);
      return path;
    });
  }

  return { pageOf, pagesOf, factsOf, viewOf };
}

const byStore = new WeakMap();

export function workingCopiesOf(core) {
  if (!byStore.has(core.records)) byStore.set(core.records, createWorkingCopies(core));
  return byStore.get(core.records);
}
