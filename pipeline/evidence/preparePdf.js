import { SCAN_STEPS, widthForLongEdge } from '../../services/evidence/imagePlan';
import { damaged } from '../../services/evidence/fileTypes';
import { renditionPath } from '../../services/evidence/paths';
import { pdfTools } from '../../services/pdf';
import { Problem } from '../../utils/problem';
import { encodeClean, using } from './pictures';

const MAX_PAGES = 1000;

async function flattened(bytes, { chosenPages, rotation }) {
  const { loadPdf, flatten } = pdfTools();
  try {
    const source = await loadPdf(bytes);
    if (source.getPageCount() === 0) throw damaged();
    if (source.getPageCount() > MAX_PAGES)
      throw new Problem(`It has more than the limit of ${MAX_PAGES} pages.`);
    return await flatten(source, chosenPages, rotation);
  } catch (error) {
    if (error instanceof Problem) throw error;
    throw /password/i.test(error.message)
      ? new Problem('It needs a password. Save an unlocked copy and add that.')
      : damaged();
  }
}

/** A scan at each step, or none if the device cannot decode it: it then stays in the PDF as it is. */
async function smallerCopies(scan, path, { files, openPicture }) {
  await files.write(path, scan.bytes);
  const opened = await openPicture(path, 'image/jpeg').catch(() => null);
  if (!opened) return [];
  return using(opened, async (picture) => {
    const copies = [];
    for (const [pixels, quality] of SCAN_STEPS) {
      await using(picture.derive({ width: widthForLongEdge(picture, pixels) }), async (small) =>
        copies.push({ bytes: await encodeClean(small, quality), width: small.width, height: small.height }),
      );
    }
    return copies;
  });
}

/** Saves a flat, unlocked copy of the chosen pages and, where they hold scans, lighter copies too. */
export async function preparePdf(file, stem, device, job) {
  const { savePdf, scansIn } = pdfTools();
  const { pdf, ...facts } = await flattened(await device.files.read(file.relativePath), file);
  const prepared = { stem, extension: 'pdf', pairings: [], parts: [{}], bytes: [], ...facts };
  async function writeLevel() {
    const bytes = await savePdf(pdf);
    await device.files.write(renditionPath(prepared, prepared.bytes.length, 0), bytes);
    prepared.bytes.push([bytes.length]);
  }

  await writeLevel();
  const scans = scansIn(pdf);
  const copies = [];
  for (const [index, scan] of scans.entries()) {
    job.check();
    copies.push(await smallerCopies(scan, `${stem}-scan${index}.jpg`, device));
  }
  for (const step of scans.length ? SCAN_STEPS.keys() : []) {
    scans.forEach((scan, index) => copies[index][step] && scan.swapIfSmaller(copies[index][step]));
    await writeLevel();
  }
  return { prepared };
}
