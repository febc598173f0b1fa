import { screen } from '@testing-library/react-native';

import { pickFiles } from '../support/import-screen';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { buildInvoiceFile, createTestServices, importInvoice } from '../support/test-services';

describe('acceptance check 3', () => {
  it('reports a second import of a file as Duplicate and keeps one document', async () => {
    const services = await createTestServices();
    await importInvoice(services);
    await renderApp(services);

    pickFiles(services.platform, [buildInvoiceFile()]);

    const row = await screen.findByTestId('import-row');
    expect(row).toHaveTextContent(/invoice\.xml.*Duplicate.*Already here since 10 Jan 2027/);
    await pressButton('Done');
    expect(await screen.findAllByTestId('document-row')).toHaveLength(1);
  });
});
