import { getPeriod } from '@/lib/periods';

import { DEFAULT_CUSTOMER, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const firstQuarter = getPeriod('quarter', '2026-03-31');

async function getOverviewOf(invoices, currency = undefined) {
  const services = await createTestServices();
  await services.ownIdService.setOwnVatId(DEFAULT_CUSTOMER.vatId);
  for (const [index, options] of invoices.entries()) {
    await importInvoice(services, { number: `${index}`, date: '2026-03-31', ...options });
  }
  const overview = await services.overviewService.getOverview(firstQuarter, currency);
  const [issued, received] = overview.directions;
  return { ...overview, issued, received };
}

it('sums taxable, VAT and withholding', async () => {
  const { received } = await getOverviewOf([{}, { withholding: { rate: 20 } }]);

  expect(received.figures).toMatchObject({
    taxableCents: 20000,
    vatCents: 4400,
    withholdingCents: 2000,
  });
});

it('counts only the invoices dated in the period', async () => {
  const dates = ['2025-12-31', '2026-01-01', '2026-03-31', '2026-04-01'];

  const { received } = await getOverviewOf(dates.map((date) => ({ date })));

  expect(received.figures.invoiceCount).toBe(2);
});

it('keeps issued and received apart', async () => {
  const { issued, received } = await getOverviewOf([
    { supplier: DEFAULT_CUSTOMER, customer: DEFAULT_SUPPLIER, lines: [{ unitPrice: 500 }] },
    {},
  ]);

  expect([issued.figures.taxableCents, received.figures.taxableCents]).toEqual([50000, 10000]);
});

it('subtracts a credit note', async () => {
  const { received } = await getOverviewOf([
    {},
    { documentType: 'TD04', lines: [{ unitPrice: 30 }] },
  ]);

  expect(received.figures).toMatchObject({ taxableCents: 7000, vatCents: 1540, totalCents: 8540 });
});

it('leaves out a self-invoice', async () => {
  const { received } = await getOverviewOf([{ documentType: 'TD17' }]);

  expect(received.figures.invoiceCount).toBe(0);
});

it('never adds currencies together', async () => {
  const { received } = await getOverviewOf(
    [{}, { currency: 'USD', lines: [{ unitPrice: 7 }] }],
    'USD',
  );

  expect(received.figures.taxableCents).toBe(700);
});

it('charts the twelve months that end with the period', async () => {
  const { months } = await getOverviewOf([{ date: '2025-04-01' }]);

  expect(months.map(({ figures }) => figures.received.invoiceCount)).toEqual([
    1,
    ...Array(11).fill(0),
  ]);
});

it('lists the largest counterparty first', async () => {
  const { received } = await getOverviewOf([
    {},
    { supplier: { name: 'Larger', vatId: 'IT00990000036' }, lines: [{ unitPrice: 900 }] },
  ]);

  expect(received.largestCounterparties.map(({ name }) => name)).toEqual([
    'Larger',
    DEFAULT_SUPPLIER.name,
  ]);
});
