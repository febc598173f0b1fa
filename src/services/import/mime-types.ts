import type { DocumentFormat } from '../documents/document.types';

export const PDF_MIME_TYPE = 'application/pdf';

export const MIME_TYPE_BY_FORMAT: Record<Exclude<DocumentFormat, 'file'>, string> = {
  invoice: 'application/xml',
  'invoice-copy': 'application/xml',
  'sdi-message': 'application/xml',
  envelope: 'application/pkcs7-mime',
  email: 'message/rfc822',
  zip: 'application/zip',
};

const MIME_TYPE_BY_EXTENSION = new Map([
  ['csv', 'text/csv'],
  ['doc', 'application/msword'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['eml', MIME_TYPE_BY_FORMAT.email],
  ['heic', 'image/heic'],
  ['htm', 'text/html'],
  ['html', 'text/html'],
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['ods', 'application/vnd.oasis.opendocument.spreadsheet'],
  ['odt', 'application/vnd.oasis.opendocument.text'],
  ['p7m', MIME_TYPE_BY_FORMAT.envelope],
  ['pdf', PDF_MIME_TYPE],
  ['png', 'image/png'],
  ['rtf', 'application/rtf'],
  ['tif', 'image/tiff'],
  ['tiff', 'image/tiff'],
  ['txt', 'text/plain'],
  ['xls', 'application/vnd.ms-excel'],
  ['xlsx', 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'],
  ['xml', MIME_TYPE_BY_FORMAT.invoice],
  ['zip', MIME_TYPE_BY_FORMAT.zip],
]);

/** Only selects the app that opens a file; the importer detects types by content. */
export function getMimeTypeOfName(fileName: string): string {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return MIME_TYPE_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}
