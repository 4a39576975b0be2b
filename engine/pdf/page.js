import { canvasOf } from '../pixels/canvas';
import { coversIn, paintCovers } from '../pixels/marks';
import { damaged } from '../problems';
import { settleAnnotations } from './annotations';
import { drawPage, placerFor } from './drawing';
import { typeSizesIn } from './letters';
import { findMissingGlyphs, paintGlyphs } from './missingGlyphs';
import { pdfium } from './pdfium';
import { visibleLines } from './visibleText';

// Smoothing, and the scaling of a scan, carry a little of each pixel into the next.
const DRAWING_SMEAR = 1;

async function withLoadedPage(document, index, work) {
  const handle = pdfium.FPDF_LoadPage(document, index);
  if (!handle) throw damaged();
  try {
    return await work(handle);
  } finally {
    pdfium.FPDF_ClosePage(handle);
  }
}

async function pageOf(loaded, isOnHiddenLayer, stopAtGap) {
  const { redactions, undrawnMarks } = await settleAnnotations(loaded.handle, loaded.place, isOnHiddenLayer);
  const { glyphs, hasUndrawnText } = await findMissingGlyphs(loaded);
  return {
    width: loaded.width,
    height: loaded.height,
    maxScale: Infinity,
    isPdf: true,
    remarks: [
      ...(hasUndrawnText ? [{ type: 'undrawnText' }] : []),
      ...(undrawnMarks ? [{ type: 'undrawnMarks', count: undrawnMarks }] : []),
    ],
    paint(region, size, covers) {
      const canvas = canvasOf(stopAtGap(drawPage(loaded, region, size)));
      paintGlyphs(canvas, region, glyphs);
      paintCovers(canvas, region, [...coversIn(region, { blackOuts: redactions }), ...covers], DRAWING_SMEAR);
      return canvas;
    },
    typeSizesIn: (region) => typeSizesIn(loaded.handle, region, loaded.place),
    visibleLines: (grey) => visibleLines({ ...loaded, glyphs, redactions }, grey),
  };
}

export const withPdfPage = ({ document, form, structure, stopAtGap }, index, work) =>
  withLoadedPage(document, index, async (handle) => {
    pdfium.FORM_OnAfterLoadPage(handle, form);
    const loaded = {
      handle,
      form,
      width: pdfium.FPDF_GetPageWidthF(handle),
      height: pdfium.FPDF_GetPageHeightF(handle),
      place: placerFor(handle),
      /** A second copy of the page, whose objects may be changed and are then thrown away. */
      withSpare: (change) => withLoadedPage(document, index, change),
    };
    try {
      const isOnHiddenLayer = async (annotation) => (await structure()).isOnHiddenLayer(index, annotation);
      return await work(await pageOf(stopAtGap(loaded), isOnHiddenLayer, stopAtGap));
    } finally {
      pdfium.FORM_OnBeforeClosePage(handle, form);
    }
  });
