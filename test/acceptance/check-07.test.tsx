import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices, importInvoice } from '../support/test-services';

describe('acceptance check 7', () => {
  it('shows the deadlines of an invoice as done once it is set to Paid', async () => {
    const services = await createTestServices();
    await importInvoice(services, {
      payments: [{ dueDate: '2027-01-15' }, { dueDate: '2027-01-29' }],
    });
    await renderApp(services);
    await userEvent.press(await screen.findByTestId('document-row'));
    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(2);

    await userEvent.press(screen.getByRole('radio', { name: 'Paid' }));

    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2);
    await pressButton('Back');
    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    for (const [index, day] of [15, 29].entries()) {
      await pressButton(`Friday ${day} January 2027, 1 deadline, Done`);
      await screen.findByText(new RegExp(`instalment ${index + 1} of 2`));
      expect(screen.getByRole('checkbox', { name: /^Done/ })).toBeChecked();
    }
  });
});
