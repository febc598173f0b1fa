import { defineScene } from '../define-scene';

defineScene('paywall', {}, async ({ app, page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await app.navigate('Paywall');
  await page.getByRole('button', { name: t('pro.buyWithTrial') }).waitFor();
  await capture();
  await page.getByRole('link', { name: t('pro.privacyLink') }).scrollIntoViewIfNeeded();
  await capture('terms');

  await pressButton(t('pro.restore'));
  await page.getByText(t('pro.notices.nothing-to-restore.title')).waitFor();
  await capture('nothing-to-restore');

  await app.runControl('billingOffline');
  await pressButton(t('pro.buyWithTrial'));
  await page.getByText(t('pro.notices.failed.title')).waitFor();
  await capture('failed');

  await pressButton(t('pro.restore'));
  await page.getByText(t('pro.notices.restore-failed.title')).waitFor();
  await capture('restore-failed');

  await app.runControl('billingPending');
  await pressButton(t('pro.buyWithTrial'));
  await page.getByText(t('pro.notices.pending.title')).waitFor();
  await capture('pending');

  await pressButton(t('common.done'));
  await app.evaluate(({ fakes }) => {
    fakes.billing.purchase = () => Promise.resolve('purchased');
  });
  await app.navigate('Paywall');
  await pressButton(t('pro.buyWithTrial'));
  await page.getByText(t('pro.notices.unconfirmed.title')).waitFor();
  await capture('unconfirmed');
});

defineScene('store', {}, async ({ app, page, t, capture }) => {
  const retryButton = page.getByRole('button', { name: t('common.tryAgain') });

  await app.runControl('billingOffline');
  await app.navigate('Paywall');
  await retryButton.waitFor();
  await capture('offline');

  await app.evaluate(({ fakes }) => {
    fakes.billing.getProducts = () => new Promise(() => undefined);
  });
  await retryButton.click();
  await capture('loading');
  await page.getByText(t('pro.notices.slow.title')).waitFor();
  await capture('slow');
});

defineScene('subscribed', { isPro: true }, async ({ app, page, t, capture }) => {
  await app.navigate('Paywall');
  await page.getByText(t('pro.subscription.subscribed')).waitFor();
  await capture();
});
