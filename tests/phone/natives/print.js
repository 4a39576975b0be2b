import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cached, phone } from '../phone';
import { handOut } from './sharing';

const PRINTERS = {
  async outline({ html, width, height }) {
    const pdf = await require('@cantoo/pdf-lib').PDFDocument.create({ updateMetadata: false });
    (html.match(/class="sheet/g) ?? ['front']).forEach(() => pdf.addPage([width, height]));
    return pdf.save({ useObjectStreams: false });
  },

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

export const printToFileAsync = async (options) => ({
  uri: cached('Print', await PRINTERS[phone.printer](options)),
});

/** The sheet is closed without printing, which iOS reports as an error. */
export async function printAsync({ uri }) {
  handOut('viewer', uri);
  throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
}
