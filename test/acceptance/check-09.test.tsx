import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { getPrintedText } from '../support/exports';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices, importFile } from '../support/test-services';

const invoiceBytes = buildInvoiceBytes({ lines: [{ unitPrice: 1500 }] });

async function openInvoice(fileName: string, bytes: Uint8Array) {
  const services = await createTestServices();
  const { documentIds } = await importFile(services, fileName, bytes);
  const app = await renderApp(services);
  await app.navigate('InvoiceDetail', { documentId: documentIds[0] });
  return services.platform;
}

async function chooseShareAction(name: RegExp) {
  await pressButton('Share');
  fireEvent.press(await within(await screen.findByTestId('sheet')).findByRole('button', { name }));
}

const waitUntilIdle = () =>
  waitFor(() => expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled());

describe('acceptance check 9', () => {
  it('generates a PDF, then shares one that shows the parties and totals', async () => {
    const platform = await openInvoice('fattura.xml', invoiceBytes);

    await pressButton('Generate PDF');
    await waitFor(() => expect(platform.printer.previewedUris).toHaveLength(1));
    await waitUntilIdle();
    await chooseShareAction(/Share PDF/);

    await waitFor(() =>
      expect(platform.sharing.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
    expect(getPrintedText(platform)).toMatch(
      /Supplier Officina Bellandi S\.r\.l\. .* Customer Studio Marchetti S\.n\.c\. .* Total €1,830\.00/,
    );
    await waitUntilIdle();
  });

  it('offers both the P7M and the XML of a signed invoice', async () => {
    const envelope = await buildEnvelope(invoiceBytes);
    const { sharing } = await openInvoice('fattura.xml.p7m', envelope);

    await chooseShareAction(/P7M/);
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    await waitUntilIdle();
    await chooseShareAction(/original XML/);

    await waitFor(() =>
      expect(sharing.sharedFiles).toMatchObject([
        { name: 'fattura.xml.p7m', bytes: envelope },
        { name: 'fattura.xml', bytes: invoiceBytes },
      ]),
    );
    await waitUntilIdle();
  });

  it('says so when the PDF cannot be created', async () => {
    const { printer } = await openInvoice('fattura.xml', invoiceBytes);
    printer.isFailing = true;

    await pressButton('Generate PDF');

    expect(await screen.findByText('The PDF could not be created. Try again.')).toBeOnTheScreen();
  });
});
