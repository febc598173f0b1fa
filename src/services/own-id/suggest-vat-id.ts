import type { SqlExecutor } from '@/database/database';

import { requireInvoice } from '../invoices/invoice.repository';
import { findMostConnectedVatId } from './own-id.repository';
import { findVatIdProblem } from './vat-id';

const MIN_PARTNER_COUNT = 2;
const MIN_INVOICE_SHARE = 0.5;

export interface VatIdSuggestion {
  vatId: string;
  name: string;
}

/**
 * The user is on most invoices, with several partners. Recurrence alone is no evidence: a
 * household's utility is on every invoice too, but it bills no VAT ID and nobody bills it.
 */
export async function suggestVatId(executor: SqlExecutor): Promise<VatIdSuggestion | null> {
  const usage = await findMostConnectedVatId(executor);
  if (!usage || findVatIdProblem(usage.vatId)) return null;
  if (usage.partnerCount < MIN_PARTNER_COUNT || usage.invoiceShare < MIN_INVOICE_SHARE) return null;

  const { supplier, customer } = (await requireInvoice(executor, usage.latestInvoiceId)).content;
  return { vatId: usage.vatId, name: (supplier.vatId === usage.vatId ? supplier : customer).name };
}
