// Evidence files made from a seed, so the repository holds only one: a small HEIC.
import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

function randomBytes(length, seed) {
  const bytes = Buffer.alloc(length);
  let state = seed * 7919 + 1;
  for (let index = 0; index < length; index += 1) {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    bytes[index] = state >>> 24;
  }
  return bytes;
}

const noise = (width, height, seed) =>
  sharp(randomBytes(width * height * 3, seed), { raw: { width, height, channels: 3 } });

const svg = (width, height, body) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="Liberation Sans, Arial">${body}</svg>`,
  );

/**
 * A photo with detail at three scales, about 2.3 MB at 12 megapixels, with a GPS position in its EXIF.
 * Seen upright, its top left corner is red. `orientation` 6 stores it on its side, as a phone does.
 */
export async function photo({ seed = 1, width = 4032, height = 3024, orientation = 1 } = {}) {
  const layer = async (scale, opacity) => ({
    input: await noise(Math.ceil(width / scale), Math.ceil(height / scale), seed + scale)
      .resize(width, height, { fit: 'fill' })
      .ensureAlpha(opacity)
      .raw()
      .toBuffer(),
    raw: { width, height, channels: 4 },
  });
  const [long, short] = [width / 4, height / 4];
  const corner =
    orientation === 6
      ? svg(width, height, `<rect y="${height - short}" width="${long}" height="${short}" fill="red"/>`)
      : svg(width, height, `<rect width="${long}" height="${short}" fill="red"/>`);
  return noise(8, 6, seed)
    .resize(width, height, { fit: 'fill' })
    .composite([await layer(40, 0.22), await layer(9, 0.1), await layer(1, 0.06), { input: corner }])
    .withExif({
      IFD0: { Make: 'PRIVATECAMERA' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '43/1 28/1 2/1' },
    })
    .withMetadata({ orientation })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export const CHAT_LINES = [
  'Hello, I ordered the walnut organizer',
  'Thanks, your parcel left us on Monday',
  'It arrived today and looks lovely',
  'Glad to hear it. Enjoy the organizer',
  'Could you send the invoice again',
  'Of course, the invoice is attached',
];

/** A phone's chat screenshot, with an alpha channel that it does not use. */
export function screenshot({ seed = 1, height = 2532 } = {}) {
  const bubbles = Array.from({ length: Math.floor((height - 200) / 170) }, (_, index) => {
    const [x, y, isMine] = [index % 2 ? 220 : 40, 200 + index * 170, index % 2];
    return `<rect x="${x}" y="${y}" width="910" height="130" rx="50" fill="${isMine ? '#cfe6ff' : '#e9e9eb'}"/>
      <text x="${x + 40}" y="${y + 82}" font-size="48">${CHAT_LINES[(index + seed) % CHAT_LINES.length]}</text>`;
  });
  const title = `<text x="585" y="120" font-size="56" font-weight="bold" text-anchor="middle">Conversation ${seed}</text>`;
  return sharp(
    svg(1170, height, `<rect width="100%" height="100%" fill="white"/>${title}${bubbles.join('')}`),
  )
    .png()
    .toBuffer();
}

export const signature = () =>
  sharp(svg(900, 300, '<text x="40" y="190" font-size="120">Signed here</text>'))
    .png()
    .toBuffer();

/** A PDF whose pages say "<title> sheet <n>". `change` may alter it before it is saved. */
export async function textPdf(title, pageCount = 1, change = () => {}) {
  const pdf = await PDFDocument.create();
  for (let page = 1; page <= pageCount; page += 1)
    pdf.addPage([595, 842]).drawText(`${title} sheet ${page}`, { x: 60, y: 760, size: 20 });
  await change(pdf);
  return Buffer.from(await pdf.save({ updateFieldAppearances: false }));
}

export const named = (name, buffer) => ({ name, buffer });

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index + 1)));

export const photos = (count, from = 0) =>
  times(count, async (n) =>
    named(`photo-${from + n}.jpg`, await photo({ seed: from + n, orientation: n % 2 ? 1 : 6 })),
  );
export const screenshots = (count, options) =>
  times(count, async (n) => named(`chat-${n}.png`, await screenshot({ seed: n, ...options })));
export const invoices = (count) =>
  times(count, async (n) => named(`invoice-${n}.pdf`, await textPdf(`Invoice ${n}`)));

/** Drawn for this project and kept as a file, because sharp cannot write HEIC. */
export const heicPhotos = (count) =>
  times(count, async (n) => named(`IMG_${n}.HEIC`, await readFile('tests/fixtures/mug.heic')));

export const paper = async (title, ...rest) => named(`${title}.pdf`, await textPdf(title, ...rest));

/** A PDF whose pages are each one JPEG, as a scanner makes. */
export const scannedPdf = (jpegs) =>
  textPdf('Scan', jpegs.length, async (pdf) => {
    for (const [index, page] of pdf.getPages().entries())
      page.drawImage(await pdf.embedJpg(new Uint8Array(jpegs[index])), { ...page.getSize(), height: 700 });
  });

/** The typical case: 8 twelve-megapixel photos, half of them rotated, and 6 screenshots. */
export const typicalImages = async (from = 0) => [...(await photos(8, from)), ...(await screenshots(6))];
