import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { defineScene } from '../define-scene';

defineScene('main', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  const pressRow = (title: string) => page.getByRole('button', { name: title }).click();
  await app.navigate('Settings');
  await page.getByText(t('settings.vatId.title')).waitFor();
  await capture();

  await pressRow(t('settings.defaultSort'));
  await capture('sort');
  await page.getByRole('radio', { checked: true }).click();

  await page.getByRole('switch', { name: t('lock.setting.title') }).click();
  await page.getByText(t('lock.timeout.title')).waitFor();
  await app.scrollBy(4000);
  await capture('bottom');
});

defineScene('pro', { isPro: true }, async ({ app, page, t, capture }) => {
  await app.navigate('Settings');
  await page.getByText(t('settings.vatId.notSet')).waitFor();
  await capture();
});

defineScene('vat-id', {}, async ({ app, page, t, capture }) => {
  await app.importFiles(
    ['IT04512870231', 'IT02210940236'].map((vatId) => ({
      name: `${vatId}.xml`,
      bytes: buildInvoiceBytes({ supplier: { vatId, taxCode: null } }),
    })),
  );
  await page.getByText(t('settings.vatId.suggestion.accept')).waitFor();
  await capture('suggestion');

  await app.navigate('OwnVatId');
  await page.getByText(t('settings.vatId.suggestion.title')).waitFor();
  await capture();

  await page.getByLabel(t('settings.vatId.label'), { exact: true }).fill('00990000011');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page.getByText(t('settings.vatId.problems.check-digit')).waitFor();
  await capture('invalid');
});

defineScene('promotion', {}, async ({ app, page, t, capture }) => {
  await app.runControl('showPromotion');
  await app.importFiles([{ name: 'fattura.xml', bytes: buildInvoiceBytes() }]);
  await page.getByText(t('ads.promotions.documents-list')).waitFor();
  await app.scrollBy(4000);
  await capture();
});

defineScene('lock', {}, async ({ app, page, t, capture }) => {
  await app.runControl('failUnlock');
  await app.evaluate(({ session }) =>
    session.preferenceService.updatePreferences({ isAppLockEnabled: true }),
  );
  await page.getByText(t('lock.title')).waitFor();
  await capture();
});

defineScene('crash', {}, async ({ app, page, t, capture }) => {
  // Legal notes cannot format this date, so its render throws.
  await app.evaluate(({ session: { preferenceService } }) => {
    const version = preferenceService.store.getState().acceptedDisclaimer?.version ?? 0;
    preferenceService.store.setState({ acceptedDisclaimer: { version, acceptedAt: 'invalid' } });
  });
  await app.navigate('LegalNotes');
  await page.getByText(t('settings.crash.title')).waitFor();
  await capture();
});
