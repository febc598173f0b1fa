import { buildInvoiceBytes, buildInvoiceXml } from '../../../test/builders/invoice';
import { countOriginalFiles, countRows } from '../../../test/support/archive-contents';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';

async function importAfter(firstOptions, secondOptions) {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, firstOptions);
  const result = await importFile(services, 'second.xml', buildInvoiceBytes(secondOptions));
  return { services, invoiceId, result };
}

describe('duplicates', () => {
  it('reports a second import of the same file as a duplicate of the first', async () => {
    const { invoiceId, result } = await importAfter({}, {});

    expect(result).toMatchObject({ status: 'duplicate', documentIds: [invoiceId] });
  });

  it('stores nothing for the same invoice saved with other white space', async () => {
    const services = await createTestServices();
    await importInvoice(services);
    const reformatted = new TextEncoder().encode(buildInvoiceXml().replaceAll('><', '>\r\n<'));

    const result = await importFile(services, 'copy.xml', reformatted);

    expect(result).toMatchObject({ status: 'duplicate', reason: null });
    expect(countOriginalFiles(services)).toBe(1);
  });

  it.each([
    ['a credit note', {}, { documentType: 'TD04' }],
    ['a reverse-charge supplement', {}, { documentType: 'TD16' }],
    [
      'another member of the VAT group',
      { supplier: { taxCode: '00990000036' } },
      { supplier: { taxCode: '00990000044' } },
    ],
    [
      'another foreign supplier with a placeholder VAT ID',
      { supplier: { name: 'Alpha Ltd', vatId: 'OO99999999999' } },
      { supplier: { name: 'Beta Inc', vatId: 'OO99999999999' } },
    ],
  ])('imports %s with the same number and date', async (_, firstOptions, secondOptions) => {
    const { result } = await importAfter(firstOptions, secondOptions);

    expect(result.status).toBe('imported');
  });
});

describe('a copy with different content', () => {
  const alteredOptions = { lines: [{ unitPrice: 900 }] };

  it('is reported as a conflicting duplicate', async () => {
    const { result } = await importAfter({}, alteredOptions);

    expect(result).toMatchObject({ status: 'duplicate', reason: 'conflicting-copy' });
  });

  it('leaves one invoice and one set of deadlines', async () => {
    const { services } = await importAfter({}, alteredOptions);

    expect([await countRows(services, 'invoices'), await countRows(services, 'deadlines')]).toEqual(
      [1, 1],
    );
  });

  it('is kept once however often it is imported', async () => {
    const { services, invoiceId } = await importAfter({}, alteredOptions);

    await importInvoice(services, alteredOptions);

    expect((await services.invoiceService.getInvoice(invoiceId)).copies).toHaveLength(1);
  });
});

describe('a file with several bodies', () => {
  const bytes = buildInvoiceBytes({ bodies: [{ number: '1' }, { number: '2' }] });

  it('gives one invoice for each body over one original', async () => {
    const services = await createTestServices();

    const result = await importFile(services, 'lot.xml', bytes);

    expect([result.documentIds.length, countOriginalFiles(services)]).toEqual([2, 1]);
  });

  it('reads the stored file once to compare all the bodies of a copy', async () => {
    const services = await createTestServices();
    await importFile(services, 'lot.xml', bytes);
    const readFile = jest.spyOn(services.platform.files.persistent, 'read');

    await importFile(services, 'copy.xml', Uint8Array.from([...bytes, 0x0a]));

    expect(readFile).toHaveBeenCalledTimes(1);
  });

  it('restores a deleted body when it is imported again', async () => {
    const services = await createTestServices();
    const { documentIds } = await importFile(services, 'lot.xml', bytes);
    await services.documentService.deleteDocuments([documentIds[1]]);

    const result = await importFile(services, 'lot.xml', bytes);

    expect([result.status, await countRows(services, 'invoices')]).toEqual(['imported', 2]);
  });
});

describe('what an import creates', () => {
  it('adds one contact for all the invoices of a supplier', async () => {
    const { services } = await importAfter({ number: '1' }, { number: '2' });

    expect(await countRows(services, 'contacts')).toBe(1);
  });

  it('keeps the members of a VAT group apart', async () => {
    const services = await createTestServices();

    for (const [index, taxCode] of [null, '00990000036', '00990000044'].entries()) {
      await importInvoice(services, { number: `${index}`, supplier: { taxCode } });
    }

    expect(await countRows(services, 'contacts')).toBe(2);
  });

  it('adds a deadline for each payment term with a due date', async () => {
    const services = await createTestServices();

    await importInvoice(services, {
      payments: [{ dueDate: '2026-04-30' }, { dueDate: '2026-05-31' }, { dueDate: null }],
    });

    expect(await countRows(services, 'deadlines')).toBe(2);
  });

  it.each(['TD04', 'TD17'])('adds no deadline for type %s', async (documentType) => {
    const services = await createTestServices();

    await importInvoice(services, { documentType });

    expect([await countRows(services, 'invoices'), await countRows(services, 'deadlines')]).toEqual(
      [1, 0],
    );
  });
});
