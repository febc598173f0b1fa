import { expect } from '@playwright/test';

import { test } from './preview';

test('a new user reads the legal notes, accepts once and reaches Documents', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ isOnboarded: false });

  await page.getByRole('button', { name: 'Legal notes' }).click();
  await expect(page.getByText('Not yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();

  await app.runControl('restartApp');
  await app.waitForNavigator();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Legal notes' }).click();
  await expect(page.getByText('10 Jan 2027')).toBeVisible();
});
