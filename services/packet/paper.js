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
