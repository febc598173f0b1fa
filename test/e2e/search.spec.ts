import { expect } from '@playwright/test';

import { test } from './preview';

test('a search narrows by text and counterparty, and sorts by total', async ({ openApp, page }) => {
  await openApp({ documents: 'samples' });
  const rows = page.getByTestId('document-row');

  await page.getByRole('searchbox').pressSequentially('stampa cata');
  await expect(rows).toHaveCount(4);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('button', { name: 'Choose a contact…' }).click();
  await page.getByRole('searchbox', { name: 'Search counterparties' }).fill('aurora');
  await page.getByRole('button', { name: /Tipografia Aurora.*IT\d+$/ }).click();
  await page.getByRole('button', { name: 'Show 2 documents' }).click();
  await page.getByRole('button', { name: 'Sort' }).click();
  await page.getByRole('radio', { name: 'Total' }).click();
  await page.getByRole('radio', { name: 'Lowest total first' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByTestId('result-line')).toHaveText(
    '2 results · Lowest total first€3,294.00',
  );
});

test('the list pages to its end and keeps its position behind a document', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ documents: 'samples' });
  const oldestHeader = page.getByRole('heading', { name: /2025$/ });
  await expect(async () => {
    await app.scrollBy(600);
    await expect(oldestHeader).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  const row = page.getByRole('button', { name: /, 1\/2025, / });
  // The last row has to clear the tab bar, or the click itself scrolls.
  await app.scrollBy(2000);

  // The browser build reports the end of a scroll 100 ms late, and a hidden list would report 0.
  await page.waitForTimeout(1000);
  await row.click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(row).toBeInViewport();
});
