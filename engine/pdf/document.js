import { BLOCK_BYTES } from '../blocks';
import { damaged, needsPassword } from '../problems';
import { allocate, free, heap, pdfium } from './pdfium';

const PASSWORD_ERRORS = [4, 5];

/** PDFium's FPDF_FILEACCESS: a length, and the function that it calls for bytes. */
export function accessTo(file) {
  const reader = pdfium.pdfium.addFunction((_, position, address, length) => {
    const target = heap().subarray(address, address + length);
    if (file.read(position, target)) return 1;
    // PDFium aborts if it is refused the middle of a stream whose ends it has seen, so it gets zeros.
    target.fill(0);
    return Number(length >= BLOCK_BYTES);
  }, 'iiiii');
  const address = allocate(3 * Uint32Array.BYTES_PER_ELEMENT);
  new Uint32Array(heap().buffer, address, 3).set([file.size, reader, 0]);
  return {
    address,
    release() {
      free(address);
      pdfium.pdfium.removeFunction(reader);
    },
  };
}

export function loadDocument(access) {
  const document = pdfium.FPDF_LoadCustomDocument(access.address, '');
  if (!document || pdfium.FPDF_GetPageCount(document) <= 0) {
    const isLocked = !document && PASSWORD_ERRORS.includes(pdfium.FPDF_GetLastError());
    pdfium.FPDF_CloseDocument(document);
    throw isLocked ? needsPassword() : damaged();
  }
  const formInfo = pdfium.PDFiumExt_OpenFormFillInfo();
  const form = pdfium.PDFiumExt_InitFormFillEnvironment(document, formInfo);
  return {
    document,
    form,
    close() {
      pdfium.PDFiumExt_ExitFormFillEnvironment(form);
      pdfium.PDFiumExt_CloseFormFillInfo(formInfo);
      pdfium.FPDF_CloseDocument(document);
    },
  };
}
