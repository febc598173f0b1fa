import { fireEvent, screen } from '@testing-library/react-native';

import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { createIncomingFile } from '../../dev/file-picker.fake';
import { replaceBytes } from '../support/envelopes';
import { pickFiles } from '../support/import-screen';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices, importFile } from '../support/test-services';

const buildSignedInvoice = () => buildEnvelope(buildInvoiceBytes({ number: '2026/418' }));

describe('acceptance check 5', () => {
  it('shows the invoice of a valid P7M, and a Valid report with the signer', async () => {
    const services = await createTestServices();
    const file = createIncomingFile('fattura.xml.p7m', await buildSignedInvoice());
    await renderApp(services);

    pickFiles(services.platform, [file]);
    await screen.findByRole('heading', { name: /2026\/418/ });
    await pressButton(/Signed by Elena Marchetti/);

    expect(await screen.findByRole('heading', { name: 'Valid' })).toBeOnTheScreen();
    expect(screen.getByText('Elena Marchetti')).toBeOnTheScreen();
  });

  it('reports Invalid for a new import after one byte of the content is altered', async () => {
    const services = await createTestServices();
    const envelope = await buildSignedInvoice();
    await importFile(services, 'fattura.xml.p7m', envelope);
    const alteredEnvelope = replaceBytes(envelope, 'Bellandi', 'Bellando');
    await renderApp(services);

    pickFiles(services.platform, [createIncomingFile('fattura.xml.p7m', alteredEnvelope)]);
    const row = await screen.findByTestId('import-row');
    expect(row).toHaveTextContent(/Signature invalid/);
    fireEvent.press(row);

    expect(await screen.findByRole('heading', { name: 'Invalid' })).toBeOnTheScreen();
  });
});
