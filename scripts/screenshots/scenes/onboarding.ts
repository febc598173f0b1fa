import { defineScene } from '../define-scene';

defineScene('first-run', { isOnboarded: false }, async ({ app, page, t, capture }) => {
  await page.getByText(t('legal.disclaimer.title')).waitFor();
  await capture();

  await app.evaluate(({ fakes }) => {
    fakes.preferenceStorage.setItem = () => Promise.reject(new Error('the disk is full'));
  });
  await page.getByRole('button', { name: t('onboarding.accept') }).click();
  await page.getByText(t('onboarding.failed')).waitFor();
  await app.scrollBy(4000);
  await capture('failed');
});

defineScene('again', {}, async ({ app, page, t, capture }) => {
  await app.evaluate(({ session }) =>
    session.preferenceService.updatePreferences({
      acceptedDisclaimer: { version: 0, acceptedAt: '2026-01-10T09:41:00.000Z' },
    }),
  );
  await page.getByText(t('onboarding.updated.title')).waitFor();
  await capture('new-disclaimer');

  await app.evaluate(({ session }) =>
    session.preferenceService.updatePreferences({ acceptedDisclaimer: null }),
  );
  await page.getByText(t('onboarding.archiveReady.title')).waitFor();
  await capture('restored-archive');
});
