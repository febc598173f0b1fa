import { splitIntoChunks } from '@/lib/arrays';
import type { IsoDate } from '@/lib/dates';
import type { ProgressListener } from '@/lib/progress';
import { createTimeSlicer } from '@/lib/scheduling';

import type { DocumentService } from '../documents/document.service';
import { getPaymentStatus, withPaidAmountsOf, withPaymentStatus } from '../payments/payment-rules';
import { listLedgers, saveLedgers } from '../payments/payment.repository';
import type { InvoiceLedger } from '../payments/payment.types';
import type { EntitlementService } from '../pro/entitlement.service';
import type { ServiceContext } from '../service-context';
import { withPaidUpTo } from './bulk-rules';
import { listIdsDueBy, listOverdueIds } from './bulk.repository';
import type { UndoableChange } from './bulk.types';

/** Few enough ledgers to compute between two frames. */
export const LEDGER_CHUNK_SIZE = 200;

/** Returns its argument to leave that ledger alone. */
type LedgerChange = (ledger: InvoiceLedger) => InvoiceLedger;

export function createBulkService({
  database,
  documentService,
  entitlementService,
}: ServiceContext & { documentService: DocumentService; entitlementService: EntitlementService }) {
  /** One transaction for all chunks. Returns the changed ledgers as they were, by invoice id. */
  function commitChange(
    documentIds: readonly number[],
    change: LedgerChange,
    onProgress?: ProgressListener,
  ) {
    return database.runTransaction(async (transaction) => {
      const previousLedgers = new Map<number, InvoiceLedger>();
      const chunks = splitIntoChunks(documentIds, LEDGER_CHUNK_SIZE);
      const yieldWhenDue = createTimeSlicer();
      for (const [chunkIndex, chunk] of chunks.entries()) {
        const changedLedgers: InvoiceLedger[] = [];
        for (const ledger of await listLedgers(transaction, chunk)) {
          const changedLedger = change(ledger);
          if (changedLedger === ledger) continue;
          previousLedgers.set(ledger.invoiceId, ledger);
          changedLedgers.push(changedLedger);
        }
        await saveLedgers(transaction, changedLedgers);
        onProgress?.({ completedCount: chunkIndex + 1, totalCount: chunks.length });
        await yieldWhenDue();
      }
      return previousLedgers;
    });
  }

  async function commitUndoableChange(
    documentIds: readonly number[],
    change: LedgerChange,
    onProgress?: ProgressListener,
  ): Promise<UndoableChange> {
    await entitlementService.requirePro();
    const previousLedgers = await commitChange(documentIds, change, onProgress);
    return {
      changedCount: previousLedgers.size,
      async undo() {
        await commitChange([...previousLedgers.keys()], (ledger) =>
          withPaidAmountsOf(ledger, previousLedgers.get(ledger.invoiceId) ?? ledger),
        );
      },
    };
  }

  return {
    /** Skips the documents that have no payment status. */
    setPaymentStatus: (
      documentIds: readonly number[],
      status: 'paid' | 'unpaid',
      onProgress?: ProgressListener,
    ) =>
      commitUndoableChange(
        documentIds,
        (ledger) => {
          const changedLedger = withPaymentStatus(ledger, status);
          const isSameStatus = getPaymentStatus(changedLedger) === getPaymentStatus(ledger);
          return isSameStatus ? ledger : changedLedger;
        },
        onProgress,
      ),

    async markPaidUpTo(
      documentIds: readonly number[],
      date: IsoDate,
      onProgress?: ProgressListener,
    ) {
      const dueIds = await listIdsDueBy(database, documentIds, date);
      return commitUndoableChange(dueIds, (ledger) => withPaidUpTo(ledger, date), onProgress);
    },

    async deleteDocuments(documentIds: readonly number[]): Promise<void> {
      await entitlementService.requirePro();
      await documentService.deleteDocuments(documentIds);
    },

    countOverdue: async (documentIds: readonly number[], today: IsoDate) =>
      (await listOverdueIds(database, documentIds, today)).length,

    /** Returns how many invoices `markPaidUpTo` would change. */
    countDueBy: async (documentIds: readonly number[], date: IsoDate) =>
      (await listIdsDueBy(database, documentIds, date)).length,
  };
}
