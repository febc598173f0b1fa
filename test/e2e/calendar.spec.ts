import { expect } from '@playwright/test';

import { test } from './preview';

test('a deadline is added in a month reached by swiping, linked to an invoice and ticked', async ({
  openApp,
  page,
}) => {
  await openApp({ documents: 'samples' });
  await page.getByRole('tab', { name: 'Calendar' }).click();

  await page.getByRole('button', { name: /^Saturday 16 January/ }).hover();
  const box = await page.getByRole('button', { name: /^Tuesday 12 January/ }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: 'February 2027', exact: true })).toBeVisible();

  await page.getByRole('button', { name: /^Wednesday 3 February/ }).click();
  await page.getByRole('button', { name: 'Add a deadline' }).click();
  await page.getByLabel('Title').fill('Check the proofs');
  await page.getByRole('button', { name: 'Linked document (optional)' }).click();
  await page.getByLabel('Search your documents').fill('2026/418');
  await page
    .getByRole('button', { name: /^Tipografia Aurora.*2026\/418/ })
    .last()
    .click();
  await expect(page.getByText('Open the document')).toBeVisible();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('checkbox', { name: 'Done: Check the proofs' }).click();
  await expect(
    page.getByRole('button', { name: 'Wednesday 3 February 2027, 1 deadline, Done' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expect(page.getByText('Sunday 10 January 2027')).toBeVisible();
});
