import { outOf, turnBox, unturnBox } from '../utils/boxes';
import { keptRowsOf } from './layout/keptRows';
import { planFor } from './layout/plan';
import { rungAt } from './layout/sizing';
import { consume, resized, scaled } from './pixels/canvas';
import { asJpeg, asSmallest } from './pixels/encode';
import { croppedTo, render, sizeOf } from './pixels/render';
import { survey } from './survey';

const OUTLINE_POINTS = 2.2;
const THUMBNAIL_QUALITY = 70;

function thumbnailOf(canvas, longEdge) {
  const small = resized(
    canvas,
    scaled(canvas, Math.min(1, longEdge / Math.max(canvas.width, canvas.height))),
  );
  return consume(small, () => asJpeg(small, THUMBNAIL_QUALITY));
}

export async function prepare(page, { rotation, look, levels = [0], thumbnail, ...request }) {
  const marks = request.marks ?? {};
  const crop = croppedTo(marks.crop);
  const surveyed = await survey(page, crop, rotation);
  const plan = planFor(surveyed, {
    look,
    isPdf: page.isPdf,
    statedSizes: page.isPdf ? page.typeSizesIn(crop) : [],
    pointsPerPixel: sizeOf(page, crop, rotation).width / surveyed.grey.width,
  });
  const onPage = (box) => outOf(box, turnBox(crop, rotation));
  const leftOut = (marks.leftOut ?? []).map((box) => turnBox(box, rotation));
  const isDrawn = surveyed.isFlat && plan.look !== 'object';

  const aspectOf = (region) => {
    const { width, height } = sizeOf(page, region, rotation);
    return height / width;
  };

  async function partAt({ printWidth, em, isBody, ...planned }) {
    const shown = onPage(planned.box);
    const paint = (region, width, shownMarks) =>
      render(page, {
        region,
        rotation,
        width,
        frame: unturnBox(onPage(planned.frame), rotation),
        marks: shownMarks,
        outlineShare: OUTLINE_POINTS / printWidth,
      });
    const box = unturnBox(shown, rotation);
    const kept = keptRowsOf(shown, leftOut);
    const region = kept ? unturnBox(kept, rotation) : box;
    const shape = { printWidth, textSize: em && em * printWidth, aspect: aspectOf(region) };
    const part = { box, ...shape, isBody, isLeftOut: !kept, pictures: {} };
    for (const level of kept ? levels : []) {
      const { width, quality } = rungAt(level, { ...shape, look: plan.look, em });
      await consume(await paint(region, width, marks), async (canvas) => {
        part.pictures[level] = await (isDrawn ? asSmallest : asJpeg)(canvas, quality, level);
        if (thumbnail) part.thumbnail ??= await thumbnailOf(canvas, thumbnail);
      });
    }
    if (thumbnail && !part.thumbnail) {
      const width = (thumbnail * 2) / Math.max(1, part.aspect);
      const canvas = await paint(region, width, kept ? marks : { ...marks, leftOut: [] });
      part.thumbnail = await consume(canvas, () => thumbnailOf(canvas, thumbnail));
    }
    return part;
  }

  const parts = [];
  for (const part of plan.parts) parts.push(await partAt(part));
  return { look: plan.look, isBlank: plan.isBlank, remarks: page.remarks, parts };
}
