import { expect } from '@playwright/test';

import { buildInvoiceBytes } from '../builders/invoice';
import { test } from './preview';

const invoiceFile = { name: 'fattura.xml', bytes: buildInvoiceBytes() };

test('an imported invoice is still in the archive after a restart', async ({ openApp }) => {
  const app = await openApp();
  await app.importFiles([invoiceFile]);

  await app.runControl('restartApp');
  await app.waitForNavigator();

  expect(await app.importFiles([invoiceFile])).toMatchObject([{ status: 'duplicate' }]);
});

test('a launch without the key opens the recovery screen', async ({ openApp }) => {
  const app = await openApp();

  await app.runControl('loseKey');

  await expect.poll(app.getRouteName).toBe('MissingKey');
});

test('an import onto a full disk fails with its cause', async ({ openApp }) => {
  const app = await openApp();
  await app.runControl('fillDisk');

  const results = await app.importFiles([invoiceFile]);

  expect(results).toMatchObject([{ status: 'failed', reason: 'storage-failed' }]);
});
