import { execFileSync } from 'node:child_process';
import { imageDimensionsFromData } from 'image-dimensions';
import { Platform } from 'react-native';
import { cachedByHost, phone } from '../phone';

const IMAGE = /src="data:image\/\w+;base64,([^"]+)"/g;
const SWELLING = 3;

const keep = ({ node }, text) => node.newXObject('Unseen', node.context.register(node.context.stream(text)));

const PRINTERS = {
  /** Pages that hold their HTML unseen. Each image is stored again at several times its size, as WebKit stores it. */
  async outline({ html, width, height }, fault) {
    const { drawObject, PDFDocument } = require('@cantoo/pdf-lib');
    const pdf = await PDFDocument.create({ updateMetadata: false });
    const sheets = html.split('class="sheet').slice(1);
    for (const sheet of sheets.length ? sheets : ['']) {
      const page = pdf.addPage([width, height]);
      keep(page, sheet.replace(IMAGE, ''));
      for (const [, base64] of fault === 'dropsImages' ? [] : sheet.matchAll(IMAGE)) {
        const bytes = new Uint8Array(Buffer.from(base64, 'base64'));
        const size = imageDimensionsFromData(bytes);
        const image = pdf.context.stream(new Uint8Array(bytes.length * SWELLING), {
          Subtype: 'Image',
          Width: size.width,
          Height: size.height,
        });
        page.pushOperators(drawObject(page.node.newXObject('Image', pdf.context.register(image))));
      }
    }
    if (fault === 'spills' && sheets.length) pdf.addPage([width, height]).drawText('Exhibit');
    if (fault === 'addsBlankPage') pdf.addPage([width, height]);
    if (!sheets.length) keep(pdf.getPage(0), html + ' '.repeat(phone.frontBytes));
    return pdf.save({ useObjectStreams: false });
  },

  webkit: ({ html, ...paper }) => require('../../support/webKit.mjs').printWithWebKit(html, paper),

  /** The nearest thing to a WebView. iOS takes margins only from the option, and Android only from CSS. */
  chromium({ html, width, height, margins: { top = 0, right = 0, bottom = 0, left = 0 } = {} }) {
    const margin = Platform.OS === 'ios' ? `margin:${top}pt ${right}pt ${bottom}pt ${left}pt` : '';
    const input = html.replace(
      '</head>',
      `<style>@page{size:${width}pt ${height}pt;${margin}}</style></head>`,
    );
    return execFileSync(process.execPath, ['tests/support/printWithChromium.mjs'], {
      input,
      maxBuffer: 1 << 26,
    });
  },
};

/** Each print takes the next of `phone.printFaults`. `phone.frontBytes` stands for a front's heavy fonts. */
export async function printToFileAsync(options) {
  const fault = phone.printFaults.shift();
  if (fault === 'hangs') return new Promise(() => {});
  if (fault === 'rejects') throw new Error('An error occured while writing the PDF data');
  const bytes = await PRINTERS[phone.printer](options, fault);
  return {
    uri: cachedByHost('Print', bytes),
    base64: options.base64 ? Buffer.from(bytes).toString('base64') : null,
  };
}
