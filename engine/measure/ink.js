// Separates writing from its ground, whether it is dark on light, light on dark, in bubbles or in shadow.
import { greyByRows, rowOf } from './grey';
import { groundOf } from './ground';

const BLOCK = 32;
const FAINTEST = 12;

/** How far each pixel is from its ground. */
function contrastOf(grey, cell) {
  const ground = groundOf(grey, cell);
  return greyByRows(grey.width, grey.height, (contrast, y) => {
    const values = rowOf(grey, y);
    const darkests = rowOf(ground.darkest, Math.floor(y / cell));
    const lightests = rowOf(ground.lightest, Math.floor(y / cell));
    for (let x = 0, column = 0; x < values.length; column += 1) {
      const darkest = darkests[column];
      const lightest = lightests[column];
      for (const end = Math.min(values.length, x + cell); x < end; x += 1) {
        const value = values[x];
        if (value < darkest) contrast[x] = darkest - value;
        else if (value > lightest) contrast[x] = value - lightest;
      }
    }
  });
}

function noteStrongest(row, strongest) {
  for (let block = 0; block < strongest.length; block += 1) {
    let most = strongest[block];
    for (let x = block * BLOCK, end = Math.min(row.length, x + BLOCK); x < end; x += 1)
      if (row[x] > most) most = row[x];
    strongest[block] = most;
  }
}

function amplify(row, strongest, least) {
  for (let block = 0; block < strongest.length; block += 1) {
    if (!strongest[block]) continue;
    const gain = 255 / Math.max(strongest[block], least * 2);
    for (let x = block * BLOCK, end = Math.min(row.length, x + BLOCK); x < end; x += 1)
      row[x] = row[x] < FAINTEST ? 0 : row[x] * gain;
  }
}

/**
 * Ink from 0 to 255, where the strongest stroke nearby is 255, so that pale writing counts as much as black.
 * `cell` is about a quarter of the type size, in pixels. Strokes fainter than `least` stay faint.
 */
export function inkOf(grey, cell, least = 40) {
  const ink = contrastOf(grey, cell);
  for (let top = 0; top < ink.height; top += BLOCK) {
    const bottom = Math.min(ink.height, top + BLOCK);
    const strongest = new Uint8Array(Math.ceil(ink.width / BLOCK));
    for (let y = top; y < bottom; y += 1) noteStrongest(rowOf(ink, y), strongest);
    for (let y = top; y < bottom; y += 1) amplify(rowOf(ink, y), strongest, least);
  }
  return ink;
}
