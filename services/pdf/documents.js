import { PDFDocument, PDFHexString, PDFParser } from '@cantoo/pdf-lib';

// Few enough that the screens get a turn every few milliseconds, without a JIT.
const OBJECTS_A_TURN = 100;

const END = [...'endstream'].map((letter) => letter.charCodeAt(0));
const LINE_ENDS = [0x0a, 0x0d];

/**
 * Apple's printer gives a stream's length only after it. The library then looks for the end one byte at a
 * time, which takes seconds for a photo without a JIT; `indexOf` is native.
 */
class PrintoutParser extends PDFParser {
  constructor(bytes) {
    super(bytes, OBJECTS_A_TURN);
    this.source = bytes;
  }

  findEndOfStreamFallback(position) {
    const { source } = this;
    const isEnd = (at) => END.every((code, index) => source[at + index] === code);
    let at = source.indexOf(END[0], this.bytes.offset());
    while (at >= 0 && !(source[at + 1] === END[1] && isEnd(at))) at = source.indexOf(END[0], at + 1);
    if (at < 0) return super.findEndOfStreamFallback(position);
    this.bytes.moveTo(at + END.length);
    return LINE_ENDS.includes(source[at - 1]) ? at - 1 : at;
  }
}

/** Opens what a printer made. It is never given a merchant's PDF. */
export const openPrintout = async (bytes) =>
  new PDFDocument(await new PrintoutParser(bytes).parseDocument(), false, false);

export const createPdf = () => PDFDocument.create({ updateMetadata: false });

/** Saves as PDF/A-2b. The library would draw the file's identifier from `crypto`, which phones lack. */
export function saveForArchive(pdf, uuid) {
  const id = PDFHexString.of(uuid.replaceAll('-', ''));
  pdf.context.trailerInfo.ID = pdf.context.obj([id, id]);
  pdf.convertToPDFA({ conformance: '2B' });
  // Object streams save a few kilobytes but cost a deflate in JavaScript, and some upload forms reject them.
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_A_TURN, updateFieldAppearances: false });
}
