import type { SqlExecutor } from '@/database/database';
import { createTimeSlicer } from '@/lib/scheduling';

import { deleteUnusedContacts } from '../contacts/counterparty.repository';
import { normalizeVatId } from '../contacts/party-key';
import { requireDocument } from '../documents/document.repository';
import {
  listInvoiceIdsChangingDirection,
  listInvoiceLines,
  requireInvoice,
} from '../invoices/invoice.repository';
import { relistInvoice } from '../invoices/store-invoice';
import { listPaymentRecords } from '../payments/payment.repository';
import type { ServiceContext } from '../service-context';
import { dismissedVatIdsSetting, ownVatIdSetting } from './own-id.repository';
import { suggestVatId } from './suggest-vat-id';

async function recomputeDirections(transaction: SqlExecutor, ownVatId: string | null) {
  const invoiceIds = await listInvoiceIdsChangingDirection(transaction, ownVatId);
  const previousContactIds: (number | null)[] = [];
  const yieldWhenDue = createTimeSlicer();
  for (const paymentRecord of await listPaymentRecords(transaction, invoiceIds)) {
    const { fileName, counterpartyId } = await requireDocument(
      transaction,
      paymentRecord.invoiceId,
    );
    const { content } = await requireInvoice(transaction, paymentRecord.invoiceId);
    const lines = await listInvoiceLines(transaction, paymentRecord.invoiceId);
    await relistInvoice(transaction, { ...content, lines }, paymentRecord, { fileName, ownVatId });
    previousContactIds.push(counterpartyId);
    await yieldWhenDue();
  }
  // Until the ID is known, the user appears as a supplier of their own invoices.
  await deleteUnusedContacts(transaction, previousContactIds);
}

export function createOwnIdService({ database }: ServiceContext) {
  return {
    getOwnVatId: () => ownVatIdSetting.read(database),

    /** Accepts the ID with or without `IT`, and recomputes directions and counterparties. */
    setOwnVatId: (input: string | null) =>
      database.runTransaction(async (transaction) => {
        const ownVatId = input ? normalizeVatId(input) : null;
        await ownVatIdSetting.write(transaction, ownVatId);
        await recomputeDirections(transaction, ownVatId);
      }),

    /** Returns the ID that the imported invoices point to, while the user has set none. */
    async getSuggestion() {
      if (await ownVatIdSetting.read(database)) return null;
      const suggestion = await suggestVatId(database);
      const dismissedVatIds = await dismissedVatIdsSetting.read(database);
      return (
        suggestion && { ...suggestion, isDismissed: dismissedVatIds.includes(suggestion.vatId) }
      );
    },

    dismissSuggestion: (vatId: string) =>
      database.runTransaction(async (transaction) => {
        const dismissedVatIds = await dismissedVatIdsSetting.read(transaction);
        await dismissedVatIdsSetting.write(transaction, [...dismissedVatIds, vatId]);
      }),
  };
}
