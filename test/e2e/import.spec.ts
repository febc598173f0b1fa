import { expect } from '@playwright/test';

import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes } from '../builders/invoice';
import { buildZip } from '../builders/zip';
import { test } from './preview';

test('a picked P7M shows its two invoices and a Valid report', async ({ openApp, page }) => {
  await openApp();
  const envelope = await buildEnvelope(
    buildInvoiceBytes({ bodies: [{ number: '123' }, { number: '456' }] }),
  );

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import files' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'lotto.xml.p7m', mimeType: '', buffer: Buffer.from(envelope) });

  await expect(page.getByText('1 file imported')).toBeVisible();
  await expect(page.getByTestId('document-row')).toHaveCount(2);
  await page.getByTestId('document-row').filter({ hasText: '456' }).click();
  await page.getByRole('button', { name: /Signed by/ }).click();
  await expect(page.getByRole('heading', { name: 'Valid', exact: true })).toBeVisible();
  await expect(page.getByText('Elena Marchetti', { exact: true })).toBeVisible();
});

test('a ZIP of 10,000 entries expands into a virtualised list', async ({ openApp, page }) => {
  const app = await openApp();
  const entries = Array.from({ length: 10_000 }, (_, index) => [`${index}.xml`, ''] as const);
  const bytes = await buildZip(Object.fromEntries(entries), { compression: 'STORE' });

  await app.shareFiles([{ name: 'anno.zip', bytes }]);
  await page.getByText('10,000 problems').click({ timeout: 120_000 });

  await expect(page.getByText('1.xml', { exact: true })).toBeVisible();
  expect(await page.getByTestId('import-row').count()).toBeLessThan(100);
});
