import { defineScene } from '../define-scene';

defineScene(
  'accountant',
  { documents: 'samples', isPro: true },
  async ({ app, page, t, capture }) => {
    const exportButton = page.getByRole('button', { name: t('exports.accountant.export') });
    const nextButton = page.getByRole('button', { name: t('exports.periods.next.quarter') });
    await app.navigate('AccountantExport');
    await page.getByRole('radio', { name: t('exports.periods.quarter') }).click();
    await page.getByText(t('exports.accountant.contents.title')).waitFor();
    await capture();

    await app.runControl('fillDisk');
    await exportButton.click();
    await page.getByText(t('exports.errors.write-failed')).waitFor();
    await capture('full-disk');
    await app.runControl('fillDisk');
    await page.getByText(t('exports.errors.write-failed')).waitFor({ state: 'hidden' });

    await nextButton.click();
    await nextButton.click();
    await page.getByText(t('exports.accountant.empty.title')).waitFor();
    await capture('empty');

    await app.runControl('failDatabaseReads');
    await nextButton.click();
    await page.getByText(t('common.loadFailed.title')).waitFor();
    await capture('error');
  },
);

defineScene('stress', { documents: 'stress', isPro: true }, async ({ app, page, t, capture }) => {
  await app.evaluate(({ services }) => services.ownIdService.setOwnVatId(null));
  await app.navigate('AccountantExport');
  await page.getByRole('radio', { name: t('exports.periods.year') }).click();
  await page.getByRole('button', { name: t('exports.periods.next.year') }).click();
  await page.getByText(t('exports.accountant.ownVatId.message')).waitFor();
  await capture();

  // A share sheet that stays open keeps the progress bar on screen.
  await app.evaluate(({ fakes }) => {
    fakes.sharing.shareFile = () => new Promise(() => undefined);
  });
  await page.getByRole('button', { name: t('exports.accountant.export') }).click();
  await page.getByRole('progressbar').waitFor();
  await app.scrollBy(2000);
  await capture('progress');
});

defineScene('share', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  await app.navigate('InvoiceDetail', { documentId: await app.findDocumentId('/418') });
  await page.getByRole('button', { name: t('common.share'), exact: true }).click();
  await page.getByText(t('exports.shareSignedOriginal')).waitFor();
  await capture();
});
