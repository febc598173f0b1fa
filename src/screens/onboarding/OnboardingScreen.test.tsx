import { act, screen, waitFor } from '@testing-library/react-native';

import { countRows } from '../../../test/support/archive-contents';
import { pressButton } from '../../../test/support/press-button';
import { launchApp } from '../../../test/support/render-app';
import {
  buildInvoiceFile,
  createTestInstall,
  createTestServices,
  importInvoice,
  TEST_NOW,
} from '../../../test/support/test-services';
import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';
import { getRootServices } from '@/services/root-services';

/** An archive whose owner accepted only the previous text. */
async function createOutdatedAcceptance() {
  const services = await createTestServices();
  await services.preferenceService.updatePreferences({
    acceptedDisclaimer: { version: DISCLAIMER_VERSION - 1, acceptedAt: '2026-01-01T00:00:00.000Z' },
  });
  return services;
}

it('stores the acceptance with its date and text version', async () => {
  const { platform } = createTestInstall();
  await launchApp(platform);

  await pressButton('Accept');

  await screen.findByText('No documents yet');
  expect(getRootServices(platform).preferenceService.store.getState().acceptedDisclaimer).toEqual({
    version: DISCLAIMER_VERSION,
    acceptedAt: TEST_NOW.toISOString(),
  });
});

it('says so when the acceptance cannot be stored, and creates no archive', async () => {
  const { platform } = createTestInstall();
  jest.spyOn(platform.preferenceStorage, 'setItem').mockRejectedValue(new Error('disk full'));
  await launchApp(platform);

  await pressButton('Accept');

  expect(await screen.findByText(/acceptance could not be saved/)).toBeVisible();
  expect(platform.secureStorage.entries.size).toBe(0);
});

it('shows the failure when the archive cannot be created', async () => {
  const { platform } = createTestInstall();
  const { navigationRef } = await launchApp(platform);
  platform.secureStorage.isFailing = true;

  await pressButton('Accept');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('ArchiveFailure'));
});

it('asks again for a new text version, and keeps the documents', async () => {
  const services = await createOutdatedAcceptance();
  await importInvoice(services, { supplier: { name: 'Tipografia Aurora' } });
  await launchApp(services.platform);
  expect(screen.getByText('The legal notes have changed')).toBeVisible();

  await pressButton('Accept');

  expect(await screen.findByText('Tipografia Aurora')).toBeVisible();
});

describe('before acceptance', () => {
  it('has no route into the archive', async () => {
    const { navigationRef } = await launchApp((await createOutdatedAcceptance()).platform);

    expect(navigationRef.getRootState().routeNames).toEqual([
      'Onboarding',
      'LegalNotes',
      'Licenses',
      'Privacy',
      'ImportBackup',
    ]);
  });

  it('ignores a tapped reminder', async () => {
    const services = await createOutdatedAcceptance();
    await importInvoice(services, { payments: [{}] });
    const { id } = await services.database.getFirst('SELECT id FROM deadlines');
    const { navigationRef } = await launchApp(services.platform);

    await act(async () => services.platform.notifications.tapReminder(id));

    expect(navigationRef.getCurrentRoute()?.name).toBe('Onboarding');
  });

  it('holds a shared file, and imports it after Accept', async () => {
    const services = await createOutdatedAcceptance();
    await launchApp(services.platform);
    const file = buildInvoiceFile({ number: '2027/77' });

    await act(async () => services.platform.shareReceiver.shareFiles([file]));
    expect(await countRows(services, 'documents')).toBe(0);

    await pressButton('Accept');
    expect(await screen.findAllByText(/2027\/77/)).not.toHaveLength(0);
  });
});
