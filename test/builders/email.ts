import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';
import type { PecType } from '@/parsers/email/email.types';

export interface AttachmentOptions {
  fileName?: string;
  content: Bytes | string;
  /** Defaults to `message/rfc822` for an `.eml` name, otherwise to `application/octet-stream`. */
  mimeType?: string;
  disposition?: 'attachment' | 'inline';
  contentId?: string;
}

export interface EmailOptions {
  subject?: string;
  /** An address, or `Name <address>`. */
  from?: string;
  to?: string;
  date?: IsoTimestamp;
  /** With `html` and without `text`, the message is HTML-only. */
  text?: string;
  html?: string;
  attachments?: AttachmentOptions[];
  headers?: Record<string, string>;
}

/** The other options describe the inner message. */
export interface PecOptions extends EmailOptions {
  type?: PecType | 'anomaly';
}

const DEFAULT_SUBJECT = 'Invio documenti';
const DEFAULT_SENDER = 'Mario Rossi <mario.rossi@example.com>';
const BASE64_BYTES_PER_LINE = 57;

const PEC_FORMATS: Record<PecType | 'anomaly', { value: string; subjectPrefix: string }> = {
  message: { value: 'posta-certificata', subjectPrefix: 'POSTA CERTIFICATA' },
  anomaly: { value: 'errore', subjectPrefix: 'ANOMALIA MESSAGGIO' },
  acceptance: { value: 'accettazione', subjectPrefix: 'ACCETTAZIONE' },
  'non-acceptance': { value: 'non-accettazione', subjectPrefix: 'AVVISO DI NON ACCETTAZIONE' },
  'taken-in-charge': { value: 'presa-in-carico', subjectPrefix: 'PRESA IN CARICO' },
  delivery: { value: 'avvenuta-consegna', subjectPrefix: 'CONSEGNA' },
  'delivery-error': { value: 'errore-consegna', subjectPrefix: 'AVVISO DI MANCATA CONSEGNA' },
  'delivery-warning': {
    value: 'preavviso-errore-consegna',
    subjectPrefix: 'AVVISO DI MANCATA CONSEGNA PER SUP. TEMPO MASSIMO',
  },
  'virus-detected': { value: 'rilevazione-virus', subjectPrefix: 'PROBLEMA DI SICUREZZA' },
};

function encodeBase64Lines(content: Bytes | string): string[] {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const lines: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BASE64_BYTES_PER_LINE) {
    lines.push(
      btoa(String.fromCharCode(...bytes.subarray(offset, offset + BASE64_BYTES_PER_LINE))),
    );
  }
  return lines;
}

function encodeHeaderText(text: string): string {
  return /^[ -~]*$/.test(text) ? text : `=?UTF-8?B?${encodeBase64Lines(text).join('')}?=`;
}

function formatBase64Part(headers: string[], content: Bytes | string): string {
  const body = encodeBase64Lines(content).join('\r\n');
  return [...headers, 'Content-Transfer-Encoding: base64', '', body].join('\r\n');
}

function formatAttachment(attachment: AttachmentOptions): string {
  const { fileName, content, contentId, disposition = 'attachment' } = attachment;
  const mimeType =
    attachment.mimeType ??
    (fileName?.endsWith('.eml') ? 'message/rfc822' : 'application/octet-stream');
  const nameParameter = fileName ? `; filename="${encodeHeaderText(fileName)}"` : '';
  const headers = [
    `Content-Type: ${mimeType}`,
    `Content-Disposition: ${disposition}${nameParameter}`,
    ...(contentId ? [`Content-ID: <${contentId}>`] : []),
  ];
  if (mimeType !== 'message/rfc822') return formatBase64Part(headers, content);
  // RFC 2046 allows no base64 for an attached message.
  const message = typeof content === 'string' ? content : new TextDecoder().decode(content);
  return [...headers, '', message].join('\r\n');
}

function formatMultipart(subtype: string, parts: string[]): string {
  // An enclosing part is longer than any part inside it, so nested boundaries differ.
  const boundary = `=_${parts.reduce((length, part) => length + part.length, 0)}_=`;
  return [
    `Content-Type: multipart/${subtype}; boundary="${boundary}"`,
    '',
    ...parts.flatMap((part) => [`--${boundary}`, part]),
    `--${boundary}--`,
  ].join('\r\n');
}

function formatBody({ text, html }: EmailOptions): string {
  const textPart = formatBase64Part(
    ['Content-Type: text/plain; charset=UTF-8'],
    text ?? 'In allegato i documenti.',
  );
  if (html === undefined) return textPart;
  const htmlPart = formatBase64Part(['Content-Type: text/html; charset=UTF-8'], html);
  return text === undefined ? htmlPart : formatMultipart('alternative', [textPart, htmlPart]);
}

export function buildEmail(options: EmailOptions = {}): Bytes {
  const { attachments = [], date = '2026-03-31T08:30:00.000Z' } = options;
  const headers = {
    From: options.from ?? DEFAULT_SENDER,
    To: options.to ?? 'destinatario@example.com',
    Subject: encodeHeaderText(options.subject ?? DEFAULT_SUBJECT),
    Date: new Date(date).toUTCString().replace('GMT', '+0000'),
    'MIME-Version': '1.0',
    ...options.headers,
  };
  const body = formatBody(options);
  const lines = [
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    attachments.length > 0
      ? formatMultipart('mixed', [body, ...attachments.map(formatAttachment)])
      : body,
  ];
  return new TextEncoder().encode(`${lines.join('\r\n')}\r\n`);
}

/** Builds a transport envelope by default. Of the receipts, only `delivery` embeds the message. */
export function buildPec({ type = 'message', ...inner }: PecOptions = {}): Bytes {
  const { value, subjectPrefix } = PEC_FORMATS[type];
  const isTransport = type === 'message' || type === 'anomaly';
  const subject = inner.subject ?? DEFAULT_SUBJECT;
  const certificationData: AttachmentOptions = {
    fileName: 'daticert.xml',
    mimeType: 'application/xml',
    content: `<?xml version="1.0" encoding="UTF-8"?>\n<postacert tipo="${value}" errore="nessuno"/>`,
  };
  const innerMessage: AttachmentOptions = {
    fileName: 'postacert.eml',
    disposition: 'inline',
    content: buildEmail(inner),
  };
  return buildEmail({
    from: 'posta-certificata@pec.example.com',
    to: isTransport ? inner.to : (inner.from ?? DEFAULT_SENDER),
    subject: `${subjectPrefix}: ${subject}`,
    date: inner.date,
    text: `Comunicazione del gestore di posta certificata sul messaggio "${subject}".`,
    headers: { [isTransport ? 'X-Trasporto' : 'X-Ricevuta']: value },
    attachments: [
      ...(type === 'anomaly' ? [] : [certificationData]),
      ...(isTransport || type === 'delivery' ? [innerMessage] : []),
      { fileName: 'smime.p7s', mimeType: 'application/pkcs7-signature', content: 'signature' },
    ],
  });
}
