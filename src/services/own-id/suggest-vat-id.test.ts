import { DEFAULT_CUSTOMER, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import type { InvoiceOptions } from '../../../test/builders/invoice-options';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const user = DEFAULT_CUSTOMER;
const [firstCompany, secondCompany] = ['IT00990000036', 'IT00990000044'].map((vatId) => ({
  vatId,
}));
const createPerson = (taxCode: string) => ({ vatId: null, taxCode });

async function createArchiveWith(...invoices: InvoiceOptions[]) {
  const services = await createTestServices();
  for (const [index, options] of invoices.entries()) {
    await importInvoice(services, { number: String(index + 1), ...options });
  }
  return services.ownIdService;
}

const createBusinessArchive = () =>
  createArchiveWith({ supplier: firstCompany }, { supplier: secondCompany });

it('suggests the customer that several suppliers bill', async () => {
  const ownIdService = await createBusinessArchive();

  expect(await ownIdService.getSuggestion()).toEqual({
    vatId: user.vatId,
    name: user.name,
    isDismissed: false,
  });
});

it('suggests the supplier that bills several businesses', async () => {
  const ownIdService = await createArchiveWith(
    { customer: firstCompany },
    { customer: secondCompany },
  );

  expect(await ownIdService.getSuggestion()).toMatchObject({ name: DEFAULT_SUPPLIER.name });
});

it('suggests the party of one received and one issued invoice', async () => {
  const ownIdService = await createArchiveWith({}, { supplier: user, customer: firstCompany });

  expect(await ownIdService.getSuggestion()).toMatchObject({ vatId: user.vatId });
});

it('does not take the utility of a household for the user', async () => {
  const ownIdService = await createArchiveWith(
    { customer: createPerson('RSSMRA80A01H501U') },
    { customer: createPerson('RSSMRA80A01H501U') },
    { customer: createPerson('BNCLRA82B41H501X') },
  );

  expect(await ownIdService.getSuggestion()).toBeNull();
});

it('does not guess between two parties that appear only together', async () => {
  const ownIdService = await createArchiveWith({}, {}, {});

  expect(await ownIdService.getSuggestion()).toBeNull();
});

it('ignores an ID that is on a minority of the invoices', async () => {
  const householdInvoice = { customer: createPerson('RSSMRA80A01H501U') };
  const ownIdService = await createArchiveWith(
    { supplier: firstCompany },
    { supplier: secondCompany },
    ...Array(3).fill(householdInvoice),
  );

  expect(await ownIdService.getSuggestion()).toBeNull();
});

it('suggests nothing once the user has set an ID', async () => {
  const ownIdService = await createBusinessArchive();

  await ownIdService.setOwnVatId(firstCompany.vatId);

  expect(await ownIdService.getSuggestion()).toBeNull();
});

it('remembers a dismissal', async () => {
  const ownIdService = await createBusinessArchive();

  await ownIdService.dismissSuggestion(user.vatId);

  expect(await ownIdService.getSuggestion()).toMatchObject({ isDismissed: true });
});
