import { expect, type Page } from '@playwright/test';

import { getTranslator } from '@/locales/i18n';

import { buildInvoiceFiles, buildPortalArchive } from '../../dev/samples/build-sample-files';
import { test } from './preview';
import type { Preview } from './preview-driver';

const TODAY = '2027-01-10';
const PASSPHRASE = 'tre parole a caso';
const JOURNEY_TIMEOUT_MS = 600_000;
/** For the steps that read or write every file of the archive. */
const LONG_TASK = { timeout: 120_000 };

const t = getTranslator('it');

test.use({ language: 'it', actionTimeout: 60_000 });
test.setTimeout(JOURNEY_TIMEOUT_MS);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** The name of a row also holds its subtitle. */
function pressRow(page: Page, title: string) {
  return page.getByRole('button', { name: title }).last().click();
}

/** Screens below the top of the stack stay in the page, hidden. */
function findText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function searchDocuments(page: Page, text: string) {
  await page.getByLabel(t('documents.search.label')).fill(text);
  await expect(findText(page, '1 risultato')).toBeVisible();
}

async function openSpringCatalogueInvoice(page: Page) {
  await searchDocuments(page, 'catalogo primavera');
  await page.getByTestId('document-row').filter({ hasText: 'Tipografia Aurora' }).click();
}

function listSharedNames(app: Preview) {
  return app.evaluate(({ fakes }) => fakes.sharing.sharedFiles.map(({ name }) => name));
}

test('a freelancer imports, pays, exports, backs up and restores a year', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ isOnboarded: false });

  await test.step('accepts onboarding', async () => {
    await pressButton(page, t('onboarding.accept'));
    await expect(findText(page, t('documents.empty.title'))).toBeVisible();
  });

  await test.step('imports the ZIP from the tax portal', async () => {
    await app.queuePick([await buildPortalArchive(await buildInvoiceFiles(TODAY))]);
    await pressButton(page, t('documents.empty.import'));
    await expect(findText(page, t('import.titles.finished'))).toBeVisible(LONG_TASK);
  });

  await test.step('buys PRO and marks the old invoices as paid', async () => {
    await pressRow(page, t('bulk.paidUpTo.title'));
    await pressButton(page, t('pro.buyWithTrial'));
    await expect.poll(app.getRouteName).toBe('Import');
    await pressRow(page, t('bulk.paidUpTo.title'));
    await pressButton(page, /^Aggiorna \d+ fatture/);
    await expect(page.getByText(t('bulk.paidUpTo.title'))).toHaveCount(0, LONG_TASK);
    await pressButton(page, t('common.done'));
  });

  await test.step('accepts the suggested VAT ID', async () => {
    await expect(findText(page, 'Sei Marta Ferri?')).toBeVisible();
    await pressButton(page, t('settings.vatId.suggestion.accept'));
    await expect(page.getByRole('button', { name: /^Da incassare.*[1-9]/ })).toBeVisible();
  });

  await test.step('finds a bill and pays its first instalment', async () => {
    await openSpringCatalogueInvoice(page);
    await pressButton(page, t('payments.sheet.open'));
    await pressButton(page, t('payments.sheet.showDetails'));
    await pressButton(page, t('payments.sheet.markInstalmentPaid'));
    await expect(
      page.getByRole('radio', { name: t('common.paymentStatus.partial') }),
    ).toBeChecked();
  });

  await test.step('checks its signature', async () => {
    await pressButton(page, /Elena Marchetti/);
    await expect(
      page.getByRole('heading', { name: t('common.signatureStatus.valid'), exact: true }),
    ).toBeVisible();
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
  });

  await test.step('sends the last quarter to the accountant', async () => {
    await pressButton(page, t('common.tabs.settings'));
    await pressRow(page, t('settings.accountantExport'));
    await page.getByRole('radio', { name: t('exports.periods.quarter') }).click();
    await pressButton(page, t('exports.accountant.export'));
    await expect
      .poll(() => listSharedNames(app), LONG_TASK)
      .toEqual(['Fatture 4º trimestre 2026.zip']);
    await pressButton(page, t('common.back'));
  });

  await test.step('exports a backup', async () => {
    await pressRow(page, t('settings.exportBackup'));
    await page.getByLabel(t('backup.passphrase'), { exact: true }).fill(PASSPHRASE);
    await page.getByLabel(t('backup.export.confirmation'), { exact: true }).fill(PASSPHRASE);
    await pressButton(page, t('backup.export.start'));
    await expect(findText(page, t('backup.export.created.title'))).toBeVisible(LONG_TASK);
    await pressButton(page, t('common.back'));
  });

  await test.step('deletes all data', async () => {
    await pressButton(page, t('settings.deleteAllData'));
    await pressButton(page, t('archive.deleteAll.confirmLabel'));
    await expect.poll(app.getRouteName, LONG_TASK).toBe('Onboarding');
  });

  await test.step('restores the backup with the payment', async () => {
    await app.evaluate(({ fakes, createIncomingFile }) => {
      const backups = fakes.sharing.sharedFiles.filter(({ name }) => name.endsWith('.faldone'));
      fakes.filePicker.queuePick(backups.map(({ name, bytes }) => createIncomingFile(name, bytes)));
    });
    await pressButton(page, t('settings.importBackup'));
    await pressButton(page, t('backup.import.pickFile'));
    await page.getByLabel(t('backup.passphrase'), { exact: true }).fill(PASSPHRASE);
    await pressButton(page, t('backup.import.start'));
    await expect(findText(page, t('onboarding.archiveReady.title'))).toBeVisible(LONG_TASK);
    await pressButton(page, t('onboarding.accept'));

    await openSpringCatalogueInvoice(page);
    await expect(
      page.getByRole('radio', { name: t('common.paymentStatus.partial') }),
    ).toBeChecked();
  });
});
