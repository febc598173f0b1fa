import { expect } from '@playwright/test';

import { test } from './preview';

const LONG_PRESS = { delay: 700 };

test('a free user buys PRO from a long press, then tags and filters documents', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ documents: 'samples' });
  const rows = page.getByTestId('document-row');
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await rows.first().click(LONG_PRESS);
  await pressButton('Buy · first 30 days free');
  await expect.poll(app.getRouteName).toBe('Documents');

  await rows.first().click(LONG_PRESS);
  await rows.nth(1).click();
  await expect(page.getByText('2 selected')).toBeVisible();
  await pressButton('Tag');
  await page.getByLabel('Tag name').fill('Office');
  await pressButton('Add');
  await expect(page.getByText('“Office” added to 2 documents')).toBeVisible();
  await expect(page.getByLabel('Tag name')).toBeHidden();

  await app.navigate('Tags');
  await page.getByRole('button', { name: /^Office/ }).click();
  await expect(rows.filter({ visible: true })).toHaveCount(2);
});
