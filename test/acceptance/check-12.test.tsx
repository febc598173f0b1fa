import { screen } from '@testing-library/react-native';

import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices, importFile } from '../support/test-services';

describe('acceptance check 12', () => {
  it('shows an invoice and its whole Signature Report in airplane mode', async () => {
    const services = await createTestServices();
    services.platform.device.isOnline = false;
    services.platform.billing.outcome = 'offline';
    const invoice = buildInvoiceBytes({ lines: [{ description: 'Stampa catalogo' }] });
    await importFile(services, 'fattura.xml.p7m', await buildEnvelope(invoice));
    await renderApp(services);

    await pressButton(/^Officina Bellandi/);
    expect(await screen.findByText('Stampa catalogo')).toBeOnTheScreen();
    await pressButton(/Signed by Elena Marchetti/);

    expect(await screen.findByRole('heading', { name: 'Valid' })).toBeOnTheScreen();
    for (const text of [
      'Elena Marchetti',
      'Tax code MRCLNE80A41F205X',
      'Esempio Qualified CA',
      /^15 Jan 2026, /,
      'Content is intact',
      /^List of .+, stored on this phone$/,
      'Revocation not checked',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});
