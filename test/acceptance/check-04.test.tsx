import { screen } from '@testing-library/react-native';

import { buildInvoiceBytes } from '../builders/invoice';
import { buildPdf } from '../builders/pdf';
import { buildZip } from '../builders/zip';
import { createIncomingFile } from '../../dev/file-picker.fake';
import { pickFiles } from '../support/import-screen';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

describe('acceptance check 4', () => {
  it('imports three invoices from a ZIP and stores its PDF as kind other', async () => {
    const services = await createTestServices();
    const zip = await buildZip({
      'first.xml': buildInvoiceBytes({ number: '1' }),
      'second.xml': buildInvoiceBytes({ number: '2' }),
      'third.xml': buildInvoiceBytes({ number: '3' }),
      'listino.pdf': buildPdf('Listino'),
    });
    await renderApp(services);

    pickFiles(services.platform, [createIncomingFile('fatture.zip', zip)]);

    await screen.findByText('4 files imported');
    await screen.findByRole('button', { name: /^listino\.pdf/ });
    expect(screen.getAllByRole('button', { name: /^Officina Bellandi/ })).toHaveLength(3);
    const kinds = await services.database.getAll(
      'SELECT kind FROM documents WHERE is_listed ORDER BY id',
    );
    expect(kinds).toEqual(['invoice', 'invoice', 'invoice', 'other'].map((kind) => ({ kind })));
  });
});
