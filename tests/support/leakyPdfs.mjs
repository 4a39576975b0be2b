// PDFs that show one line and hide another, in each of the ways that ordinary tools hide things.
import { grayscale, PDFDocument, PDFName, PDFOperator, PDFString, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { named } from './makeFiles.mjs';

export const HIDDEN = 'SECRET customer Bob Other';
export const SHOWN = 'Payout report';

const LINE = { x: 60, y: 640, size: 16 };
const OVER_LINE = [55, 632, 400, 660];
const BOX = [0, 0, 345, 28];

const writeHidden = (page) => page.drawText(HIDDEN, LINE);

function annotate({ doc: { context }, node }, fields, appearance, Resources = {}) {
  const form =
    appearance && context.register(context.stream(appearance, { Subtype: 'Form', BBox: BOX, Resources }));
  const annotation = { Type: 'Annot', Rect: OVER_LINE, F: 4, ...fields, ...(form && { AP: { N: form } }) };
  node.addAnnot(context.register(context.obj(annotation)));
}

function layerThatIsOff({ doc: { context, catalog } }) {
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Notes') }));
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
  return layer;
}

async function pictureOfHidden({ doc }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="100"><rect width="900" height="100" fill="white"/><text x="20" y="70" font-size="50" font-family="Liberation Sans, Arial">${HIDDEN}</text></svg>`;
  return doc.embedJpg(new Uint8Array(await sharp(Buffer.from(svg)).jpeg().toBuffer()));
}

const BLACK = { C: [0, 0, 0], IC: [0, 0, 0] };
const blackBox = (page) => page.drawRectangle({ x: 55, y: 632, width: 345, height: 28, color: grayscale(0) });

const WAYS_TO_HIDE = {
  'drawn-box'(page) {
    writeHidden(page);
    blackBox(page);
  },
  markup(page) {
    writeHidden(page);
    annotate(page, { Subtype: 'Square', ...BLACK }, `0 g ${BOX.join(' ')} re f`);
  },
  'markup-without-appearance'(page) {
    writeHidden(page);
    annotate(page, { Subtype: 'Square', ...BLACK });
  },
  'unapplied-redaction'(page) {
    writeHidden(page);
    annotate(page, { Subtype: 'Redact' }, `1 0 0 RG ${BOX.join(' ')} re S`);
  },
  'cropped-away'(page) {
    writeHidden(page);
    page.setCropBox(0, 680, 612, 112);
  },
  'text-on-a-layer'(page) {
    const { context } = page.doc;
    page.node
      .normalizedEntries()
      .Resources.set(PDFName.of('Properties'), context.obj({ Off: layerThatIsOff(page) }));
    page.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Off')]));
    writeHidden(page);
    page.pushOperators(PDFOperator.of('EMC'));
  },
  'note-on-a-layer'(page) {
    const F = page.doc.embedStandardFont(StandardFonts.Helvetica).ref;
    const note = { Subtype: 'FreeText', DA: PDFString.of('/F 16 Tf'), OC: layerThatIsOff(page) };
    annotate(page, note, `BT /F 16 Tf 4 8 Td (${HIDDEN}) Tj ET`, { Font: { F } });
  },
  async 'picture-of-another-page'(page) {
    page.node.newXObject('Label', (await pictureOfHidden(page)).ref);
  },
  async 'picture-under-a-box'(page) {
    page.drawImage(await pictureOfHidden(page), { x: 60, y: 633, width: 234, height: 26 });
    blackBox(page);
  },
  'attachment-and-metadata'({ doc }) {
    doc.setAuthor(HIDDEN);
    return doc.attach(new TextEncoder().encode(HIDDEN), 'notes.txt');
  },
};

async function pdfWith(name, hide) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  page.drawText(SHOWN, { ...LINE, y: 720 });
  await hide(page);
  return named(`${name}.pdf`, Buffer.from(await pdf.save()));
}

export const leakyPdfs = () => Promise.all(Object.entries(WAYS_TO_HIDE).map((way) => pdfWith(...way)));

/** The same line in plain sight, which shows that a search for it can succeed. */
export const pdfThatHidesNothing = () => pdfWith('plain', writeHidden);
