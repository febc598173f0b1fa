import { defineScene } from '../define-scene';

defineScene('screens', {}, async ({ app, page, t, capture }) => {
  await app.navigate('LegalNotes');
  await page.getByText(t('legal.disclaimer.title')).waitFor();
  await capture('notes');
  await app.scrollBy(4000);
  await capture('notes-bottom');

  await app.navigate('Privacy');
  await page.getByText(t('privacy.summary.title')).waitFor();
  await capture('privacy');
  await app.scrollBy(4000);
  await capture('privacy-bottom');

  await app.navigate('Licenses');
  await page.getByRole('button', { expanded: false }).nth(1).click();
  await capture('licenses');
});
