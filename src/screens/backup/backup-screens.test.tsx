import { screen, userEvent } from '@testing-library/react-native';

import { getRootServices } from '@/services/root-services';

import { createIncomingFile } from '../../../test/support/stand-ins';
import { exportBackupBytes, PASSPHRASE } from '../../../test/support/backup';
import { pressButton } from '../../../test/support/press-button';
import { launchApp, renderApp } from '../../../test/support/render-app';
import {
  createTestInstall,
  createTestServices,
  importInvoice,
} from '../../../test/support/test-services';

async function pickBackup({ filePicker }, passphrase) {
  const source = await createTestServices();
  await importInvoice(source, { supplier: { name: 'Tipografia Aurora' } });
  filePicker.queuePick([createIncomingFile('backup.faldone', await exportBackupBytes(source))]);
  await pressButton('Import backup');
  await pressButton('Choose the backup file');
  await userEvent.paste(await screen.findByLabelText('Passphrase'), passphrase);
  await pressButton('Restore');
}

async function launchWithClosedArchive(breakPlatform) {
  const { platform } = await createTestServices();
  await getRootServices(platform).archiveService.closeArchive();
  breakPlatform(platform);
  await launchApp(platform);
  return platform;
}

it('shares a backup once both passphrases match', async () => {
  const services = await createTestServices();
  await (await renderApp(services)).navigate('ExportBackup');

  await userEvent.paste(screen.getByLabelText('Passphrase'), PASSPHRASE);
  await userEvent.paste(screen.getByLabelText('Repeat the passphrase'), PASSPHRASE);
  await pressButton('Create backup');

  await screen.findByText(/Backup created/);
  expect(services.platform.sharing.sharedFiles).toMatchObject([
    { name: 'Faldone-2027-01-10.faldone' },
  ]);
});

it('restores from Onboarding and still asks for the disclaimer', async () => {
  const { platform } = createTestInstall();
  await launchApp(platform);

  await pickBackup(platform, PASSPHRASE);

  await screen.findByText(/Your archive is ready/);
  await pressButton('Accept');
  expect(await screen.findByText('Tipografia Aurora')).toBeOnTheScreen();
});

it('shows a wrong passphrase beside its field', async () => {
  const { platform } = createTestInstall();
  await launchApp(platform);

  await pickBackup(platform, 'another passphrase');

  expect(await screen.findByText(/The passphrase is wrong/)).toBeOnTheScreen();
});

it('returns to Onboarding after a reset from the missing-key screen', async () => {
  await launchWithClosedArchive(({ secureStorage }) => secureStorage.loseEntries());

  await pressButton('Reset and start again');
  await pressButton('Delete everything', 'dialog');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

it('offers only a retry after a secure-storage error', async () => {
  await launchWithClosedArchive(({ secureStorage }) => (secureStorage.isFailing = true));

  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Try again' }),
  ]);
});
