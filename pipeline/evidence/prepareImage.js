import { lookOf, planImage, widthForLongEdge } from '../../services/evidence/imagePlan';
import { renditionPath, thumbnailPath } from '../../services/evidence/paths';
import { Problem } from '../../utils/problem';
import { encodeClean, using } from './pictures';

const THUMBNAIL = { pixels: 240, quality: 70 };

async function writeRenditions(upright, look, stem, files) {
  const { parts, levels, pairings } = planImage(upright, look);
  const prepared = {
    stem,
    extension: upright.extension,
    pairings,
    parts: [],
    bytes: levels.map(() => []),
    undrawnMarks: 0,
  };
  const write = (path, picture, quality) =>
    encodeClean(picture, quality).then(async (bytes) => {
      await files.write(path, bytes);
      return bytes.length;
    });

  for (const [part, crop] of parts.entries()) {
    // Smaller sizes come from the largest, which is quicker and, on Android, smoother than one big jump.
    await using(upright.derive({ crop, width: levels[0].width }), async (largest) => {
      prepared.parts.push({ width: largest.width, height: largest.height });
      for (const [level, { width, quality }] of levels.entries()) {
        const writeLevel = (picture) => write(renditionPath(prepared, level, part), picture, quality);
        prepared.bytes[level][part] = await (level
          ? using(largest.derive({ width }), writeLevel)
          : writeLevel(largest));
      }
      if (part > 0) return;
      await using(largest.derive({ width: widthForLongEdge(largest, THUMBNAIL.pixels) }), (small) =>
        write(thumbnailPath(prepared), small, THUMBNAIL.quality),
      );
    });
  }
  return prepared;
}

/**
 * Decodes an image once and saves it, upright and without metadata, at every size that a packet may need.
 * Fitting a packet is then arithmetic on known sizes.
 */
export function prepareImage(file, stem, { files, openPicture }, source) {
  const opening = openPicture(file.relativePath, file.mimeType).catch(() => {
    throw new Problem(
      'This device could not read the image. It may be damaged; try a JPEG copy or a screenshot.',
    );
  });
  return using(opening, async (original) => {
    const look = file.look ?? lookOf(original, file.mimeType, source);
    const write = (upright) => writeRenditions(upright, look, stem, files);
    return {
      look,
      prepared: await (file.rotation
        ? using(original.derive({ rotation: file.rotation }), write)
        : write(original)),
    };
  });
}
