import {
  beginText,
  endMarkedContent,
  endText,
  grayscale,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  setFontAndSize,
  setTextMatrix,
  setTextRenderingMode,
  showText,
  StandardFonts,
  TextRenderingMode,
} from '@cantoo/pdf-lib';

const BASELINE_OF_BOX = 0.81;
const PIXELS_A_POINT = 4;

const bytesOfDataUri = (uri) => {
  const text = atob(uri.slice(uri.indexOf(',') + 1));
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes;
};

/** Stretched to its box, so the layout holds even where the browser had no font with Helvetica's widths. */
function textOperators(text, { size, width }, { font, key }, { x, y }, mode) {
  const natural = [...text].reduce((total, letter) => total + font.widthOfTextAtSize(letter, size), 0);
  return [
    beginText(),
    setFontAndSize(key, size),
    setTextRenderingMode(mode),
    setTextMatrix(width / natural, 0, 0, 1, x, y),
    showText(font.encodeText(text)),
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

/** A word that Helvetica lacks becomes a picture, over unseen text that keeps it searchable. */
async function drawWord(page, word, box, face) {
  const origin = { x: box.x, y: box.y + word.height * (1 - BASELINE_OF_BOX) };
  if (!word.isRightToLeft && [...word.text].every((letter) => face.letters.has(letter.codePointAt(0)))) {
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

export async function drawPages(marks, { width, height, margins }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const faces = [StandardFonts.Helvetica, StandardFonts.HelveticaBold].map((name) => {
    const font = pdf.embedStandardFont(name);
    return { font, key: PDFName.of(name), letters: new Set(font.getCharacterSet()) };
  });
  for (const mark of marks) {
    while (pdf.getPageCount() <= mark.page) {
      const { node } = pdf.addPage([width, height]);
      faces.forEach(({ key, font }) => node.setFontDictionary(key, font.ref));
    }
    const page = pdf.getPage(mark.page);
    const box = {
      x: margins.left + mark.left,
      y: height - margins.top - mark.top - mark.height,
      width: mark.width,
      height: mark.height,
    };
    if (mark.kind === 'word') await drawWord(page, mark, box, faces[Number(mark.isBold)]);
    if (mark.kind === 'rule')
      page.drawRectangle({ ...box, height: mark.thickness, color: grayscale(mark.gray) });
    if (mark.kind === 'image') {
      page.drawImage(await pdf.embedJpg(bytesOfDataUri(mark.source)), box);
      page.drawRectangle({ ...box, borderWidth: 0.5, borderColor: grayscale(0.5) });
    }
  }
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
