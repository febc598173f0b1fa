import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { TEST_MAIL_ACCOUNT } from '../../../test/support/stand-ins';
import { activatePro } from '../../../test/support/activate-pro';
import { buildInvoicePec } from '../../../test/support/mail';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices } from '../../../test/support/test-services';

const getTlsSwitch = () => screen.getByRole('switch', { name: 'Encrypted connection (TLS)' });

async function openNewAccountForm() {
  const services = await createTestServices();
  await activatePro(services);
  const { navigate } = await renderApp(services);
  await navigate('MailAccounts');
  await pressButton('Add an account');
  await screen.findByLabelText('Username');
  return services;
}

async function fillLogin(password: string) {
  await fireEventAsync.press(screen.getByText('Aruba'));
  await fireEventAsync.changeText(screen.getByLabelText('Username'), TEST_MAIL_ACCOUNT.username);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
}

describe('MailAccountFormScreen', () => {
  it('saves an account from a provider preset and syncs it at once', async () => {
    const { platform, mailAccountService } = await openNewAccountForm();
    platform.mailClient.addMessage(buildInvoicePec('1'));

    await fillLogin(TEST_MAIL_ACCOUNT.password);
    await pressButton('Save');

    expect(await screen.findByText('1 email imported. 1 new invoice.')).toBeOnTheScreen();
    await screen.findByText('1 email');
    expect(await mailAccountService.listAccounts()).toMatchObject([
      { settings: { host: 'imaps.pec.aruba.it', port: 993, isPec: true, isTlsEnabled: true } },
    ]);
  });

  it('shows the server text of a failed test until a field changes', async () => {
    await openNewAccountForm();
    await fillLogin('wrong');

    await pressButton('Test connection');
    await screen.findByText(/Authentication failed\./);
    await fireEventAsync.changeText(screen.getByLabelText('Password'), 'other');

    await waitFor(() => expect(screen.queryByText(/Authentication failed\./)).toBeNull());
  });

  it('shows each missing field and does not connect', async () => {
    const { platform } = await openNewAccountForm();

    await pressButton('Test connection');

    expect(await screen.findByText('Enter the username.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the password.')).toBeOnTheScreen();
    expect(platform.mailClient.getConnectionCount()).toBe(0);
  });

  it('turns TLS off only after a warning about the password', async () => {
    await openNewAccountForm();

    await fireEventAsync.press(getTlsSwitch());
    const dialog = within(await screen.findByTestId('dialog'));
    expect(dialog.getByText(/password and your messages will travel unencrypted/)).toBeTruthy();
    expect(screen.getByDisplayValue('993', { includeHiddenElements: true })).toBeTruthy();
    await fireEventAsync.press(dialog.getByRole('button', { name: 'Turn off' }));

    await waitFor(() => expect(getTlsSwitch()).not.toBeChecked());
    expect(screen.getByLabelText('Port')).toHaveDisplayValue('143');
  });

  it('locks TLS on for a PEC mailbox', async () => {
    await openNewAccountForm();

    await fireEventAsync.press(screen.getByRole('switch', { name: 'PEC mailbox' }));

    await waitFor(() => expect(getTlsSwitch()).toBeDisabled());
    expect(getTlsSwitch()).toBeChecked();
  });
});
