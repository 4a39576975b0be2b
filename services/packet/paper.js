const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'CL',
  'CO',
  'VE',
  'PR',
  'CR',
  'GT',
  'PA',
  'DO',
  'SV',
  'NI',
  'BZ',
];

const margins = { top: 44, right: 48, bottom: 52, left: 48 };

/** Sizes are in points. */
export function paperFor(region) {
  const [width, height] = !region || LETTER_REGIONS.includes(region) ? [612, 792] : [595, 842];
  return {
    width,
    height,
    margins,
    inner: { width: width - margins.left - margins.right, height: height - margins.top - margins.bottom },
  };
}

// A little over 12 pt type, because iOS prints CSS points about 7% large.
const EM = 13;
export const LINE_HEIGHT = 17.5;

/** A generous guess at the lines that text takes, made without a WebView to measure it. */
export function linesIn(text, width) {
  const ems = text.replace(/[ -LN-VX-ln-vx-~]/g, '').length * 0.45 + text.length * 0.6;
  return Math.ceil((ems * EM) / width);
}
