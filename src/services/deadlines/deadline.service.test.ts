import { DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import { addDeadline, editDeadline, importInstalments } from '../../../test/support/deadlines';
import { createTestServices } from '../../../test/support/test-services';

let services: Awaited<ReturnType<typeof createTestServices>>;

beforeEach(async () => {
  services = await createTestServices();
});

const getDeadline = (deadlineId: number) => services.deadlineService.getDeadline(deadlineId);
const getDocument = (documentId: number) => services.documentService.getDocument(documentId);

describe('a manual deadline', () => {
  it('stores every field', async () => {
    const { invoiceId } = await importInstalments(services);
    const values = {
      title: `L'assicurazione "%"; --`,
      amountCents: 34_000,
      isReceivable: true,
      documentId: invoiceId,
      reminderMinutes: 0,
    };

    const deadlineId = await addDeadline(services, values);

    expect(await getDeadline(deadlineId)).toMatchObject({ ...values, instalment: null });
  });

  it('requires a title', async () => {
    await expect(addDeadline(services, { title: null })).rejects.toThrow('title is empty');
  });

  it('leaves the payments of its linked invoice alone when ticked', async () => {
    const { invoiceId } = await importInstalments(services);
    const deadlineId = await addDeadline(services, { documentId: invoiceId });

    await services.deadlineService.setDeadlineDone(deadlineId, true);

    expect(await getDeadline(deadlineId)).toMatchObject({ isDone: true });
    expect(await getDocument(invoiceId)).toMatchObject({ paymentStatus: 'unpaid' });
  });

  it('is saved without a link when the document was deleted meanwhile', async () => {
    const deadlineId = await addDeadline(services, { documentId: 999 });

    expect(await getDeadline(deadlineId)).toMatchObject({ documentId: null });
  });

  it('reports an edit of a deleted deadline', async () => {
    await expect(editDeadline(services, 999, { title: 'Rent' })).rejects.toMatchObject({
      code: 'deadline-not-found',
    });
  });
});

describe("an instalment's deadline", () => {
  it('carries the counterparty, the invoice number and its order by due date', async () => {
    const payments = [{ dueDate: '2027-02-15' }, { dueDate: '2027-01-15' }];
    const { deadlineIds } = await importInstalments(services, { payments });

    expect(await getDeadline(deadlineIds[0])).toMatchObject({
      displayTitle: 'Tipografia Aurora',
      instalment: { invoiceNumber: '418', index: 1, number: 1, count: 2 },
    });
  });

  it('pays its instalment when ticked', async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);

    await services.deadlineService.setDeadlineDone(deadlineIds[0], true);

    expect(await getDocument(invoiceId)).toMatchObject({
      paymentStatus: 'partial',
      openCents: 6100,
      dueDate: '2027-02-15',
    });
  });

  it('restores a partial amount when the tick is undone', async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);
    await services.paymentService.setPaidAmount(invoiceId, 2000);
    const undoChange = await services.deadlineService.setDeadlineDone(deadlineIds[0], true);

    await undoChange();

    expect(await getDeadline(deadlineIds[0])).toMatchObject({
      isDone: false,
      instalment: { paidCents: 2000 },
    });
  });

  it('keeps a date that moved between the tick and its undo', async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);
    const undoChange = await services.deadlineService.setDeadlineDone(deadlineIds[0], true);
    await editDeadline(services, deadlineIds[0], { date: '2027-01-20' });

    await undoChange();

    expect(await services.documentService.getDocument(invoiceId)).toMatchObject({
      dueDate: '2027-01-20',
    });
  });

  it("adds no more to its month's sum than its invoice has open", async () => {
    await importInstalments(services, {
      payments: [{ dueDate: '2027-01-15', amount: 142 }, { amount: -20 }],
    });

    const { openSums } = await services.deadlineService.getMonth('2027-01-15');

    expect(openSums).toMatchObject([{ openCents: 12_200 }]);
  });

  it('takes a title, date and reminder but keeps its amount and invoice', async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);
    const changes = { title: 'Catalogues', date: '2027-01-20', reminderMinutes: null };

    await editDeadline(services, deadlineIds[0], { ...changes, amountCents: 1, documentId: null });

    expect(await getDeadline(deadlineIds[0])).toMatchObject({
      ...changes,
      amountCents: 6100,
      documentId: invoiceId,
    });
  });

  it("moves its invoice's due date", async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);

    await editDeadline(services, deadlineIds[0], { date: '2027-01-20' });

    expect(await getDocument(invoiceId)).toMatchObject({ dueDate: '2027-01-20' });
  });

  it('leaves its amount open when deleted', async () => {
    const { invoiceId, deadlineIds } = await importInstalments(services);

    await services.deadlineService.deleteDeadline(deadlineIds[0]);

    expect(await getDocument(invoiceId)).toMatchObject({
      openCents: 12_200,
      dueDate: '2027-02-15',
    });
  });

  it('is money to collect when the invoice is issued', async () => {
    const { deadlineIds } = await importInstalments(services);

    await services.ownIdService.setOwnVatId(DEFAULT_SUPPLIER.vatId);

    expect(await getDeadline(deadlineIds[0])).toMatchObject({ isReceivable: true });
  });
});

describe('a month', () => {
  it('counts the deadlines from its first to its last day', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await addDeadline(services, { date });
    }
    await services.deadlineService.setDeadlineDone(
      await addDeadline(services, { date: '2027-01-31' }),
      true,
    );

    expect((await services.deadlineService.getMonth('2027-01-10')).days).toEqual([
      { date: '2027-01-01', deadlineCount: 1, openCount: 1 },
      { date: '2027-01-31', deadlineCount: 2, openCount: 1 },
    ]);
  });

  it('sums what is still open, apart for each direction and currency', async () => {
    const { invoiceId } = await importInstalments(services);
    await services.paymentService.setPaidAmount(invoiceId, 2000);
    await importInstalments(services, { number: '419', currency: 'CHF' });
    await addDeadline(services, { amountCents: 500 });
    await addDeadline(services, { amountCents: 700, isReceivable: true });
    await services.deadlineService.setDeadlineDone(
      await addDeadline(services, { amountCents: 1 }),
      true,
    );

    expect((await services.deadlineService.getMonth('2027-01-10')).openSums).toEqual([
      { currency: 'EUR', isReceivable: false, openCents: 4600 },
      { currency: 'EUR', isReceivable: true, openCents: 700 },
      { currency: 'CHF', isReceivable: false, openCents: 6100 },
    ]);
  });
});

it("lists a day's open deadlines first and counts those beyond the limit", async () => {
  await services.deadlineService.setDeadlineDone(await addDeadline(services), true);
  const openId = await addDeadline(services);

  expect(await services.deadlineService.listDay('2027-01-15', 1)).toMatchObject({
    deadlines: [{ id: openId }],
    totalCount: 2,
  });
});

it('lists as overdue the open deadlines before today, latest first', async () => {
  for (const date of ['2026-11-30', '2027-01-09', '2027-01-10'])
    await addDeadline(services, { date });
  await services.deadlineService.setDeadlineDone(
    await addDeadline(services, { date: '2027-01-05' }),
    true,
  );

  expect(await services.deadlineService.listOverdue('2027-01-10', 10)).toMatchObject({
    deadlines: [{ date: '2027-01-09' }, { date: '2026-11-30' }],
    totalCount: 2,
  });
});
