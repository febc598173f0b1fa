import { expect } from '@playwright/test';

import { test } from './preview';

test('the lock covers an open date picker until it is unlocked', async ({ openApp, page }) => {
  const app = await openApp();
  await app.navigate('DeadlineForm');
  await page.getByRole('button', { name: app.t('calendar.form.date'), exact: true }).click();
  const pickerButton = page.getByRole('button', { name: 'Done' });
  await pickerButton.waitFor();

  await app.evaluate(({ fakes, session }) => {
    fakes.appLock.isAuthenticationAccepted = false;
    return session.preferenceService.updatePreferences({ isAppLockEnabled: true });
  });
  await expect(page.getByText('Faldone is locked')).toBeVisible();
  await app.evaluate(({ fakes }) => {
    fakes.appLock.isAuthenticationAccepted = true;
  });

  // Playwright clicks only an element that nothing covers.
  await page.getByRole('button', { name: 'Unlock' }).click();
  await pickerButton.click();
  await expect(pickerButton).toBeHidden();
});
