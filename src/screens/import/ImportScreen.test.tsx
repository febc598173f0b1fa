import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { MAX_FILES_PER_BATCH } from '@/constants/limits';
import { DISCLAIMER_VERSION } from '@/services/legal/disclaimer';

import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildZip } from '../../../test/builders/zip';
import { createIncomingFile } from '../../../test/support/stand-ins';
import { pickFiles } from '../../../test/support/import-screen';
import { pressButton } from '../../../test/support/press-button';
import { launchApp, renderApp } from '../../../test/support/render-app';
import {
  buildInvoiceFile,
  createTestInstall,
  createTestServices,
  TEST_NOW,
} from '../../../test/support/test-services';

const buildEmptyFile = () => createIncomingFile('empty.xml', new Uint8Array());

/** An invoice whose read waits for `finishRead`, which keeps the import running. */
function buildBlockedFile() {
  const file = buildInvoiceFile({ number: 'blocked' }, 'blocked.xml');
  let unblock = () => {};
  const unblocked = new Promise<void>((resolve) => (unblock = resolve));
  return {
    file: { ...file, read: (maxSize: number) => unblocked.then(() => file.read(maxSize)) },
    finishRead: () => act(async () => unblock()),
  };
}

async function startApp() {
  const services = await createTestServices();
  return { platform: services.platform, ...(await renderApp(services)) };
}

describe('Import screen', () => {
  it('expands a ZIP into its entries and filters them to the problems', async () => {
    const { platform } = await startApp();
    const zip = await buildZip({ 'good.xml': buildInvoiceBytes(), 'empty.xml': '' });
    pickFiles(platform, [createIncomingFile('year.zip', zip)]);

    await screen.findByText('Import finished');
    await pressButton(/1 problem/);
    expect(await screen.findByText('good.xml')).toBeOnTheScreen();
    await pressButton('Problems · 1');

    expect(await screen.findByTestId('import-row')).toHaveTextContent(
      /empty\.xml.*Failed.*The file is empty.*In year\.zip/,
    );
  });

  it('keeps what was read before Stop and reports the rest as not read', async () => {
    const { platform } = await startApp();
    const { file, finishRead } = buildBlockedFile();
    pickFiles(platform, [file, buildInvoiceFile()]);
    await screen.findByText('Reading…');

    await pressButton('Stop import');
    await finishRead();

    await screen.findByText('Import stopped');
    const [firstRow, secondRow] = screen.getAllByTestId('import-row');
    expect(firstRow).toHaveTextContent(/blocked\.xml.*Imported/);
    expect(secondRow).toHaveTextContent(/invoice\.xml.*Not read/);
  });

  it('continues after the user leaves, and reports a problem in a dialog', async () => {
    const { platform } = await startApp();
    const { file, finishRead } = buildBlockedFile();
    pickFiles(platform, [file, buildEmptyFile()]);
    await screen.findByText('Reading…');

    await pressButton('Back');
    await screen.findByText(/The import continues/);
    await finishRead();

    const dialog = within(await screen.findByTestId('dialog'));
    expect(dialog.getByText('1 file imported, 1 problem')).toBeOnTheScreen();
    fireEvent.press(dialog.getByRole('button', { name: 'Details' }));
    expect(await screen.findByText(/The file is empty/)).toBeOnTheScreen();
  });

  it('refuses a selection past the limit and names the limit', async () => {
    const { platform } = await startApp();

    pickFiles(platform, Array.from({ length: MAX_FILES_PER_BATCH + 1 }, buildEmptyFile));

    expect(await screen.findByText(/You chose 501 files and the limit is 500/)).toBeOnTheScreen();
  });

  it('says so when the picker fails', async () => {
    const { platform } = await startApp();
    jest.spyOn(platform.filePicker, 'pickFiles').mockRejectedValue(new Error('provider crashed'));

    await pressButton('Import files');

    expect(await screen.findByText(/The files could not be opened/)).toBeOnTheScreen();
  });
});

describe('incoming shares', () => {
  it('holds a share that launches the app until Onboarding is accepted', async () => {
    const { platform } = createTestInstall();
    platform.shareReceiver.shareFiles([buildInvoiceFile({ number: '27/A' })]);
    await launchApp(platform);

    await pressButton('Accept');

    expect(await screen.findByRole('heading', { name: /27\/A/ })).toBeOnTheScreen();
  });

  it('imports a share at a cold start', async () => {
    const { platform, preferenceService } = await createTestServices();
    await preferenceService.updatePreferences({
      acceptedDisclaimer: { version: DISCLAIMER_VERSION, acceptedAt: TEST_NOW.toISOString() },
    });
    platform.shareReceiver.shareFiles([buildEmptyFile()]);

    await launchApp(platform);

    expect(await screen.findByText(/The file is empty/)).toBeOnTheScreen();
  });

  it('adds a share to the import that is running', async () => {
    const { platform } = await startApp();
    const { file, finishRead } = buildBlockedFile();
    pickFiles(platform, [file]);
    await screen.findByText('Reading…');

    await act(async () => platform.shareReceiver.shareFiles([buildInvoiceFile()]));
    expect(await screen.findByText('Waiting')).toBeOnTheScreen();
    await finishRead();

    expect(await screen.findByText('2 files imported')).toBeOnTheScreen();
  });
});
