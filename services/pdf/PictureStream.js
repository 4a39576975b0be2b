import { copyStringIntoBuffer, PDFRawStream } from '@cantoo/pdf-lib';

/**
 * A stream whose bytes are shared by its copies and written natively. The library would duplicate them for
 * each file and write them one at a time, which holds up the screens without a JIT.
 */
export class PictureStream extends PDFRawStream {
  clone(context) {
    return new PictureStream(this.dict.clone(context), this.contents);
  }

  copyBytesInto(buffer, start) {
    this.updateDict();
    let at = start + this.dict.copyBytesInto(buffer, start);
    at += copyStringIntoBuffer('\nstream\n', buffer, at);
    buffer.set(this.contents, at);
    at += this.contents.length;
    return at + copyStringIntoBuffer('\nendstream', buffer, at) - start;
  }
}
