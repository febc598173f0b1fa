import { DEFAULT_IBAN, DEFAULT_SUPPLIER } from '../../../test/builders/invoice';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const buildContact = (fields = {}) => ({
  name: 'Giulia Ferraresi',
  vatId: null,
  taxCode: null,
  address: null,
  email: null,
  phone: null,
  ...fields,
});

async function importSupplier(options = {}) {
  const services = await createTestServices();
  const invoiceId = await importInvoice(services, options);
  const { counterpartyId: contactId } = await services.documentService.getDocument(invoiceId);
  return { ...services, invoiceId, contactId };
}

async function listNames({ contactService }, text = '') {
  return (await contactService.listContacts(text)).contacts.map(({ name }) => name);
}

describe('the list', () => {
  it('sorts by name, ignoring case and accents', async () => {
    const services = await createTestServices();
    for (const name of ['Zeta', 'Èlite', 'alfa'])
      await services.contactService.createContact(buildContact({ name }));

    expect(await listNames(services)).toEqual(['alfa', 'Èlite', 'Zeta']);
  });

  it.each(['045.000.0142', '0450000142'])('finds a dotted phone number by "%s"', async (text) => {
    const services = await createTestServices();
    await services.contactService.createContact(buildContact({ phone: '045.000.0142' }));

    expect(await listNames(services, text)).toEqual(['Giulia Ferraresi']);
  });

  it.each(['caffe srl', '00990000010', 'mario.rossi@', '0450000142'])(
    'finds a contact by "%s"',
    async (text) => {
      const services = await createTestServices();
      await services.contactService.createContact(buildContact());
      await services.contactService.createContact(
        buildContact({
          name: 'Caffè S.r.l.',
          vatId: 'IT00990000010',
          email: 'Mario.Rossi@example.com',
          phone: '045 000 0142',
        }),
      );

      expect(await listNames(services, text)).toEqual(['Caffè S.r.l.']);
    },
  );

  it('pages through contacts with equal names without a gap or a repeat', async () => {
    const { contactService } = await createTestServices();
    const createdIds = await Promise.all(
      Array.from({ length: 45 }, () => contactService.createContact(buildContact())),
    );

    const firstPage = await contactService.listContacts('');
    const secondPage = await contactService.listContacts('', firstPage.nextCursor);

    expect([...firstPage.contacts, ...secondPage.contacts].map(({ id }) => id)).toEqual(createdIds);
  });
});

describe('totals', () => {
  it('splits the amount payable into open and paid', async () => {
    const { contactService, paymentService, invoiceId, contactId } = await importSupplier();

    await paymentService.setPaidAmount(invoiceId, 2200);

    expect((await contactService.getContact(contactId)).balances).toMatchObject([
      { openCents: 10000, paidCents: 2200 },
    ]);
  });

  it('subtracts an open credit note', async () => {
    const services = await importSupplier();

    await importInvoice(services, { documentType: 'TD04', lines: [{ unitPrice: 50 }] });

    expect((await services.contactService.getContact(services.contactId)).balances).toMatchObject([
      { openCents: 6100 },
    ]);
  });

  it('keeps currencies apart', async () => {
    const services = await importSupplier();

    await importInvoice(services, { number: '2', currency: 'USD' });

    const { balances } = await services.contactService.getContact(services.contactId);
    expect(balances.map(({ currency }) => currency)).toEqual(['EUR', 'USD']);
  });

  it('lists the IBANs of transfers and not those of direct debits', async () => {
    const services = await importSupplier();

    await importInvoice(services, {
      number: '2',
      payments: [{ method: 'MP19', iban: 'IT60X0542811101000000123456' }],
    });

    expect(await services.contactService.listKnownIbans(services.contactId)).toMatchObject([
      { iban: DEFAULT_IBAN, invoiceCount: 1 },
    ]);
  });
});

describe('editing', () => {
  it('keeps what the user typed when another invoice arrives', async () => {
    const services = await importSupplier();
    await services.contactService.updateContact(
      services.contactId,
      buildContact({ name: 'My mechanic' }),
    );

    await importInvoice(services, { number: '2', supplier: { email: 'new@example.com' } });

    expect((await services.contactService.listContacts('')).contacts).toMatchObject([
      { name: 'My mechanic', email: null, balances: [{ documentCount: 2 }] },
    ]);
  });

  it('gives a contact added by hand the invoices with its VAT ID', async () => {
    const services = await createTestServices();
    await services.contactService.createContact(buildContact({ vatId: DEFAULT_SUPPLIER.vatId }));

    await importInvoice(services);

    expect(await listNames(services)).toEqual(['Giulia Ferraresi']);
  });

  it('refuses a second contact with the same VAT ID', async () => {
    const { contactService } = await importSupplier();

    const creation = contactService.createContact(buildContact({ vatId: DEFAULT_SUPPLIER.vatId }));

    await expect(creation).rejects.toMatchObject({ code: 'contact-exists' });
  });

  it('keeps the documents of a deleted contact', async () => {
    const { contactService, documentService, invoiceId, contactId } = await importSupplier();

    await contactService.deleteContact(contactId);

    expect(await documentService.getDocument(invoiceId)).toMatchObject({
      title: DEFAULT_SUPPLIER.name,
      counterpartyId: null,
    });
  });
});
