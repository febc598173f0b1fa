import { expect } from '@playwright/test';

import { TEST_MAIL_ACCOUNT } from '../../dev/mail.fake';
import { test } from './preview';

test('connecting a PEC account brings its invoices into Documents', async ({ openApp, page }) => {
  const app = await openApp({ isPro: true });
  await app.navigate('MailAccounts');

  await page.getByRole('button', { name: 'Add an account' }).click();
  await page.getByText('Aruba', { exact: true }).click();
  await page.getByLabel('Username').fill(TEST_MAIL_ACCOUNT.username);
  await page.getByLabel('Password', { exact: true }).fill(TEST_MAIL_ACCOUNT.password);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('2 new invoices.')).toBeVisible();
  await page.getByRole('button', { name: 'Show documents' }).click();

  await expect(page.getByText('Tipografia Aurora S.r.l.').first()).toBeVisible();
});
