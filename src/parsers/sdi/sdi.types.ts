import type { IsoDate } from '@/lib/dates';

export type SdiMessageType =
  | 'metadata'
  | 'portal-metadata'
  | 'delivered'
  | 'rejected'
  | 'not-delivered'
  | 'accepted-by-recipient'
  | 'refused-by-recipient'
  | 'decision-rejected'
  | 'decision-period-expired'
  | 'undeliverable';

/** A receipt from the exchange system (SdI), or a metadata file from the tax portal. */
export interface SdiMessage {
  type: SdiMessageType;
  sdiId: string | null;
  /** The name of the invoice file as it was transmitted. */
  invoiceFileName: string | null;
  /** Lower-case hexadecimal SHA-256 of the invoice file as it was transmitted. */
  invoiceFileHash: string | null;
  date: IsoDate | null;
  reasons: { code: string | null; description: string }[];
}
