import { defineScene } from '../define-scene';

defineScene('empty', {}, async ({ page, t, capture }) => {
  await page.getByText(t('documents.empty.title')).waitFor();
  await capture();
});

defineScene('list', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name }).last().click();
  await page.getByRole('button', { name: t('documents.summary.toCollect') }).waitFor();
  await capture();
  await app.scrollBy(650);
  await capture('scrolled');
  await app.scrollBy(-650);

  await pressButton(t('documents.sort.title'));
  await page.getByRole('radio', { name: t('documents.sort.fields.counterparty') }).click();
  await capture('sort');
  await pressButton(t('common.done'));
  await app.scrollBy(300);
  await capture('by-counterparty');
  await app.scrollBy(-300);

  await page.getByRole('button', { name: `${t('documents.summary.toPay')},` }).click();
  await page.getByTestId('result-line').last().getByText(/^\d+ /).first().waitFor();
  await capture('to-pay');
});

defineScene('search', { documents: 'samples' }, async ({ page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const searchField = page.getByRole('searchbox', { name: t('documents.search.label') });
  await pressButton(t('documents.filters.directions.received'));
  await searchField.fill('stampa cata');
  await searchField.press('Enter');
  await page.getByTestId('result-line').getByText(/^\d /).waitFor();
  await capture();

  await pressButton(t('documents.saved.save'));
  await capture('save');
  await pressButton(t('common.save'));
  await searchField.fill('astronave');
  await page.getByText(t('documents.results.noMatchTitle')).waitFor();
  await capture('no-results');

  await pressButton(t('documents.results.clearFilters'));
  await searchField.fill('');
  await page.getByText(t('documents.recent.title')).waitFor();
  await capture('suggestions');
});

defineScene('filters', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await pressButton(t('documents.filters.title'));
  await page.getByText(t('documents.filters.type'), { exact: true }).waitFor();
  await pressButton(t('documents.filters.kinds.invoice'));
  await pressButton('2026');
  await capture();

  await pressButton(t('documents.filters.customDates'));
  await page.getByLabel(t('documents.filters.minAmount')).fill('200');
  await page.getByLabel(t('documents.filters.maxAmount')).fill('50');
  await app.scrollBy(1000);
  await capture('reversed-range');

  await pressButton(t('documents.filters.chooseCounterparty'));
  await page.getByRole('searchbox', { name: t('documents.filters.counterpartySearch') }).waitFor();
  await capture('counterparty');
  await page.getByRole('button', { name: /^Cantina Colle.*IT\d+$/ }).click();
  await page.getByText(t('common.pro'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('counterparty-chosen');
});

defineScene('stress', { documents: 'stress', isPro: true }, async ({ app, page, t, capture }) => {
  await page.getByRole('button', { name: t('documents.summary.toCollect') }).waitFor();
  await capture();
  await app.scrollBy(450);
  await capture('rows');
  await page.getByTestId('document-row').first().click({ delay: 700 });
  await capture('selection');
  await page.getByRole('button', { name: t('bulk.selectAllResults') }).click();
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await capture('delete');
});

defineScene('failure', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  await page.getByRole('searchbox').click();
  await app.runControl('failDatabaseReads');
  await page.getByRole('searchbox').fill('aurora');
  await page.getByText(t('common.loadFailed.title')).waitFor();
  await capture();
});
