import { createOCREngine, layoutFlags } from 'tesseract-wasm';

import { boxBetween } from '../../utils/boxes';
import { loadPayload } from '../askPage';

// Rows are kept whole across columns, so that a number is not parted from its other groups.
const ONE_BLOCK = '6';

let tesseract;

async function start() {
  const [wasmBinary, model] = await Promise.all([loadPayload('tesseract'), loadPayload('english')]);
  const engine = await createOCREngine({ wasmBinary });
  engine.loadModel(model);
  engine.setVariable('tessedit_pageseg_mode', ONE_BLOCK);
  // The picture is always dark on light, so a second, inverted attempt at doubtful lines is wasted.
  engine.setVariable('tessedit_do_invert', '0');
  return engine;
}

/** Lines, each a list of words with their boxes in pixels. */
export async function recognise(imageData) {
  tesseract ??= await start();
  tesseract.loadImage(imageData);
  const lines = [];
  for (const { text, rect, confidence, flags } of tesseract.getTextBoxes('word')) {
    if (flags & layoutFlags.StartOfLine || !lines.length) lines.push([]);
    const box = boxBetween(rect.left, rect.top, rect.right, rect.bottom);
    if (text.trim()) lines.at(-1).push({ text: text.trim(), box, confidence });
  }
  tesseract.clearImage();
  return lines;
}
