import { screen, userEvent } from '@testing-library/react-native';

import { expectRows, searchDocuments } from '../support/documents-screen';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { withTotal } from '../support/search';
import { createTestServices, importInvoice } from '../support/test-services';

const AURORA = { name: 'Tipografia Aurora', vatId: 'IT00990000051' };

describe('acceptance check 8', () => {
  it("lists only one supplier's invoices, highest total first", async () => {
    const services = await createTestServices();
    for (const [index, amount] of [90, 5000, 40, 1200, 7000, 60, 300, 10, 20, 30].entries()) {
      await importInvoice(services, {
        number: String(index + 1),
        supplier: [0, 3, 6].includes(index) ? AURORA : {},
        ...withTotal(amount),
      });
    }
    await renderApp(services);

    await searchDocuments(AURORA.vatId);
    await pressButton('Sort');
    await userEvent.press(await screen.findByRole('radio', { name: /^Total/ }));
    await pressButton('Done');

    await expectRows(['€1,200.00', '€300.00', '€90.00']);
    expect(screen.getAllByText(AURORA.name)).toHaveLength(3);
    expect(await screen.findByText('3 results · Highest total first')).toBeVisible();
  });
});
