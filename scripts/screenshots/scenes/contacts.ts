import { defineScene } from '../define-scene';

defineScene('list', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.contacts') }).click();
  await page.getByText(t('contacts.roles.received')).first().waitFor();
  await capture();
  await page.getByRole('searchbox', { name: t('contacts.search') }).fill('zzz');
  await page.getByText(t('contacts.noResults.title')).waitFor();
  await capture('no-results');

  await page.getByRole('searchbox', { name: t('contacts.search') }).fill('aurora');
  await page
    .getByRole('button', { name: /Tipografia Aurora/ })
    .last()
    .click();
  await page.getByText(t('contacts.detail.knownIbans')).waitFor();
  await capture('detail');
  await app.runControl('denyContacts');
  await page.getByRole('button', { name: t('contacts.device.save') }).click();
  await page.getByText(t('contacts.device.denied')).waitFor();
  await capture('detail-denied');
  await app.scrollBy(4000);
  await capture('detail-bottom');

  await app.navigate('Overview');
  await page.getByRole('button', { name: t('exports.periods.previous.quarter') }).click();
  await page.getByText(t('overview.largest.issued')).waitFor();
  await capture('overview');
  await app.scrollBy(4000);
  await capture('overview-bottom');
});

defineScene('empty', {}, async ({ app, page, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.contacts') }).click();
  await page.getByText(t('contacts.empty.message')).waitFor();
  await capture();
  await app.navigate('Overview');
  await page.getByText(t('overview.empty.title')).waitFor();
  await capture('overview');

  await app.navigate('ContactForm');
  await page.getByLabel(t('contacts.fields.email'), { exact: true }).fill('giulia@');
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await page.getByText(t('contacts.form.errors.email')).waitFor();
  await capture('form-invalid');
  await app.evaluate(
    ({ fakes }) => void fakes.contacts.pickedContact?.phones.push('+39 347 000 0199'),
  );
  await page.getByRole('button', { name: t('contacts.device.pick') }).click();
  await page.getByText(t('contacts.device.choose')).waitFor();
  await capture('form-choice');
});

defineScene('stress', { documents: 'stress' }, async ({ app, page, t, capture }) => {
  await page.getByRole('tab', { name: t('common.tabs.contacts') }).click();
  await page.getByText(t('contacts.roles.received')).first().waitFor();
  await capture();
  await app.navigate('ContactDetail', { contactId: 1 });
  await page.getByText(t('contacts.detail.details')).waitFor();
  await capture('detail');
  await app.navigate('Overview');
  await page.getByText(t('overview.chartTitle')).waitFor();
  await capture('overview');
});
