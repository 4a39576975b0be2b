import { range } from '../../utils/lists';
import { withPdfPage } from '../pdf/page';
import { allocate, free, heap, numbersFrom, pdfium, startPdfium, textFrom } from '../pdf/pdfium';
import { damaged, needsPassword } from '../problems';

const PASSWORD_ERRORS = [4, 5];
const DYNAMIC_XFA_FORM = 2;

function load(address, length) {
  const document = pdfium.FPDF_LoadMemDocument(address, length, '');
  if (document && pdfium.FPDF_GetPageCount(document) > 0) return document;
  const isLocked = !document && PASSWORD_ERRORS.includes(pdfium.FPDF_GetLastError());
  pdfium.FPDF_CloseDocument(document);
  free(address);
  throw isLocked ? needsPassword() : damaged();
}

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
  return range(pdfium.FPDF_GetPageCount(document)).map((index) => {
    const [width, height] = numbersFrom(Float32Array, 2, (size) =>
      pdfium.FPDF_GetPageSizeByIndexF(document, index, size),
    );
    if (!width || !height) throw damaged();
    return { width, height };
  });
}

export async function openPdf(bytes) {
  await startPdfium();
  const { length } = bytes;
  const address = allocate(length + 1);
  heap().set(bytes, address);
  const document = load(address, length);
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);

  let parsing;
  const parse = async () =>
    (await import('../pdf/structure')).structureOf(heap().slice(address, address + length));
  const structure = () => (parsing ??= parse().catch(() => Promise.reject(damaged())));
  const pdf = { document, form, structure };

  return {
    async inspect() {
      const pages = pageSizes(document);
      return { pageCount: pages.length, pages, remarks: await remarksOn(pdf) };
    },
    withPage: (number, work) => withPdfPage(pdf, number - 1, work),
    close() {
      pdfium.PDFiumExt_ExitFormFillEnvironment(form);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      pdfium.FPDF_CloseDocument(document);
      free(address);
    },
  };
}
