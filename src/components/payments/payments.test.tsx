import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { DEFAULT_IBAN, type InvoiceOptions } from '../../../test/builders/invoice';
import { OTHER_IBAN } from '../../../test/support/invoice-detail';
import { openInvoice } from '../../../test/support/invoice-screen';
import { pressButton } from '../../../test/support/press-button';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

const QR_CODE_LABEL = 'SEPA QR code for this transfer';
const TWO_INSTALMENTS = { payments: [{ dueDate: '2027-01-15' }, { dueDate: '2027-02-15' }] };
const CHANGED_IBAN = { payments: [{ iban: OTHER_IBAN }] };

/** Opens an invoice of 122.00 whose supplier has used `DEFAULT_IBAN` before. */
async function openLaterInvoice(options: InvoiceOptions) {
  const services = await createTestServices();
  await importInvoice(services, { number: 'earlier', date: '2026-01-01' });
  await openInvoice(services, await importInvoice(services, options));
  return services.platform;
}

const findSelectedStatus = (name: string) => screen.findByRole('radio', { name, checked: true });

async function enterPartialAmount(text: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Partially paid' }));
  fireEvent.changeText(await screen.findByLabelText('Amount so far'), text);
  await pressButton('Save', 'dialog');
}

describe('the payment status selector', () => {
  it('refuses an amount above the invoice and keeps what was typed', async () => {
    await openLaterInvoice({});

    await enterPartialAmount('500');

    expect(await screen.findByText(/more than the full amount of €122.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount so far')).toHaveDisplayValue('500');
  });

  it('brings a partial amount back when the change to Paid is undone', async () => {
    await openLaterInvoice({});
    await enterPartialAmount('22,50');
    await findSelectedStatus('Partially paid');
    fireEvent.press(screen.getByRole('radio', { name: 'Paid' }));
    await findSelectedStatus('Paid');

    await pressButton('Undo');

    await findSelectedStatus('Partially paid');
    expect(screen.getByText('€99.50')).toBeOnTheScreen();
  });
});

describe('the payment section', () => {
  it('marks the invoice partially paid when one instalment is ticked', async () => {
    await openLaterInvoice(TWO_INSTALMENTS);

    fireEvent.press(screen.getByRole('checkbox', { name: /^15 Feb 2027/ }));

    await findSelectedStatus('Partially paid');
    expect(screen.getByRole('checkbox', { name: /^15 Jan 2027/ })).not.toBeChecked();
  });

  it('copies a known IBAN at once, without spaces', async () => {
    const { device } = await openLaterInvoice({});

    await pressButton('Copy IBAN');

    await screen.findByText('Copied');
    expect(device.clipboardText).toBe(DEFAULT_IBAN);
  });

  it('copies a changed IBAN only after its warning', async () => {
    const { device } = await openLaterInvoice(CHANGED_IBAN);

    await pressButton('Copy IBAN');
    await within(await screen.findByTestId('dialog')).findByText('New IBAN for this supplier');
    expect(device.clipboardText).toBeFalsy();
    await pressButton('Copy anyway', 'dialog');

    await screen.findByText('Copied');
    expect(device.clipboardText).toBe(OTHER_IBAN);
  });

  it('announces a changed IBAN at the top until the invoice is paid', async () => {
    await openLaterInvoice(CHANGED_IBAN);
    const notice = 'The IBAN differs from earlier invoices.';
    expect(screen.getByText(notice)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('radio', { name: 'Paid' }));
    await findSelectedStatus('Paid');

    expect(screen.queryByText(notice)).toBeNull();
  });

  it('explains a direct debit and offers no transfer', async () => {
    await openLaterInvoice({ payments: [{ method: 'MP19' }] });

    expect(screen.getByText(/collects it from your account/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
  });
});

describe('the Pay sheet', () => {
  it('hides the QR code until a changed IBAN is confirmed', async () => {
    await openLaterInvoice(CHANGED_IBAN);

    await pressButton('Pay');
    await pressButton('This IBAN is correct', 'sheet');
    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
    await pressButton('It is correct', 'dialog');

    expect(await screen.findByLabelText(QR_CODE_LABEL)).toBeOnTheScreen();
    expect(screen.queryByText('New IBAN for this supplier')).toBeNull();
  });

  it('moves to the next instalment once the first is marked paid', async () => {
    await openLaterInvoice(TWO_INSTALMENTS);
    await pressButton('Pay');

    await pressButton('Mark instalment as paid', 'sheet');
    await findSelectedStatus('Partially paid');
    await pressButton('Pay');

    await waitFor(() =>
      expect(screen.getByText('Instalment 2 of 2 · Due 15 Feb')).toBeOnTheScreen(),
    );
  });
});
