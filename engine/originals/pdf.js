import { range } from '../../utils/lists';
import { accessTo, loadDocument } from '../pdf/document';
import { withPdfPage } from '../pdf/page';
import { numbersFrom, pdfium, startPdfium, textFrom } from '../pdf/pdfium';
import { damaged } from '../problems';

const DYNAMIC_XFA_FORM = 2;

async function remarksOn({ document, structure }) {
  const names = range(pdfium.FPDFDoc_GetAttachmentCount(document)).map((index) =>
    textFrom((...buffer) =>
      pdfium.FPDFAttachment_GetName(pdfium.FPDFDoc_GetAttachment(document, index), ...buffer),
    ),
  );
  const isPortfolio = names.length > 0 && (await structure().catch(() => null))?.isPortfolio;
  return [
    ...(names.length ? [{ type: isPortfolio ? 'portfolio' : 'attachments', names }] : []),
    ...(pdfium.FPDF_GetFormType(document) === DYNAMIC_XFA_FORM ? [{ type: 'xfa' }] : []),
  ];
}

function pageSizes(document) {
  const sizes = range(pdfium.FPDF_GetPageCount(document)).map((index) =>
    numbersFrom(Float32Array, 2, (size) => pdfium.FPDF_GetPageSizeByIndexF(document, index, size)),
  );
  if (!sizes.flat().every(Boolean)) throw damaged();
  return sizes.map(([width, height]) => ({ width, height }));
}

/** `file` is borrowed, so only what a job reads of it crosses from the app. */
export async function openPdf(file) {
  await Promise.all([startPdfium(), file.bringEnd()]);
  const access = accessTo(file);
  let loaded, parsing;

  const parse = async (bytes) =>
    (await import('../pdf/structure')).structureOf(bytes).catch(() => Promise.reject(damaged()));
  const structure = () => (parsing ??= file.whole().then(parse));

  function unload() {
    loaded?.close();
    loaded = null;
  }

  function stopAtGap(value) {
    if (file.hasGaps()) throw damaged();
    return value;
  }

  /** PDFium remembers what it failed to read, so after a gap the document is loaded afresh. */
  async function withDocument(work) {
    for (;;) {
      try {
        loaded ??= loadDocument(access);
        return stopAtGap(await work({ ...stopAtGap(loaded), structure, stopAtGap }));
      } catch (error) {
        if (!file.hasGaps() || error instanceof WebAssembly.RuntimeError) throw error;
        unload();
        await file.fillGaps();
      }
    }
  }

  return {
    inspect: () =>
      withDocument(async (pdf) => {
        const pages = pageSizes(pdf.document);
        return { pageCount: pages.length, pages, remarks: await remarksOn(pdf) };
      }),
    withPage: (number, work) => withDocument((pdf) => withPdfPage(pdf, number - 1, work)),
    close() {
      unload();
      access.release();
    },
  };
}
