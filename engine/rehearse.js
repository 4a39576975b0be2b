import { range } from '../utils/lists';
import { openImage } from './originals/image';
import { blankCanvas, consume, contextOf } from './pixels/canvas';
import { asJpeg } from './pixels/encode';
import { prepare } from './prepare';

const SIDE = 600;
const LINE = 30;

function practicePage() {
  const canvas = blankCanvas({ width: SIDE, height: SIDE });
  const context = Object.assign(contextOf(canvas), { fillStyle: 'black' });
  for (const row of range(SIDE / LINE))
    for (const column of range(SIDE / LINE)) context.fillRect(column * LINE + 4, row * LINE + 4, 18, 20);
  return consume(canvas, () => asJpeg(canvas, 80));
}

/** A worker's first page takes twice as long as the next, while its code is compiled. This spends that on a made-up one. */
export async function rehearse() {
  const original = openImage((await practicePage()).bytes);
  await original.withPage(1, (page) => prepare(page, { rotation: 0, thumbnail: LINE }));
  original.close();
}
