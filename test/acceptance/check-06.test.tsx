import { screen } from '@testing-library/react-native';

import { buildEmail } from '../builders/email';
import { buildInvoiceBytes } from '../builders/invoice';
import { createIncomingFile } from '../../dev/file-picker.fake';
import { pickFiles } from '../support/import-screen';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

describe('acceptance check 6', () => {
  it('imports an EML as an email and a child invoice that link to each other', async () => {
    const services = await createTestServices();
    const email = buildEmail({
      subject: 'Fattura di marzo',
      text: 'In allegato la fattura.',
      attachments: [{ fileName: 'fattura.xml', content: buildInvoiceBytes({ number: '27/A' }) }],
    });
    await renderApp(services);

    pickFiles(services.platform, [createIncomingFile('posta.eml', email)]);
    await screen.findByText('In allegato la fattura.');
    await pressButton(/^Officina Bellandi/);

    expect(await screen.findByRole('heading', { name: /27\/A/ })).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Came from' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Fattura di marzo/ })).toBeOnTheScreen();
  });
});
