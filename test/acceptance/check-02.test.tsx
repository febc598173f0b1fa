import { screen, userEvent } from '@testing-library/react-native';

import { pickFiles } from '../support/import-screen';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { buildInvoiceFile, createTestServices } from '../support/test-services';

const INVOICE = {
  supplier: { name: 'Tipografia Aurora' },
  lines: [{ unitPrice: 1500 }],
  payments: [
    { dueDate: '2027-01-15', amount: 1000, iban: 'IT60X0542811101000000123456' },
    { dueDate: '2027-01-29', amount: 830, iban: 'IT60X0542811101000000123456' },
  ],
};

describe('acceptance check 2', () => {
  it('shows an imported invoice with its total and IBAN, its supplier and two deadlines', async () => {
    const services = await createTestServices();
    await renderApp(services);

    pickFiles(services.platform, [buildInvoiceFile(INVOICE)]);

    expect(await screen.findByText('IT60 X054 2811 1010 0000 0123 456')).toBeOnTheScreen();
    expect(screen.getAllByText('€1,830.00')[0]).toBeOnTheScreen();
    await pressButton('Back');
    expect(await screen.findByTestId('document-row')).toHaveTextContent(/Aurora.*€1,830\.00/);

    await userEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
    expect(await screen.findByRole('button', { name: /Tipografia Aurora/ })).toBeOnTheScreen();

    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    await pressButton(/^Friday 15 January 2027, 1 deadline/);
    expect(await screen.findByRole('button', { name: /Aurora, €1,000\.00/ })).toBeOnTheScreen();
    await pressButton(/^Friday 29 January 2027, 1 deadline/);
    expect(await screen.findByRole('button', { name: /Aurora, €830\.00/ })).toBeOnTheScreen();
  });
});
