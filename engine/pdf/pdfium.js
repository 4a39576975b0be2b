import { init } from '@embedpdf/pdfium';

import { loadPayload } from '../askPage';

const SCRATCH_BYTES = 4096;

/** PDFium's C functions, once `startPdfium` has settled. */
export let pdfium;
let scratch;

export async function startPdfium() {
  if (pdfium) return;
  pdfium = await init({ wasmBinary: await loadPayload('pdfium'), locateFile: (name) => name });
  pdfium.PDFiumExt_Init();
  scratch = allocate(SCRATCH_BYTES);
}

export const heap = () => pdfium.pdfium.HEAPU8;
export const free = (address) => pdfium.pdfium.wasmExports.free(address);

export function allocate(length) {
  const address = pdfium.pdfium.wasmExports.malloc(length);
  if (!address) throw new Error('out of memory');
  return address;
}

/** Calls a function that answers through pointers: `call` gets `count` of them, to consecutive numbers. */
export function numbersFrom(Type, count, call) {
  const pointers = Array.from({ length: count }, (_, index) => scratch + index * Type.BYTES_PER_ELEMENT);
  heap().fill(0, scratch, scratch + count * Type.BYTES_PER_ELEMENT);
  call(...pointers);
  return Array.from(new Type(heap().buffer, scratch, count));
}

export function textFrom(call) {
  const length = call(scratch, SCRATCH_BYTES);
  return length > 2 && length <= SCRATCH_BYTES ? pdfium.pdfium.UTF16ToString(scratch) : '';
}

export function withText(text, call) {
  pdfium.pdfium.stringToUTF16(text, scratch, SCRATCH_BYTES);
  return call(scratch);
}
