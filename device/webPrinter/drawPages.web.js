import {
  beginText,
  concatTransformationMatrix,
  drawObject,
  endMarkedContent,
  endText,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setFillingColor,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from '@cantoo/pdf-lib';

import { fromBase64 } from '../../utils/base64';
import { embedFace } from '../../utils/pdfFace';
import { pdfImageOf } from '../../utils/pdfImage';
import FACES from './faces.json';

const BASELINE_OF_BOX = 0.81;
const PIXELS_A_POINT = 4;

/** Stretched to its box, so the layout holds even where the browser had no font with Helvetica's widths. */
function textOperators(text, { size, width, color }, face, { x, y }, mode) {
  return [
    beginText(),
    setFillingColor(rgb(...color)),
    setFontAndSize(face.key, size),
    setTextRenderingMode(mode),
    setTextMatrix(width / face.widthOf(text, size), 0, 0, 1, x, y),
    showText(face.encode(text)),
    endText(),
  ];
}

async function pictureOfWord({ text, size, isBold, family, width, height, isRightToLeft }, padding) {
  const canvas = new OffscreenCanvas(
    ...[width, height].map((side) => Math.ceil((side + 2 * padding) * PIXELS_A_POINT)),
  );
  const context = canvas.getContext('2d');
  context.scale(PIXELS_A_POINT, PIXELS_A_POINT);
  context.font = `${isBold ? 'bold' : ''} ${size}px ${family}`;
  context.direction = isRightToLeft ? 'rtl' : 'ltr';
  context.textAlign = 'left';
  context.fillText(text, padding, padding + height * BASELINE_OF_BOX, width);
  return (await canvas.convertToBlob()).arrayBuffer();
}

/** A word that the face lacks becomes a picture, over unseen text that keeps it searchable. */
async function drawWord(page, word, box, face) {
  const origin = { x: box.x, y: box.y + word.height * (1 - BASELINE_OF_BOX) };
  if (!word.isRightToLeft && face.has(word.text)) {
    page.pushOperators(...textOperators(word.text, word, face, origin, TextRenderingMode.Fill));
    return;
  }
  const padding = word.size / 4;
  const picture = await page.doc.embedPng(await pictureOfWord(word, padding));
  page.drawImage(picture, {
    x: box.x - padding,
    y: box.y - padding,
    width: box.width + 2 * padding,
    height: box.height + 2 * padding,
  });
  const actualText = page.doc.context.obj({ ActualText: PDFHexString.fromText(word.text) });
  page.pushOperators(
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), actualText]),
    ...textOperators('x', word, face, origin, TextRenderingMode.Invisible),
    endMarkedContent(),
  );
}

/** A PNG is always one of the page engine's, whose data a PDF takes as it is. */
async function drawImage(page, source, { x, y, width, height }) {
  const { context } = page.doc;
  const bytes = fromBase64(source.slice(source.indexOf(',') + 1));
  if (source.startsWith('data:image/jpeg')) {
    page.drawImage(await page.doc.embedJpg(bytes), { x, y, width, height });
    return;
  }
  const { dictionary, stream } = pdfImageOf(bytes);
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(width, 0, 0, height, x, y),
    drawObject(page.node.newXObject('Image', context.register(context.stream(stream, dictionary)))),
    popGraphicsState(),
  );
}

export async function drawPages(marks, { width, height, margins }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const faces = FACES.map((face) => ({ ...embedFace(pdf.context, face), key: PDFName.of(face.name) }));
  for (const mark of marks) {
    while (pdf.getPageCount() <= mark.page) {
      const { node } = pdf.addPage([width, height]);
      faces.forEach(({ key, ref }) => node.setFontDictionary(key, ref));
    }
    const page = pdf.getPage(mark.page);
    const box = {
      x: margins.left + mark.left,
      y: height - margins.top - mark.top - mark.height,
      width: mark.width,
      height: mark.height,
    };
    if (mark.kind === 'word') await drawWord(page, mark, box, faces[Number(mark.isBold)]);
    if (mark.kind === 'fill') page.drawRectangle({ ...box, color: rgb(...mark.color) });
    if (mark.kind === 'image') await drawImage(page, mark.source, box);
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
