import { splitIntoChunks } from '@/lib/arrays';
import type { IsoDate } from '@/lib/dates';
import type { ProgressListener } from '@/lib/progress';
import { createTimeSlicer } from '@/lib/scheduling';

import type { DocumentService } from '../documents/document.service';
import { getPaymentStatus, withPaidAmountsOf, withPaymentStatus } from '../payments/payment-rules';
import { listPaymentRecords, savePaymentRecords } from '../payments/payment.repository';
import type { InvoicePaymentRecord } from '../payments/payment.types';
import type { EntitlementService } from '../pro/entitlement.service';
import type { ServiceContext } from '../service-context';
import { withPaidUpTo } from './bulk-rules';
import { listIdsDueBy, listOverdueIds } from './bulk.repository';
import type { UndoableChange } from './bulk.types';

/** Few enough records to compute between two frames. */
export const RECORD_CHUNK_SIZE = 200;

/** Returns its argument to leave that record alone. */
type RecordChange = (record: InvoicePaymentRecord) => InvoicePaymentRecord;

export function createBulkService({
  database,
  documentService,
  entitlementService,
}: ServiceContext & { documentService: DocumentService; entitlementService: EntitlementService }) {
  /** One transaction for all chunks. Returns the changed records as they were, by invoice id. */
  function commitChange(
    documentIds: readonly number[],
    change: RecordChange,
    onProgress?: ProgressListener,
  ) {
    return database.runTransaction(async (transaction) => {
      const previousRecords = new Map<number, InvoicePaymentRecord>();
      const chunks = splitIntoChunks(documentIds, RECORD_CHUNK_SIZE);
      const yieldWhenDue = createTimeSlicer();
      for (const [chunkIndex, chunk] of chunks.entries()) {
        const changedRecords: InvoicePaymentRecord[] = [];
        for (const record of await listPaymentRecords(transaction, chunk)) {
          const changedRecord = change(record);
          if (changedRecord === record) continue;
          previousRecords.set(record.invoiceId, record);
          changedRecords.push(changedRecord);
        }
        await savePaymentRecords(transaction, changedRecords);
        onProgress?.({ completedCount: chunkIndex + 1, totalCount: chunks.length });
        await yieldWhenDue();
      }
      return previousRecords;
    });
  }

  async function commitUndoableChange(
    documentIds: readonly number[],
    change: RecordChange,
    onProgress?: ProgressListener,
  ): Promise<UndoableChange> {
    await entitlementService.requirePro();
    const previousRecords = await commitChange(documentIds, change, onProgress);
    return {
      changedCount: previousRecords.size,
      async undo() {
        await commitChange([...previousRecords.keys()], (record) =>
          withPaidAmountsOf(record, previousRecords.get(record.invoiceId) ?? record),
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
        (record) => {
          const changedRecord = withPaymentStatus(record, status);
          const isSameStatus = getPaymentStatus(changedRecord) === getPaymentStatus(record);
          return isSameStatus ? record : changedRecord;
        },
        onProgress,
      ),

    async markPaidUpTo(
      documentIds: readonly number[],
      date: IsoDate,
      onProgress?: ProgressListener,
    ) {
      const dueIds = await listIdsDueBy(database, documentIds, date);
      return commitUndoableChange(dueIds, (record) => withPaidUpTo(record, date), onProgress);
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
