// Prints the HTML on standard input to a PDF on standard output.
import { text } from 'node:stream/consumers';

import { chromium } from 'playwright-core';

import { findChromium } from '../../scripts/tools.mjs';

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
await page.setContent(await text(process.stdin));
process.stdout.write(await page.pdf({ preferCSSPageSize: true }));
await browser.close();
