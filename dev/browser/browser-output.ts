import type { Platform } from '@/platform/platform';

import type { Fakes } from '../fakes';
import type { RecordedFile } from '../sharing.fake';

// HTML or SVG from an imported file would run its scripts on the preview's origin.
const VIEWABLE_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'text/plain'];

function createObjectUrl(content: BlobPart, mimeType: string) {
  return URL.createObjectURL(new Blob([content], { type: mimeType }));
}

function downloadFile({ name, mimeType, bytes }: RecordedFile) {
  const href = createObjectUrl(bytes, mimeType);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

function openFile(file: RecordedFile) {
  if (VIEWABLE_TYPES.includes(file.mimeType)) {
    window.open(createObjectUrl(file.bytes, file.mimeType));
  } else {
    downloadFile(file);
  }
}

/** Adds a visible effect to the stand-ins that otherwise only record what leaves the app. */
export function createBrowserOutput({
  device,
  printer,
  sharing,
}: Fakes): Pick<Platform, 'device' | 'printer' | 'sharing'> {
  return {
    device: {
      ...device,
      copyText: (text) => navigator.clipboard.writeText(text),
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return device.openUrl(url);
      },
    },
    printer: {
      ...printer,
      // A page cannot render a PDF, so the preview prints the HTML that the PDF is made from.
      async previewPdf(uri) {
        await printer.previewPdf(uri);
        const html = printer.renderedHtml.at(-1) ?? '';
        const printWindow = window.open(createObjectUrl(html, 'text/html;charset=utf-8'));
        printWindow?.addEventListener('load', () => printWindow.print());
      },
    },
    sharing: {
      async shareFile(file) {
        await sharing.shareFile(file);
        sharing.sharedFiles.splice(0).forEach(downloadFile);
      },
      async viewFile(file) {
        const isViewed = await sharing.viewFile(file);
        sharing.viewedFiles.splice(0).forEach(openFile);
        return isViewed;
      },
    },
  };
}
