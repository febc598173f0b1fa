import { getText, type XmlElement } from '../xml/xml-element';
import { readBase64, readCode } from '../xml/xml-values';
import type { EmbeddedAttachment } from './fatturapa.types';

const DEFAULT_FILE_NAME = 'attachment';
const PDF_BASE64_PREFIX = 'JVBERi';
const FILE_EXTENSION = /\.(?:[a-z][a-z0-9]{1,4}|7z)$/i;
/** Matches `PDF`, `.pdf` and `application/pdf`. */
const STATED_FORMAT = /(?:^|[./])([A-Z0-9]{2,4})$/;
const COMPRESSION_EXTENSIONS = new Map([
  ['ZIP', 'zip'],
  ['RAR', 'rar'],
  ['7Z', '7z'],
  ['GZ', 'gz'],
  ['GZIP', 'gz'],
]);

function findExtension(attachment: XmlElement, name: string, base64: string): string | undefined {
  // The content outranks the statement: some issuers declare ZIP for every attachment.
  if (base64.startsWith(PDF_BASE64_PREFIX)) return 'pdf';
  const compression = readCode(attachment, 'AlgoritmoCompressione') ?? '';
  if (COMPRESSION_EXTENSIONS.has(compression)) return COMPRESSION_EXTENSIONS.get(compression);
  if (FILE_EXTENSION.test(name)) return undefined;
  return STATED_FORMAT.exec(readCode(attachment, 'FormatoAttachment') ?? '')?.[1]?.toLowerCase();
}

/** Drops a Windows directory, and adds the extension that another app needs to open the file. */
function readFileName(attachment: XmlElement, base64: string): string {
  const name = getText(attachment, 'NomeAttachment')?.split('\\').pop() || DEFAULT_FILE_NAME;
  const extension = findExtension(attachment, name, base64);
  return !extension || name.toLowerCase().endsWith(`.${extension}`) ? name : `${name}.${extension}`;
}

/** Reads one `Allegati` element without decoding its content. */
export function readAttachment(attachment: XmlElement): EmbeddedAttachment & { base64: string } {
  const base64 = readBase64(attachment, 'Attachment');
  const paddingIndex = base64.indexOf('=');
  return {
    fileName: readFileName(attachment, base64),
    description: getText(attachment, 'DescrizioneAttachment'),
    size: Math.floor(((paddingIndex === -1 ? base64.length : paddingIndex) * 3) / 4),
    base64,
  };
}
