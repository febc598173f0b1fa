import type { VatSummaryRow } from '@/parsers/fatturapa/fatturapa.types';

import type { InvoiceContent } from '../../invoices/invoice.types';
import { toSignedCents } from '../../payments/payment-rules';
import type { ExportedInvoice, GroupTotals } from './accountant.types';

const SPLIT_PAYMENT_CODE = 'S';

type VatAmounts = Omit<VatSummaryRow, 'legalReference'>;

export type VatTotal = Omit<VatAmounts, 'chargeability'> &
  Pick<GroupTotals, 'group' | 'currency'> & { isSplitPayment: boolean };

/** An invoice without a VAT summary counts as one row without a rate. */
function listVatAmounts({ vatSummary, amounts }: InvoiceContent): VatAmounts[] {
  if (vatSummary.length > 0) return vatSummary;
  return [{ ...amounts, vatRate: null, vatNature: null, chargeability: null }];
}

function compareTotals(a: VatTotal, b: VatTotal): number {
  return (
    Number(b.vatRate) - Number(a.vatRate) ||
    (a.vatNature ?? '').localeCompare(b.vatNature ?? '') ||
    Number(a.isSplitPayment) - Number(b.isSplitPayment)
  );
}

/** Sums VAT summaries by group, currency, rate and nature. Split payment has rows of its own. */
export function createVatTotals() {
  const totalByKey = new Map<string, VatTotal>();

  return {
    addInvoice({ group, content }: ExportedInvoice): void {
      for (const row of listVatAmounts(content)) {
        const identity = {
          group,
          currency: content.currency,
          // `22` and `22.00` are one rate, and a nature always stands for a rate of zero.
          vatRate: row.vatNature || row.vatRate === null ? null : String(Number(row.vatRate)),
          vatNature: row.vatNature,
          isSplitPayment: row.chargeability === SPLIT_PAYMENT_CODE && row.vatNature === null,
        };
        const key = JSON.stringify(identity);
        const total = totalByKey.get(key) ?? { ...identity, taxableCents: 0, vatCents: 0 };
        total.taxableCents += toSignedCents(content.amounts, row.taxableCents);
        total.vatCents += toSignedCents(content.amounts, row.vatCents);
        totalByKey.set(key, total);
      }
    },

    /** Highest rate first, then the natures. */
    listTotals: () => [...totalByKey.values()].sort(compareTotals),
  };
}
