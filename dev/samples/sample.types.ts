import type { Bytes } from '@/lib/bytes';
import type { IsoDate } from '@/lib/dates';

import type { EnvelopeOptions } from '../../test/builders/envelope';
import type { InvoiceOptions, PartyOptions } from '../../test/builders/invoice-options';

export interface SampleFile {
  name: string;
  bytes: Bytes;
}

export interface SampleInvoice extends InvoiceOptions {
  supplier: PartyOptions;
  number: string;
  date: IsoDate;
  /** Present when the invoice comes in a P7M envelope. */
  envelope?: EnvelopeOptions;
  /** The invoice arrives attached to a message, which has this format. */
  deliveredBy?: 'pec' | 'html-email';
  sdiReceipt?: 'delivered' | 'rejected';
}
