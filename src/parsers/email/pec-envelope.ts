import type { Bytes } from '@/lib/bytes';

import { MESSAGE_MIME_TYPE } from './attachments';
import { readHeaderNames } from './detect-email';
import type { EmailAttachment, PecType } from './email.types';
import type { MimeMessage } from './mime-message';

export interface PecEnvelope {
  pecType: PecType | null;
  /** A receipt has a subject and body of its own; a transport envelope only wraps a message. */
  isReceipt: boolean;
  certificationData: EmailAttachment | undefined;
  innerMessage: EmailAttachment | undefined;
}

const TRANSPORT_HEADER = 'x-trasporto';
const RECEIPT_HEADER = 'x-ricevuta';
const TRANSPORT_TYPE = 'posta-certificata';

/** Keyed by the value of either header, which equals the `tipo` attribute of `daticert.xml`. */
const PEC_TYPES = new Map<string, PecType>([
  [TRANSPORT_TYPE, 'message'],
  ['accettazione', 'acceptance'],
  ['non-accettazione', 'non-acceptance'],
  ['presa-in-carico', 'taken-in-charge'],
  ['avvenuta-consegna', 'delivery'],
  ['errore-consegna', 'delivery-error'],
  ['preavviso-errore-consegna', 'delivery-warning'],
  ['rilevazione-virus', 'virus-detected'],
]);

function readCertifiedType(certificationData: EmailAttachment): string | undefined {
  const xml = new TextDecoder().decode(certificationData.bytes);
  return /<postacert\s[^<>]*?\btipo\s*=\s*["']([a-z-]+)/.exec(xml)?.[1];
}

export function hasPecHeader(bytes: Bytes): boolean {
  const names = readHeaderNames(bytes);
  return names.has(TRANSPORT_HEADER) || names.has(RECEIPT_HEADER);
}

/**
 * Returns null for ordinary mail. An anomaly envelope, and a PEC forwarded inline, which keeps its
 * parts and loses its headers, are envelopes with a null `pecType`.
 */
export function findPecEnvelope({ attachments, getHeader }: MimeMessage): PecEnvelope | null {
  const findByName = (name: string) =>
    attachments.find(({ fileName }) => fileName.toLowerCase() === name);
  const headerType = (getHeader(RECEIPT_HEADER) || getHeader(TRANSPORT_HEADER)).toLowerCase();
  const certificationData = findByName('daticert.xml');
  const certifiedType = certificationData && readCertifiedType(certificationData);
  const isAnomaly = headerType === 'errore';
  const innerMessage =
    findByName('postacert.eml') ??
    (isAnomaly ? attachments.find(({ mimeType }) => mimeType === MESSAGE_MIME_TYPE) : undefined);

  const envelopeType = headerType || certifiedType;
  const isCertified = headerType === certifiedType;
  if (!envelopeType || (!isCertified && !innerMessage)) return null;
  return {
    pecType: isCertified ? (PEC_TYPES.get(envelopeType) ?? null) : null,
    isReceipt: envelopeType !== TRANSPORT_TYPE && !isAnomaly,
    certificationData,
    innerMessage,
  };
}
