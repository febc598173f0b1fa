import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { TEST_MAIL_ACCOUNT } from '../../../test/support/stand-ins';
import { expirePro } from '../../../test/support/activate-pro';
import {
  buildInvoicePec,
  buildTruncatedInvoicePec,
  createMailServices,
} from '../../../test/support/mail';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';

describe('opening the app', () => {
  it('imports new mail and says so', async () => {
    const services = await createMailServices();
    services.mailClient.addMessage(buildInvoicePec('1'));

    await renderApp(services);

    expect(await screen.findByText('1 new invoice arrived by mail')).toBeOnTheScreen();
  });

  it('leads from an account paused earlier to the edit that resumes it', async () => {
    const services = await createMailServices({ password: 'wrong' });
    await services.mailSyncService.syncAutomatically();
    await renderApp(services);

    await pressButton('Open');
    await screen.findByText('Paused until you edit the account');
    await pressButton('Edit account');
    await fireEventAsync.changeText(
      await screen.findByLabelText('Password'),
      TEST_MAIL_ACCOUNT.password,
    );
    await pressButton('Save');

    expect(await screen.findByText('Sync complete')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Paused until you edit the account')).toBeNull());
  });
});

describe('MailAccountsScreen', () => {
  it('lists an attachment that Sync now could not import', async () => {
    const services = await createMailServices({ isAutoImportEnabled: false });
    services.mailClient.addMessage(buildTruncatedInvoicePec('1'));
    await (await renderApp(services)).navigate('MailAccounts');

    await pressButton('Sync now');

    expect(await screen.findByText(/a\.xml\s+The file stops midway/)).toBeOnTheScreen();
  });

  it('unregisters the background task when automatic import is turned off', async () => {
    const services = await createMailServices();
    const { backgroundTasks } = services.platform;
    await (await renderApp(services)).navigate('MailAccounts');
    await waitFor(() => expect(backgroundTasks.isMailSyncEnabled).toBe(true));

    await fireEventAsync.press(await screen.findByRole('switch', { name: 'Automatic import' }));

    await waitFor(() => expect(backgroundTasks.isMailSyncEnabled).toBe(false));
  });

  it('lets a former subscriber delete an account but not sync it', async () => {
    const services = await createMailServices();
    await expirePro(services);
    await renderApp(services);
    await pressButton('Settings');
    await pressButton(/Mail Accounts/);
    await screen.findByText('Mail import is part of PRO');
    expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();

    await pressButton('More actions');
    await pressButton('Delete account');
    const dialog = within(await screen.findByTestId('dialog'));
    await fireEventAsync.press(dialog.getByRole('button', { name: 'Delete' }));

    await screen.findByText('Let invoices arrive by themselves');
    expect(services.platform.secureStorage.entries.has(`mail.${services.accountId}`)).toBe(false);
  });
});
