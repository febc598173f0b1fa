import { expect } from '@playwright/test';

import { buildInvoiceBytes } from '../builders/invoice';
import { test } from './preview';

test('pays the first instalment from the Pay sheet', async ({ openApp, page }) => {
  const app = await openApp({});
  const payments = [{ dueDate: '2027-01-15' }, { dueDate: '2027-02-15' }];
  await app.importFiles([{ name: 'invoice.xml', bytes: buildInvoiceBytes({ payments }) }]);
  await page.getByTestId('document-row').click();

  await page.getByRole('button', { name: app.t('payments.sheet.open'), exact: true }).click();
  await expect(page.getByRole('img', { name: app.t('payments.sheet.qrCode') })).toBeVisible();
  await page.getByRole('button', { name: app.t('payments.sheet.markInstalmentPaid') }).click();

  await expect(
    page.getByRole('radio', { name: app.t('common.paymentStatus.partial') }),
  ).toBeChecked();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await expect(page.getByRole('checkbox').last()).not.toBeChecked();
});

test('draws only the visible lines of a 5,000-line invoice', async ({ openApp, page }) => {
  const app = await openApp({});
  const lines = Array.from({ length: 5000 }, (_, index) => ({
    description: `Article ${index + 1}`,
  }));
  await app.importFiles([{ name: 'invoice.xml', bytes: buildInvoiceBytes({ lines }) }]);
  await page.getByTestId('document-row').click();

  await page.getByRole('button', { name: app.t('invoice.showAllLines', { count: 5000 }) }).click();
  await expect(page.getByText('Article 11', { exact: true })).toBeAttached();
  expect(await page.getByText(/^Article \d+$/).count()).toBeLessThan(100);

  await page.getByLabel(app.t('invoice.searchLines')).fill('4999');
  await expect(page.getByText('Article 4999')).toBeVisible();
});
