import type { InvoiceOptions } from '../../../test/builders/invoice-options';
import { activatePro, expirePro } from '../../../test/support/activate-pro';
import { createTestServices, importInvoice } from '../../../test/support/test-services';
import { RECORD_CHUNK_SIZE } from './bulk.service';

const TWO_INSTALMENTS = { payments: [{ dueDate: '2026-11-30' }, { dueDate: '2026-12-31' }] };

async function createArchive(...invoices: InvoiceOptions[]) {
  const services = await createTestServices();
  await activatePro(services);
  const ids: number[] = [];
  for (const [index, options] of invoices.entries()) {
    ids.push(await importInvoice(services, { number: `${index}`, date: '2026-10-15', ...options }));
  }
  const { documentService, database } = services;
  return {
    ...services,
    ids,
    listStatuses: () =>
      Promise.all(ids.map(async (id) => (await documentService.getDocument(id))?.paymentStatus)),
    listDoneFlags: async () =>
      (
        await database.getAll<{ is_done: number }>('SELECT is_done FROM deadlines ORDER BY date')
      ).map((row) => row.is_done),
  };
}

/** Puts the two ids into different chunks, between ids that match no document. */
function spreadOverChunks([firstId, secondId]: number[]): number[] {
  return [
    firstId,
    ...Array.from({ length: RECORD_CHUNK_SIZE }, (_, index) => 1000 + index),
    secondId,
  ];
}

describe('setPaymentStatus', () => {
  it('counts only the invoices whose status changes', async () => {
    const archive = await createArchive({}, {}, { documentType: 'TD17' });
    await archive.paymentService.setPaymentStatus([archive.ids[0]], 'paid');

    const change = await archive.bulkService.setPaymentStatus(archive.ids, 'paid');

    expect(change.changedCount).toBe(1);
    expect(await archive.listStatuses()).toEqual(['paid', 'paid', null]);
  });

  it('is undone to the exact instalments that were paid', async () => {
    const { bulkService, paymentService, ids, listStatuses, listDoneFlags } =
      await createArchive(TWO_INSTALMENTS);
    await paymentService.setInstalmentPaid(ids[0], 1, true);
    const change = await bulkService.setPaymentStatus(ids, 'paid');
    expect(await listDoneFlags()).toEqual([1, 1]);

    await change.undo();

    expect(await listStatuses()).toEqual(['partial']);
    expect(await listDoneFlags()).toEqual([0, 1]);
  });

  it('is undone for the invoices that still exist', async () => {
    const { bulkService, documentService, ids, listStatuses } = await createArchive({}, {});
    const change = await bulkService.setPaymentStatus(ids, 'paid');
    await documentService.deleteDocuments([ids[0]]);

    await change.undo();

    expect(await listStatuses()).toEqual([undefined, 'unpaid']);
  });

  it('reports progress after each chunk', async () => {
    const { bulkService, ids } = await createArchive({}, {});
    const onProgress = jest.fn();

    await bulkService.setPaymentStatus(spreadOverChunks(ids), 'paid', onProgress);

    expect(onProgress.mock.calls).toEqual([
      [{ completedCount: 1, totalCount: 2 }],
      [{ completedCount: 2, totalCount: 2 }],
    ]);
  });

  it('changes nothing when a later chunk fails', async () => {
    const { bulkService, platform, ids, listStatuses } = await createArchive({}, {});
    const failNextUpdate = () => {
      platform.sqlite.beforeStatement = (sql) => {
        if (sql.includes('UPDATE')) throw new Error('disk full');
      };
    };

    const change = bulkService.setPaymentStatus(spreadOverChunks(ids), 'paid', failNextUpdate);

    await expect(change).rejects.toThrow('disk full');
    expect(await listStatuses()).toEqual(['unpaid', 'unpaid']);
  });
});

describe('markPaidUpTo', () => {
  it('pays an instalment due on the date and leaves the later one open', async () => {
    const { bulkService, ids, listStatuses, listDoneFlags } = await createArchive(TWO_INSTALMENTS);

    await bulkService.markPaidUpTo(ids, '2026-11-30');

    expect(await listStatuses()).toEqual(['partial']);
    expect(await listDoneFlags()).toEqual([1, 0]);
  });

  it('leaves an invoice that is dated before the date and due after it', async () => {
    const { bulkService, ids } = await createArchive(TWO_INSTALMENTS);

    expect(await bulkService.markPaidUpTo(ids, '2026-11-29')).toMatchObject({ changedCount: 0 });
  });

  it('uses the document date when there is no due date', async () => {
    const { bulkService, ids, listStatuses } = await createArchive(
      { payments: [] },
      { documentType: 'TD04' },
      { payments: [], date: '2026-12-01' },
    );

    expect(await bulkService.countDueBy(ids, '2026-11-30')).toBe(2);
    await bulkService.markPaidUpTo(ids, '2026-11-30');

    expect(await listStatuses()).toEqual(['paid', 'paid', 'unpaid']);
  });

  it('leaves the invoices of other imports', async () => {
    const { bulkService, ids, listStatuses } = await createArchive({}, {});

    await bulkService.markPaidUpTo([ids[1]], '2026-12-31');

    expect(await listStatuses()).toEqual(['unpaid', 'paid']);
  });
});

it('counts an invoice as overdue from the day after its due date', async () => {
  const { bulkService, ids } = await createArchive(TWO_INSTALMENTS);

  expect(await bulkService.countOverdue(ids, '2026-11-30')).toBe(0);
  expect(await bulkService.countOverdue(ids, '2026-12-01')).toBe(1);
});

it('refuses every bulk change without PRO', async () => {
  const archive = await createArchive({});
  const { bulkService, ids } = archive;
  await expirePro(archive);

  const results = await Promise.allSettled([
    bulkService.setPaymentStatus(ids, 'paid'),
    bulkService.markPaidUpTo(ids, '2026-12-31'),
    bulkService.deleteDocuments(ids),
  ]);

  expect(results).toMatchObject(Array(3).fill({ reason: { code: 'pro-required' } }));
  expect(await archive.listStatuses()).toEqual(['unpaid']);
});
