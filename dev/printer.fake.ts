import { toPromise } from '@/lib/to-promise';
import type { Printer } from '@/platform/printer';

export interface FakePrinter extends Printer {
  /** The HTML of each `renderPdf` call. */
  readonly renderedHtml: string[];
  readonly previewedUris: string[];
  isFailing: boolean;
}

function buildBlankPdf(serialNumber: number) {
  return new TextEncoder().encode(
    [
      '%PDF-1.4',
      `% Stand-in ${serialNumber}`,
      '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
      '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
      '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj',
      'trailer <</Root 1 0 R>>',
      '%%EOF',
    ].join('\n'),
  );
}

export function createFakePrinter(): FakePrinter {
  function assertAvailable() {
    if (printer.isFailing) throw new Error('printer.isFailing is true');
  }

  const printer: FakePrinter = {
    renderedHtml: [],
    previewedUris: [],
    isFailing: false,
    renderPdf: (html) =>
      toPromise(() => {
        assertAvailable();
        printer.renderedHtml.push(html);
        return buildBlankPdf(printer.renderedHtml.length);
      }),
    previewPdf: (uri) =>
      toPromise(() => {
        assertAvailable();
        printer.previewedUris.push(uri);
      }),
  };
  return printer;
}
