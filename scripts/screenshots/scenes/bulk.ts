import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { defineScene } from '../define-scene';

const LONG_PRESS = { delay: 700 };

const overdueFiles = Array.from({ length: 6 }, (_, index) => ({
  name: `IT01234567890_0000${index}.xml`,
  bytes: buildInvoiceBytes({ number: `${index + 1}/A`, date: `2026-0${index + 3}-15` }),
}));

defineScene(
  'selection',
  { documents: 'samples', isPro: true },
  async ({ app, page, t, capture }) => {
    const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
    const rows = page.getByTestId('document-row');

    await rows.first().click(LONG_PRESS);
    await rows.nth(1).click();
    await capture();

    await pressButton(t('bulk.actions.tag'));
    // The click waits for the sheet to stop moving.
    await page.getByLabel(t('tags.name')).click();
    await page.getByLabel(t('tags.name')).fill('Ufficio');
    await capture('tag');
    await pressButton(t('tags.submit'));
    await page.getByRole('button', { name: t('common.undo') }).waitFor();
    await capture('undo');
    await pressButton(t('common.undo'));
    await page.getByText(t('bulk.undone')).waitFor({ state: 'visible' });
    await page.getByText(t('bulk.undone')).waitFor({ state: 'hidden' });

    await rows.first().click(LONG_PRESS);
    await pressButton(t('bulk.selectAllResults'));
    await pressButton(t('common.delete'));
    await capture('delete');
    await pressButton(t('common.cancel'));

    await app.evaluate(({ services }) => {
      // Holds the export at its tenth document.
      services.exportService.sharePdfs = (documentIds, options) => {
        options?.onProgress?.({ completedCount: 10, totalCount: documentIds.length });
        return new Promise(() => undefined);
      };
    });
    await pressButton(t('bulk.actions.status'));
    await capture('status');
    await page.mouse.click(20, 60);
    await pressButton(t('bulk.actions.pdf'));
    await page.getByRole('progressbar', { name: t('bulk.exporting') }).waitFor();
    await capture('export');
  },
);

defineScene('paid-up-to', {}, async ({ app, page, t, capture }) => {
  const row = page.getByRole('button', { name: t('bulk.paidUpTo.title') });
  await app.shareFiles(overdueFiles);
  await row.waitFor();
  await capture('locked');

  await app.runControl('activatePro');
  await row.click();
  await page.getByText(t('bulk.paidUpTo.explanation')).waitFor();
  await capture();

  await page.mouse.click(20, 60);
  await app.navigate('DocumentResults', {
    title: t('documents.summary.overdue'),
    filters: { paymentStatuses: ['overdue'] },
  });
  await page.getByTestId('result-line').last().waitFor();
  await capture('list');
});
