import type { Services } from '@/services/create-services';

import { DEFAULT_IBAN, type InvoiceOptions } from '../../../test/builders/invoice';
import { getInvoiceDetail, INVALID_IBAN, OTHER_IBAN } from '../../../test/support/invoice-detail';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const buildOptions = (month: number, iban: string, method = 'MP05'): InvoiceOptions => ({
  number: String(month),
  date: `2026-0${month}-01`,
  payments: [{ iban, method }],
});

const getWarnings = async (services: Services, invoiceId: number) =>
  (await getInvoiceDetail(services, invoiceId)).warnings;

async function importPair(earlier: InvoiceOptions, later: InvoiceOptions) {
  const services = await createTestServices();
  const earlierId = await importInvoice(services, earlier);
  return { services, earlierId, laterId: await importInvoice(services, later) };
}

describe('IBAN history', () => {
  it.each(['123', '132', '213', '231', '312', '321'])(
    'warns only on the first invoice with the new IBAN when imported in the order %s',
    async (order) => {
      const services = await createTestServices();
      const invoiceIds: number[] = [];
      for (const month of [...order].map(Number)) {
        const options = buildOptions(month, month === 1 ? DEFAULT_IBAN : OTHER_IBAN);
        invoiceIds[month - 1] = await importInvoice(services, options);
      }

      const warnings = await Promise.all(invoiceIds.map((id) => getWarnings(services, id)));

      expect(warnings).toEqual([[], ['iban-changed'], []]);
    },
  );

  it.each<[string, InvoiceOptions, InvoiceOptions]>([
    ['the earlier IBAN was for a RiBa', buildOptions(1, DEFAULT_IBAN, 'MP12'), {}],
    ['the new IBAN is for a direct debit', {}, buildOptions(2, OTHER_IBAN, 'MP19')],
    ['the supplier is another', { supplier: { vatId: 'IT00000000011', taxCode: null } }, {}],
    [
      'the suppliers are distinct members of a VAT group',
      { supplier: { taxCode: '11111111111' } },
      { supplier: { taxCode: '22222222222' } },
    ],
    ['both invoices have the same date', {}, { date: '2026-01-01' }],
    ['the later document is a credit note', {}, { documentType: 'TD04' }],
  ])('does not warn when %s', async (_, earlier, later) => {
    const { services, laterId } = await importPair(
      { ...buildOptions(1, DEFAULT_IBAN), ...earlier },
      { ...buildOptions(2, OTHER_IBAN), ...later },
    );

    expect(await getWarnings(services, laterId)).toEqual([]);
  });

  it('warns when the checksum fails', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services, buildOptions(1, INVALID_IBAN));

    expect(await getWarnings(services, invoiceId)).toEqual(['iban-invalid']);
  });

  it.each([OTHER_IBAN, INVALID_IBAN])('stops warning about %s once confirmed', async (iban) => {
    const { services, laterId } = await importPair(
      buildOptions(1, DEFAULT_IBAN),
      buildOptions(2, iban),
    );

    await services.invoiceService.confirmIban(laterId, iban);

    expect(await getWarnings(services, laterId)).toEqual([]);
  });

  it('stops warning when the only earlier invoice is deleted', async () => {
    const { services, earlierId, laterId } = await importPair(
      buildOptions(1, DEFAULT_IBAN),
      buildOptions(2, OTHER_IBAN),
    );

    await services.documentService.deleteDocuments([earlierId]);

    expect(await getWarnings(services, laterId)).toEqual([]);
  });
});
