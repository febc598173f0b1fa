import type { SqlExecutor } from '@/database/database';
import { insertRow, updateRow } from '@/database/sql';
import type { IsoDate } from '@/lib/dates';
import { CodedError } from '@/lib/errors';
import { getPeriod, getPeriodRange } from '@/lib/periods';

import { findDocument } from '../documents/document.repository';
import { withInstalmentPaid, withPaidAmountsOf } from '../payments/payment-rules';
import { changePaymentRecords } from '../payments/payment.repository';
import type { ServiceContext } from '../service-context';
import {
  countOpenDeadlinesBefore,
  deleteDeadlineRow,
  findDeadline,
  findNextOpenDate,
  hasDeadlines,
  listDayCounts,
  listDeadlinesOnDate,
  listOpenDeadlinesBefore,
  listOpenSums,
} from './deadline.repository';
import type { CalendarMonth, Deadline, DeadlineInput, DeadlinePage } from './deadline.types';

type TransactionWork = (transaction: SqlExecutor) => Promise<void>;

async function requireDeadline(executor: SqlExecutor, deadlineId: number): Promise<Deadline> {
  const deadline = await findDeadline(executor, deadlineId);
  if (deadline) return deadline;
  throw new CodedError('deadline-not-found', `deadlineId ${deadlineId} does not exist`);
}

const toReminderColumns = ({ reminderMinutes }: DeadlineInput) => ({
  has_default_reminder: 0,
  reminder_minutes: reminderMinutes,
});

async function toManualColumns(executor: SqlExecutor, input: DeadlineInput) {
  if (!input.title) throw new RangeError('title is empty for a deadline without an instalment');
  // The document can be deleted from its own screen while the form is open.
  const document =
    input.documentId === null ? null : await findDocument(executor, input.documentId);
  return {
    title: input.title,
    date: input.date,
    amount_cents: input.amountCents,
    is_receivable: Number(input.isReceivable),
    linked_document_id: document?.id ?? null,
    ...toReminderColumns(input),
  };
}

/** Recomputes the invoice's due date, which derives from its deadlines. */
const refreshInvoice = (transaction: SqlExecutor, invoiceId: number) =>
  changePaymentRecords(transaction, [invoiceId], (paymentRecord) => paymentRecord);

/** Returns the work that reverts the change, including an instalment's partial amount. */
async function changeDoneState(
  transaction: SqlExecutor,
  deadlineId: number,
  isDone: boolean,
): Promise<TransactionWork> {
  const { instalment, isDone: wasDone } = await requireDeadline(transaction, deadlineId);
  if (!instalment) {
    await updateRow(transaction, 'deadlines', deadlineId, { is_done: Number(isDone) });
    return (executor) => updateRow(executor, 'deadlines', deadlineId, { is_done: Number(wasDone) });
  }
  const invoiceIds = [instalment.invoiceId];
  const [previous] = await changePaymentRecords(transaction, invoiceIds, (paymentRecord) =>
    withInstalmentPaid(paymentRecord, instalment.index, isDone),
  );
  return async (executor) => {
    await changePaymentRecords(executor, invoiceIds, (paymentRecord) =>
      withPaidAmountsOf(paymentRecord, previous ?? paymentRecord),
    );
  };
}

export function createDeadlineService({ database }: ServiceContext) {
  return {
    getDeadline: (deadlineId: number) => findDeadline(database, deadlineId),

    hasDeadlines: () => hasDeadlines(database),

    /** Returns the month that contains `date`. */
    async getMonth(date: IsoDate): Promise<CalendarMonth> {
      const range = getPeriodRange(getPeriod('month', date));
      return {
        startDate: range.from,
        days: await listDayCounts(database, range),
        openSums: await listOpenSums(database, range),
      };
    },

    async listDay(date: IsoDate, limit: number): Promise<DeadlinePage> {
      const [counts] = await listDayCounts(database, { from: date, to: date });
      const deadlines = await listDeadlinesOnDate(database, date, limit);
      return { deadlines, totalCount: counts?.deadlineCount ?? 0 };
    },

    listOverdue: async (today: IsoDate, limit: number): Promise<DeadlinePage> => ({
      deadlines: await listOpenDeadlinesBefore(database, today, limit),
      totalCount: await countOpenDeadlinesBefore(database, today),
    }),

    findNextOpenDate: (afterDate: IsoDate) => findNextOpenDate(database, afterDate),

    createDeadline: (input: DeadlineInput) =>
      database.runTransaction(async (transaction) =>
        insertRow(transaction, 'deadlines', await toManualColumns(transaction, input)),
      ),

    updateDeadline: (deadlineId: number, input: DeadlineInput) =>
      database.runTransaction(async (transaction) => {
        const { instalment, reminderMinutes } = await requireDeadline(transaction, deadlineId);
        if (!instalment) {
          const columns = await toManualColumns(transaction, input);
          await updateRow(transaction, 'deadlines', deadlineId, columns);
          return;
        }
        await updateRow(transaction, 'deadlines', deadlineId, {
          title: input.title,
          date: input.date,
          // An untouched reminder keeps following the default.
          ...(input.reminderMinutes !== reminderMinutes && toReminderColumns(input)),
        });
        await refreshInvoice(transaction, instalment.invoiceId);
      }),

    /** Resolves with a function that undoes the change. */
    async setDeadlineDone(deadlineId: number, isDone: boolean) {
      const revertChange = await database.runTransaction((transaction) =>
        changeDoneState(transaction, deadlineId, isDone),
      );
      return () => database.runTransaction(revertChange);
    },

    /** An instalment stays payable when its deadline is deleted, and loses only its due date. */
    deleteDeadline: (deadlineId: number) =>
      database.runTransaction(async (transaction) => {
        const deadline = await findDeadline(transaction, deadlineId);
        await deleteDeadlineRow(transaction, deadlineId);
        if (deadline?.instalment) await refreshInvoice(transaction, deadline.instalment.invoiceId);
      }),
  };
}
