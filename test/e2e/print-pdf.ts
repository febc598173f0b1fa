import { execFileSync } from 'node:child_process';

import { test, type Page } from '@playwright/test';

import type { Preview } from './preview-driver';

const PAGE_SEPARATOR = '\f';

/** Prints the HTML that the app last gave its printer, and reads the PDF back with Poppler. */
export async function printLastHtml(app: Preview, page: Page) {
  const getHtml = () => app.evaluate(({ fakes }) => fakes.printer.renderedHtml.at(-1) ?? '');
  await test.expect.poll(getHtml).not.toBe('');

  const printPage = await page.context().newPage();
  const pdfPath = test.info().outputPath('printed.pdf');
  await printPage.setContent(await getHtml());
  await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });

  const text = execFileSync('pdftotext', ['-layout', pdfPath, '-'], { encoding: 'utf8' });
  const pageTexts = text
    .split(PAGE_SEPARATOR)
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, ' '));
  return {
    printPage,
    pageTexts,
    text: pageTexts.join(' '),
    info: execFileSync('pdfinfo', [pdfPath], { encoding: 'utf8' }),
  };
}
