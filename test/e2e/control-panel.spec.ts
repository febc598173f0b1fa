import { expect } from '@playwright/test';

import { test } from './preview';

test('a wide window shows the app in a frame beside the control panel', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(process.env.PREVIEW_URL ?? '');

  await page.getByRole('button', { name: 'Load sample documents' }).click();

  await expect(page.getByRole('status')).toContainText('accept the onboarding first');
});

test('a narrow window opens the control panel from a handle', async ({ page }) => {
  await page.goto(process.env.PREVIEW_URL ?? '');

  await page.getByRole('button', { name: 'Open the control panel' }).click();
  await page.getByRole('button', { name: 'Go offline' }).click();

  expect(await page.evaluate(() => window.faldonePreview?.fakes.device.isOnline)).toBe(false);
});
