// Reads a printer's pages just far enough to find their images and their blank ones.
import { arrayAsString, decodePDFRawStream, PDFArray, PDFDict, PDFName } from '@cantoo/pdf-lib';

import { pdfImageOf } from '../../utils/pdfImage';
import { PictureStream } from './PictureStream';

const name = PDFName.of;
const DRAWN_OBJECT = /\/([^\s/]+)\s+Do\b/g;
const DRAWS_SOMETHING = /\b(Tj|TJ|Do)\b/;
// A longer page is not worth inflating to find out.
const MOST_BYTES_OF_A_BLANK = 1000;

const textOf = (stream) => arrayAsString(decodePDFRawStream(stream).decode());

function streamsOf({ node }) {
  const contents = node.Contents() ?? [];
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents].flat();
  return streams.map((stream) => node.context.lookup(stream));
}

const instructionsOf = (page) => streamsOf(page).map(textOf).join('\n');

const isBlank = (page) =>
  streamsOf(page).every((stream) => stream.getContentsSize() < MOST_BYTES_OF_A_BLANK) &&
  !DRAWS_SOMETHING.test(instructionsOf(page));

/** In drawing order, and also from inside the groups that some printers wrap them in. */
function imagesDrawnBy(instructions, resources) {
  return [...instructions.matchAll(DRAWN_OBJECT)].flatMap(([, key]) => {
    const ref = resources.lookup(name('XObject'), PDFDict).get(name(key));
    const object = resources.context.lookup(ref);
    const entry = (field) => object.dict.lookup(name(field));
    return entry('Subtype') === name('Image')
      ? { ref, width: entry('Width').asNumber(), height: entry('Height').asNumber() }
      : imagesDrawnBy(textOf(object), entry('Resources') ?? resources);
  });
}

/** The pages without the blank one that some WebViews add at the end. */
export function pagesOf(printout, leastCount) {
  const pages = printout.getPages();
  const endsBlank = pages.length > leastCount && isBlank(pages.at(-1));
  return endsBlank ? pages.slice(0, -1) : pages;
}

// Resampling moves each side by up to a pixel.
const isSameShape = (image, { width, height }) =>
  Math.abs(image.width * height - image.height * width) <= width + height;

const isSameSize = (image, picture) => image.width === picture.width && image.height === picture.height;

/**
 * The image object that holds each of a page's pictures, found by drawing order and size, since an emoji
 * in a heading may be an image too. It is undefined for a picture that the printer cut into strips.
 */
export function holdersOf(page, pictures) {
  const images = imagesDrawnBy(instructionsOf(page), page.node.Resources());
  if (images.length < pictures.length) throw new Error('the printer left a picture out');
  if (images.length === pictures.length) {
    if (!images.every((image, index) => isSameShape(image, pictures[index])))
      throw new Error('the printer changed the order of the pictures');
    return images.map(({ ref }) => ref);
  }
  return pictures.map((picture) => {
    const index = images.findIndex((image) => isSameSize(image, picture));
    return index < 0 ? undefined : images.splice(index, 1)[0].ref;
  });
}

/** Printers store images in their own way, WebKit at twenty times the size. This puts the prepared bytes back. */
export function putPicture({ context }, holder, bytes) {
  const { dictionary, stream } = pdfImageOf(bytes);
  context.assign(holder, new PictureStream(context.obj(dictionary), stream));
}
