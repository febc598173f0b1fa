import type { Bytes } from '@/lib/bytes';
import type { IsoTimestamp } from '@/lib/dates';

export type PecType =
  | 'message'
  | 'acceptance'
  | 'non-acceptance'
  | 'taken-in-charge'
  | 'delivery'
  | 'delivery-error'
  | 'delivery-warning'
  | 'virus-detected';

export interface EmailMessage {
  subject: string;
  fromName: string | null;
  fromAddress: string;
  toAddresses: string[];
  sentAt: IsoTimestamp | null;
  /** Plain text, also for an HTML-only message. */
  bodyText: string;
  /** Null unless the message is certified mail or one of its receipts. */
  pecType: PecType | null;
}

export interface EmailAttachment {
  fileName: string;
  mimeType: string;
  bytes: Bytes;
}

export interface ParsedEmail {
  message: EmailMessage;
  /** Excludes the PEC transport parts `daticert.xml`, `postacert.eml` and `smime.p7s`. */
  attachments: EmailAttachment[];
}
