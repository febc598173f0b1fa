import type { Bytes } from '@/lib/bytes';

export interface Printer {
  /** Renders A4 pages and leaves no file behind. */
  renderPdf(html: string): Promise<Bytes>;
  /** Opens the system print preview on a PDF in `Files.temporary`. Cancelling is not an error. */
  previewPdf(uri: string): Promise<void>;
}
