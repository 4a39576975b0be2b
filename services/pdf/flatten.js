import {
  concatTransformationMatrix,
  drawObject,
  mergeIntoTypedArray,
  PDFArray,
  PDFDict,
  PDFRawStream,
  PDFStream,
  popGraphicsState,
  pushGraphicsState,
} from '@cantoo/pdf-lib';

import { range } from '../../utils/lists';
import { drawFormFields, marksOn } from './annotations';
import { copierBetween, createPdf, name } from './documents';
import { boundsOf, hasArea, IDENTITY, numbersOf, overlapOf, sizeOf, uprightMatrix } from './geometry';
import { createScrubber, decoded } from './scrub';

const PAGE_FORM = 'Page';

export const paint = (key, matrix) => [
  pushGraphicsState(),
  concatTransformationMatrix(...matrix),
  drawObject(key),
  popGraphicsState(),
];

/** The form that draws a whole page of a flattened PDF. */
export const formOfPage = (page) => page.node.Resources().lookup(name('XObject')).get(name(PAGE_FORM));

function visibleBox({ node }) {
  const media = boundsOf(numbersOf(node.MediaBox()));
  const crop = overlapOf(media, boundsOf(numbersOf(node.CropBox()) ?? media));
  return hasArea(crop) ? crop : media;
}

/** A single stream is reused as it is, because inflating and deflating are slow without a JIT. */
function contentAsForm({ node }, box) {
  const { context } = node;
  const contents = node.Contents();
  const entries = contents instanceof PDFArray ? contents.asArray() : [contents];
  const streams = entries.map((entry) => context.lookup(entry)).filter((entry) => entry instanceof PDFStream);
  const form =
    streams.length === 1 && streams[0] instanceof PDFRawStream
      ? PDFRawStream.of(streams[0].dict.clone(), streams[0].contents)
      : context.flateStream(
          mergeIntoTypedArray(...streams.flatMap((stream) => [decoded(stream), Uint8Array.of(10)])),
        );
  const group = node.lookupMaybe(name('Group'), PDFDict);
  const fields = {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: box,
    Resources: node.Resources() ?? {},
    ...(group && { Group: group }),
  };
  context
    .obj(fields)
    .entries()
    .forEach(([key, value]) => form.dict.set(key, value));
  return form;
}

/**
 * A new PDF of the chosen pages, each upright, cropped, and with its marks and field values painted in.
 * Nothing else of the source comes along: no links, scripts, attachments, metadata or other pages.
 */
export async function flatten(source, pageNumbers, rotation) {
  const pageCount = source.getPageCount();
  const pages = pageNumbers ?? range(pageCount).map((index) => index + 1);
  let undrawnMarks = await drawFormFields(source);
  const pdf = await createPdf();
  const copy = copierBetween(source, pdf);
  const scrub = createScrubber(source.context, { dropUnused: pages.length < pageCount });

  for (const page of pages.map((number) => source.getPage(number - 1))) {
    const box = visibleBox(page);
    const { marks, undrawn } = marksOn(page);
    undrawnMarks += undrawn;
    const layers = [{ form: contentAsForm(page, box), matrix: IDENTITY }, ...marks];
    layers.forEach(({ form }) => scrub(form));
    const turn = uprightMatrix(box, (page.node.Rotate()?.asNumber() ?? 0) + rotation);
    const whole = pdf.context.formXObject(
      layers.flatMap(({ matrix }, index) => paint(`L${index}`, matrix)),
      {
        BBox: box,
        Matrix: turn,
        Resources: {
          XObject: Object.fromEntries(
            layers.map(({ form }, index) => [`L${index}`, pdf.context.register(copy(form))]),
          ),
        },
      },
    );
    const { width, height } = sizeOf(boundsOf(box, turn));
    const flat = pdf.addPage([width, height]);
    flat.node.setXObject(name(PAGE_FORM), pdf.context.register(whole));
    flat.pushOperators(drawObject(PAGE_FORM));
  }
  return { pdf, pages, pageCount, undrawnMarks };
}
