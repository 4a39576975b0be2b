import { layOut } from './webPrinter/layOut.web';

/** expo-print makes no file in a browser, so the same HTML is laid out by the browser and drawn into a PDF. */
export async function print(html, paper) {
  const { drawPages } = require('./webPrinter/drawPages.web');
  return drawPages(await layOut(html, paper), paper);
}
