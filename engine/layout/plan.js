import { intersection, within } from '../../utils/boxes';
import { PICTURE_AREA } from '../../utils/printing';
import { bandsOf, busynessOf } from '../measure/cuts';
import { valueAt } from '../measure/grey';
import { contentOf } from '../measure/margins';
import { BODY_TEXT } from '../measure/writing';
import { tooTall } from '../problems';
import { frameOf, grown } from './pixelBoxes';
import { hasWriting, lookOf, maySlice, sizeOnPaper } from './sizing';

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

  const em = typeSize && typeSize / frame.width;
  const canSlice = maySlice({ look, isPdf, pageAspect }) && !(isWritten && writing.isSideways);
  // Paper may carry handwriting that was not measured, so a page stays life size and a photo of one fills the sheet.
  const leastWidth = look !== 'page' ? 0 : isPdf ? frame.width * pointsPerPixel : Infinity;
  const { printWidth, isSliced } = sizeOnPaper({
    aspect: frame.height / frame.width,
    em,
    canSlice,
    leastWidth,
  });
  const tallest = (frame.width * PICTURE_AREA.height) / printWidth;
  const bands = isSliced ? bandsOf(busynessOf(grey, frame), tallest) : [{ y: 0, height: frame.height }];
  if (bands.length > MAX_PARTS) throw tooTall(MAX_PARTS);

  return {
    look,
    printWidth,
    em,
    isBlank: !content,
    frame: within(frame, whole),
    parts: bands.map(({ y, height }) => within({ ...frame, y: frame.y + y, height }, whole)),
  };
}
