import { intersection, within } from '../../utils/boxes';
import { PICTURE_AREA } from '../../utils/printing';
import { bandsOf, busynessOf } from '../measure/cuts';
import { valueAt } from '../measure/grey';
import { contentOf } from '../measure/margins';
import { sectionsOf } from '../measure/sections';
import { BODY_TEXT } from '../measure/writing';
import { tooTall } from '../problems';
import { frameOf, grown } from './pixelBoxes';
import { hasWriting, isTooWide, lookOf, maySlice, sizeOnPaper } from './sizing';

const MAX_PARTS = 40;
const MARGIN_EMS = 0.7;
const MARGIN_WITHOUT_TEXT = 0.02;

/** A PDF states its type sizes exactly, and in any script. They count unless most of its writing is in pictures. */
function typeSizeOf(writing, isWritten, statedSizes) {
  if (statedSizes.length > writing.letters / 2) return valueAt(statedSizes, BODY_TEXT);
  return isWritten ? writing.size : null;
}

/** How a surveyed picture prints. Its boxes are fractions of the picture. */
export function planFor({ grey, isFlat, writing }, { isPdf, look: chosenLook, statedSizes, pointsPerPixel }) {
  const whole = frameOf(grey);
  const pageAspect = grey.height / grey.width;
  const isWritten = hasWriting(writing, isFlat);
  const look = chosenLook ?? lookOf({ isPdf, isFlat, isWritten, aspect: pageAspect });
  const typeSize =
    look === 'object'
      ? null
      : typeSizeOf(
          writing,
          isWritten,
          statedSizes.map((points) => points / pointsPerPixel),
        );

  const content = contentOf(grey);
  const margin = Math.ceil(typeSize ? typeSize * MARGIN_EMS : grey.width * MARGIN_WITHOUT_TEXT);
  const isTrimmed = content && isFlat && look !== 'object';
  const frame = isTrimmed ? intersection(grown(content, margin), whole) : whole;

  const canSlice = maySlice({ look, isPdf, pageAspect }) && !(isWritten && writing.isSideways);
  const mayNarrow = isTrimmed && canSlice && typeSize && isTooWide(typeSize / frame.width);
  const { header, body, footer } = mayNarrow ? sectionsOf(grey, frame, margin) : { body: frame };
  // Paper may carry handwriting that was not measured, so a page stays life size and a photo of one fills the sheet.
  const leastWidth = look !== 'page' ? 0 : isPdf ? body.width * pointsPerPixel : Infinity;
  const onPaper = sizeOnPaper({
    aspect: body.height / body.width,
    em: typeSize && typeSize / body.width,
    canSlice,
    leastWidth,
  });

  function partsOf(section) {
    const printWidth = Math.min(PICTURE_AREA.width, onPaper.printWidth * (section.width / body.width));
    const tallest = (section.width * PICTURE_AREA.height) / printWidth;
    const bands = onPaper.isSliced
      ? bandsOf(busynessOf(grey, section), tallest)
      : [{ y: 0, height: section.height }];
    return bands.map(({ y, height }) => ({
      box: within({ ...section, y: section.y + y, height }, whole),
      frame: within(section, whole),
      printWidth,
      em: typeSize && typeSize / section.width,
      isBody: section === body,
    }));
  }

  const parts = [header, body, footer].filter(Boolean).flatMap(partsOf);
  if (parts.length > MAX_PARTS) throw tooTall(MAX_PARTS);
  return { look, isBlank: !content, parts };
}
