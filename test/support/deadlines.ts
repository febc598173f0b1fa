import type { Services } from '@/services/create-services';
import type { DeadlineInput } from '@/services/deadlines/deadline.types';

import type { InvoiceOptions } from '../builders/invoice-options';
import { importInvoice } from './test-services';

const buildDeadlineInput = (values: Partial<DeadlineInput> = {}): DeadlineInput => ({
  title: 'Studio insurance',
  date: '2027-01-15',
  amountCents: null,
  isReceivable: false,
  documentId: null,
  reminderMinutes: null,
  ...values,
});

export const addDeadline = ({ deadlineService }: Services, values?: Partial<DeadlineInput>) =>
  deadlineService.createDeadline(buildDeadlineInput(values));

export async function editDeadline(
  { deadlineService }: Services,
  deadlineId: number,
  changes: Partial<DeadlineInput>,
) {
  const deadline = await deadlineService.getDeadline(deadlineId);
  await deadlineService.updateDeadline(deadlineId, { ...deadline, ...changes });
}

/** Imports invoice 418 of €122.00, due in halves on 15 January and 15 February 2027. */
export async function importInstalments(services: Services, options: InvoiceOptions = {}) {
  const invoiceId = await importInvoice(services, {
    number: '418',
    date: '2026-12-15',
    supplier: { name: 'Tipografia Aurora' },
    lines: [{ unitPrice: 100 }],
    payments: [{ dueDate: '2027-01-15' }, { dueDate: '2027-02-15' }],
    ...options,
  });
  const rows = await services.database.getAll<{ id: number }>(
    'SELECT id FROM deadlines WHERE invoice_id = ? ORDER BY date',
    [invoiceId],
  );
  return { invoiceId, deadlineIds: rows.map(({ id }) => id) };
}
