// A packet cut to what a processor's form takes. These files are made when asked for and never stored.
import { PDF } from '../../services/evidence/fileTypes';
import { sourceOfCopy } from '../../services/packet/copies';
import { slotFileName } from '../../services/packet/names';
import { range, sum } from '../../utils/lists';
import { Problem } from '../../utils/problem';
import { formatBytes, plural } from '../../utils/words';
import { printRun } from './printRun';

// Pixels across a page and JPEG quality, from about 200 dots an inch down to 130, where 9 point still reads well.
const PICTURE_STEPS = [
  { width: 1700, quality: 75 },
  { width: 1400, quality: 65 },
  { width: 1100, quality: 55 },
];

const overLimit = (message) => new Problem(message, 'over_limit');

const bytesOf = (files) => sum(files, ({ byteSize }) => byteSize);

function checkSlotFiles(files, { name, bytes, totalBytes, pages }) {
  const pageCount = sum(files, (file) => file.pageCount);
  const largest = files.find(({ byteSize }) => byteSize > bytes);
  const fault =
    (largest && `${largest.name} would be over ${name}’s ${formatBytes(bytes)} for one file`) ||
    (bytesOf(files) > totalBytes && `they would be over ${name}’s ${formatBytes(totalBytes)} in all`) ||
    (pageCount > (pages ?? Infinity) && `they would take ${pageCount} pages, over the limit of ${pages}`);
  if (fault)
    throw overLimit(
      `As separate files, ${fault}. Send the single PDF, or leave something out on Packet preview.`,
    );
}

/** One PDF for each slot that has something to hold, with the packet's own exhibit letters. */
export async function buildSlotFiles(plan, slots, dispute, tools) {
  const { exhibits, limit } = plan;
  const withExhibits = (slot, belongs) => ({
    key: slot.key,
    name: slotFileName(slot.name, dispute),
    held: exhibits.filter(belongs),
  });
  const slotOf = ({ id }) => slots.find(({ evidenceIds }) => evidenceIds.includes(id));
  const main = slots.find(({ hasFront }) => hasFront);
  const others = slots
    .filter((slot) => slot !== main)
    .map((slot) => withExhibits(slot, (exhibit) => slotOf(exhibit) === slot))
    .filter(({ held }) => held.length);
  const filled = [...others, withExhibits(main, (exhibit) => (slotOf(exhibit) ?? main) === main)];

  const { press, front, runs, bindWithin } = await printRun(plan, tools, {
    groups: filled.map(({ held }) => held.map(({ id }) => id)),
    otherPlaces: others.flatMap(({ name, held }) => held.map(({ id }) => [id, name])),
    budget: limit.totalBytes,
  });
  const { files } = await bindWithin(async () => {
    const bound = [];
    for (const [index, { held, ...slot }] of filled.entries()) {
      const { bytes, pageCount } = await press.bind([
        ...(index === others.length ? front : []),
        ...runs[index],
      ]);
      const letters = held.map(({ letter }) => letter);
      bound.push({ ...slot, mimeType: PDF, bytes, byteSize: bytes.length, pageCount, letters });
    }
    const excesses = bound.map(({ byteSize }) => byteSize - limit.bytes);
    return { files: bound, excess: Math.max(bytesOf(bound) - limit.totalBytes, ...excesses) };
  });
  checkSlotFiles(files, limit);
  return files;
}

/** The upload copy's own pages as JPEG pictures, each as sharp as the total allows. */
export async function buildPicturePages({ made, limit }, { device, job }) {
  const count = made.uploadPageCount;
  const advice = 'Packet preview names what to leave out.';
  if (count > limit.pages)
    throw overLimit(
      `${limit.name} takes ${plural(limit.pages, 'picture')}, and this packet has ${count} pages. ${advice}`,
    );

  const source = sourceOfCopy(made, 'upload');
  async function draw(index, step) {
    job.report('Making the pictures', index / count);
    const page = index + 1;
    const { bytes } = await device.engine.draw(
      source,
      { page, ...PICTURE_STEPS[step] },
      { signal: job.signal },
    );
    return { page, step, bytes, byteSize: bytes.length };
  }
  const pages = [];
  for (const index of range(count)) pages.push(await draw(index, 0));
  while (bytesOf(pages) > limit.totalBytes) {
    const [heaviest] = pages
      .filter(({ step }) => PICTURE_STEPS[step + 1])
      .sort((a, b) => b.byteSize - a.byteSize);
    if (!heaviest)
      throw overLimit(
        `Readable pictures would be over ${limit.name}’s ${formatBytes(limit.totalBytes)}. Leave out a photo on Packet preview.`,
      );
    pages[heaviest.page - 1] = await draw(heaviest.page - 1, heaviest.step + 1);
  }
  return pages.map(({ page, bytes, byteSize }) => ({
    key: `page-${page}`,
    name: `Page${page}.jpg`,
    mimeType: 'image/jpeg',
    bytes,
    byteSize,
    pageCount: 1,
  }));
}
