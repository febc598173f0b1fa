import { buildEnvelope } from '../../../../test/builders/envelope';
import { buildInvoiceBytes, type InvoiceOptions } from '../../../../test/builders/invoice';
import { buildSdiReceiptBytes } from '../../../../test/builders/sdi';
import { getPrintedText } from '../../../../test/support/exports';
import {
  createTestServices,
  importFile,
  importInvoice,
} from '../../../../test/support/test-services';

async function printInvoice(options: InvoiceOptions, language: 'en' | 'it' = 'en') {
  const services = await createTestServices();
  await services.preferenceService.updatePreferences({ language });
  await services.exportService.sharePdf(await importInvoice(services, options));
  const { platform } = services;
  return { text: getPrintedText(platform), markup: platform.printer.renderedHtml[0] };
}

describe('the courtesy copy', () => {
  it('shows the steps from the lines of a fee note to the amount payable', async () => {
    const { text } = await printInvoice({
      lines: [{ unitPrice: 1000 }],
      pensionFund: { rate: 4 },
      withholding: { rate: 20 },
      stampDuty: 2,
    });

    expect(text).toMatch(
      /Pension fund .*€40\.00 .*Stamp duty €2\.00 Total €1,268\.80 Withholding.*−€200\.00 Amount payable €1,068\.80/,
    );
  });

  it('shows a discount and a nature code on the line, and the nature in words below', async () => {
    const { text } = await printInvoice({ lines: [{ discount: 10, vatNature: 'N4' }] });

    expect(text).toMatch(/Discount 10% 1 €100\.00 N4 €90\.00 .*Exempt.*\(N4\)/);
  });

  it('shows the references, the payment terms and the IBAN', async () => {
    const { text } = await printInvoice({
      references: [{ number: '45', cig: 'Z123456789' }],
      payments: [{ dueDate: '2027-01-15', iban: 'IT60X0542811101000000123456' }],
    });

    expect(text).toContain('Order 45 · CIG Z123456789');
    expect(text).toContain('15 Jan 2027 €122.00 IBAN IT60 X054 2811 1010 0000 0123 456');
  });

  it('omits the columns that a simplified invoice lacks', async () => {
    const { text } = await printInvoice({ format: 'FSM10' });

    expect(text).toContain('Description VAT Amount');
  });

  it('carries the warning about totals that differ', async () => {
    expect((await printInvoice({ statedTotal: 999 })).text).toContain('Totals differ');
  });

  it('follows the language of the app', async () => {
    const { text } = await printInvoice({ lines: [{ unitPrice: 1500 }] }, 'it');

    expect(text).toContain('Totale 1.830,00 €');
  });

  it('escapes every field and forbids external resources', async () => {
    const tag = '<img src="x">';
    const { markup } = await printInvoice({
      number: tag,
      supplier: { name: tag, street: tag },
      lines: [{ description: tag, unit: tag, vatNature: tag }],
      notes: [tag],
      references: [{ number: tag }],
      payments: [{ method: tag, bankName: tag, iban: tag }],
      attachments: [{ fileName: tag, bytes: new Uint8Array(1) }],
    });

    expect(markup).toContain('&lt;img src=&quot;x&quot;&gt;');
    expect(markup).not.toMatch(/<img/i);
    expect(markup).toContain("default-src 'none'");
  });

  it('says that an unsigned file is not signed', async () => {
    expect((await printInvoice({})).text).toContain('The file is not signed.');
  });

  it('warns that the SdI rejected the invoice', async () => {
    const services = await createTestServices();
    const invoiceId = await importInvoice(services);
    const receipt = buildSdiReceiptBytes({ type: 'rejected', invoiceFileName: 'invoice.xml' });
    await importFile(services, 'scarto.xml', receipt);

    await services.exportService.sharePdf(invoiceId);

    expect(getPrintedText(services.platform)).toContain('rejected or refused');
  });

  it('states the result of the signature check', async () => {
    const services = await createTestServices();
    const envelope = await buildEnvelope(buildInvoiceBytes(), { isContentAltered: true });
    const { documentIds } = await importFile(services, 'a.xml.p7m', envelope);

    await services.exportService.sharePdf(documentIds[0]);

    expect(getPrintedText(services.platform)).toContain('Signature invalid');
  });
});
