// Pictures that each show a card number and a tracking number, with where every part of them is.
import sharp from 'sharp';

const FONTS = [
  'Liberation Sans',
  'Liberation Serif',
  'Liberation Mono',
  'DejaVu Sans',
  'Liberation Sans Bold',
];
const SIZES = [13, 16, 22, 30, 44, 18, 26];
const THEMES = [
  ['#111111', '#ffffff'],
  ['#e8eaed', '#121b22'],
  ['#6b6b6b', '#f4f4f4'],
];
const SEPARATORS = [' ', '-', '', ' '];
const SKEWS = [0, 0, 1.5, 0, -2, 0, 0.7, -1, 0];
const LEADS = ['Card', 'Sure, it is', 'Paid with', 'Card number:', 'Charged to', 'Payment'];
const CARDS = [
  ['4', [4, 4, 4, 4]],
  ['37', [4, 6, 5]],
  ['53', [4, 4, 4, 4]],
  ['4', [4, 4, 4, 4]],
  ['34', [4, 6, 5]],
  ['6011', [4, 4, 4, 4]],
  ['2221', [4, 4, 4, 4]],
];
// The last three pass a card's checksum and begin as cards do.
const TRACKING = [
  ['Parcel', '9400', [4, 4, 4, 4, 4, 2]],
  ['On its way', '1Z84F7R2', [18]],
  ['Shipped', '7749', [4, 4, 4]],
  ['Sent', '6129', [4, 4, 4, 4, 4]],
  ['Tracking number:', '40', [4, 4, 4, 4]],
  ['FedEx', '37', [15]],
  ['DPD', '36', [14]],
  ['Label', '9205', [22]],
];

const pick = (list, index) => list[index % list.length];

function numberOf(prefix, lengths, seed, separator) {
  let [state, digits] = [seed, prefix];
  while (digits.length < lengths.reduce((a, b) => a + b) - 1) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    digits += (state >>> 16) % 10;
  }
  const doubled = (digit) => ((digit * 2) % 10) + Math.floor(digit / 5);
  const total = [...digits]
    .reverse()
    .reduce((sum, digit, at) => sum + ((at % 2 ? +digit : doubled(digit)) || 0), 0);
  digits += (10 - (total % 10)) % 10;
  let at = 0;
  return lengths.map((length) => digits.slice(at, (at += length))).join(separator);
}

export async function cardPage(index) {
  const [size, [ink, ground], font] = [pick(SIZES, index), pick(THEMES, index), pick(FONTS, index)];
  const card = numberOf(
    ...pick(CARDS, index + Math.floor(index / 7)),
    index * 7919 + 1,
    pick(SEPARATORS, index),
  );
  const [label, ...form] = pick(TRACKING, index);
  const tracking = numberOf(...form, index * 104_729 + 5, ' ');
  const [width, height] = [size * 28, size * 9];
  const face = `font-family="${font.replace(' Bold', '')}" font-weight="${/Bold/.test(font) ? 700 : 400}"`;

  /** With `only`, everything is drawn but just that part can be seen. */
  function draw(only) {
    const part = (name, text) =>
      `<tspan fill="${only ? (only === name ? 'black' : 'none') : ink}">${text}</tspan>`;
    const line = (row, parts) =>
      `<text x="${size * 1.5}" y="${size * (2 + row * 1.6)}" xml:space="preserve">${parts}</text>`;
    const body = [
      line(0, part('', 'Thank you for your order')),
      line(
        1,
        part('', `${pick(LEADS, index)} `) +
          part('secret', card.slice(0, -4)) +
          part('', card.at(-4)) +
          part('end', card.slice(-3)),
      ),
      line(2, part('', 'Total 186.40 on Dec 3, 2026')),
      line(3, part('', `${label} `) + part('tracking', tracking)),
    ];
    return sharp(
      Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ${face} font-size="${size}">
        <rect width="100%" height="100%" fill="${only ? 'white' : ground}"/>
        <g transform="rotate(${pick(SKEWS, index)} ${width / 2} ${height / 2})">${body.join('')}</g></svg>`),
    );
  }

  /** The share of a part's ink that lies under some boxes. */
  async function shareUnder(name, boxes) {
    const pixels = await draw(name).greyscale().raw().toBuffer();
    const inked = [...pixels.keys()].filter((at) => pixels[at] < 128);
    const isUnder = (at) => {
      const [x, y] = [((at % width) + 0.5) / width, (Math.floor(at / width) + 0.5) / height];
      return boxes.some(
        (box) => x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height,
      );
    };
    return inked.filter(isUnder).length / inked.length;
  }

  const buffer = await (index % 2 ? draw().jpeg({ quality: 80 }) : draw().png()).toBuffer();
  return { name: `page-${index}.${index % 2 ? 'jpg' : 'png'}`, buffer, card, tracking, shareUnder };
}
