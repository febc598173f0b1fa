import type { SqlExecutor } from '@/database/database';

import { defineSetting } from '../settings/settings.repository';

/** With its country prefix. */
export const ownVatIdSetting = defineSetting<string | null>('ownVatId', null);

/** The suggestions that the user has declined. */
export const dismissedVatIdsSetting = defineSetting<string[]>('dismissedVatIds', []);

/** Bounds the cost of a query that runs after every write. */
const SAMPLE_SIZE = 500;

export interface VatIdUsage {
  vatId: string;
  /** The share of the sampled invoices that name the ID, from 0 to 1. */
  invoiceShare: number;
  /** The distinct suppliers that billed the ID, plus the distinct VAT IDs that it billed. */
  partnerCount: number;
  latestInvoiceId: number;
}

/** Returns the VAT ID with the most trading partners in the invoices imported last. */
export function findMostConnectedVatId(executor: SqlExecutor) {
  return executor.getFirst<VatIdUsage>(
    `WITH sample AS (
       SELECT document_id, supplier_key, supplier_vat_id, customer_vat_id FROM invoices
       ORDER BY document_id DESC LIMIT ${SAMPLE_SIZE}
     ), parties (document_id, vat_id, partner_key) AS (
       SELECT document_id, customer_vat_id, supplier_key FROM sample
       UNION ALL SELECT document_id, supplier_vat_id, customer_vat_id FROM sample
     )
     SELECT vat_id AS vatId,
       1.0 * count(DISTINCT document_id) / (SELECT count(*) FROM sample) AS invoiceShare,
       count(DISTINCT nullif(partner_key, vat_id)) AS partnerCount,
       max(document_id) AS latestInvoiceId
     FROM parties WHERE vat_id IS NOT NULL
     GROUP BY vat_id ORDER BY partnerCount DESC, invoiceShare DESC LIMIT 1`,
  );
}
