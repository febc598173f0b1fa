import type { Attachment, Email } from 'postal-mime';

import type { EmailAttachment } from './email.types';

export const MESSAGE_MIME_TYPE = 'message/rfc822';

/** A larger inline image is content, such as the photo of a receipt. */
const MAX_LOGO_SIZE = 100 * 1024;

const SIGNATURE_MIME_TYPE_PATTERN = /^application\/(x-)?pkcs7-signature$/;

const EXTENSIONS_BY_MIME_TYPE = new Map([
  ['application/pdf', 'pdf'],
  ['application/pkcs7-mime', 'p7m'],
  ['application/x-pkcs7-mime', 'p7m'],
  ['application/xml', 'xml'],
  ['application/zip', 'zip'],
  ['image/gif', 'gif'],
  ['image/jpeg', 'jpg'],
  ['image/png', 'png'],
  [MESSAGE_MIME_TYPE, 'eml'],
  ['message/delivery-status', 'txt'],
  ['text/calendar', 'ics'],
  ['text/csv', 'csv'],
  ['text/html', 'html'],
  ['text/plain', 'txt'],
  ['text/xml', 'xml'],
]);

// The default `attachmentEncoding` gives binary content, never a string.
const getBytes = (part: Attachment) => new Uint8Array(part.content as ArrayBuffer);

function isInlineLogo(part: Attachment, html: string): boolean {
  return (
    part.mimeType.startsWith('image/') &&
    part.contentId !== undefined &&
    html.includes(`cid:${part.contentId.replace(/^<|>$/g, '')}`) &&
    getBytes(part).length <= MAX_LOGO_SIZE
  );
}

/** A `.p7s` file of another name is a detached signature that the sender attached. */
function isMessageSignature({ filename, mimeType }: Attachment): boolean {
  return filename
    ? filename.toLowerCase() === 'smime.p7s'
    : SIGNATURE_MIME_TYPE_PATTERN.test(mimeType);
}

function getFileName(part: Attachment, index: number): string {
  const name = part.filename?.split(/[/\\]/).pop()?.trim();
  if (!name)
    return `attachment-${index + 1}.${EXTENSIONS_BY_MIME_TYPE.get(part.mimeType) ?? 'bin'}`;
  // Mail clients name an attached message after its subject.
  return part.mimeType === MESSAGE_MIME_TYPE && !/\.eml$/i.test(name) ? `${name}.eml` : name;
}

export function listAttachments(email: Email): EmailAttachment[] {
  return email.attachments
    .filter((part) => !isMessageSignature(part) && !isInlineLogo(part, email.html ?? ''))
    .map((part, index) => ({
      fileName: getFileName(part, index),
      mimeType: part.mimeType,
      bytes: getBytes(part),
    }));
}
