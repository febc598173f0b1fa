/** Credits are subtracted from every amount. */
export interface InvoiceSums {
  invoiceCount: number;
  taxableCents: number;
  vatCents: number;
  withholdingCents: number;
  totalCents: number;
}

/** The columns of `InvoiceSums`, for a grouped query on `INVOICES_IN_RANGE`. */
export const INVOICE_SUM_COLUMNS = `
  count(*) AS invoiceCount, total(taxable_cents) AS taxableCents, total(vat_cents) AS vatCents,
  total(withholding_cents) AS withholdingCents, total(total_cents) AS totalCents`;

/** Takes two parameters: the first and the last date. */
export const INVOICES_IN_RANGE = `
  FROM documents CROSS JOIN invoices ON document_id = id
  WHERE is_listed AND documents.date BETWEEN ? AND ?`;
