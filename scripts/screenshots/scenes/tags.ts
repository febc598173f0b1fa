import { defineScene } from '../define-scene';

const TAG_NAMES = ['Ufficio', 'Auto', 'Da girare al commercialista entro marzo', 'Utenze'];

defineScene('list', { documents: 'samples', isPro: true }, async ({ app, page, t, capture }) => {
  await app.navigate('Tags');
  await page.getByText(t('tags.empty.title')).waitFor();
  await capture('empty');

  await app.evaluate(async ({ services }, names) => {
    const ids = await services.searchService.listDocumentIds({ text: '', filters: {} });
    for (const [index, name] of names.entries()) {
      await services.tagService.addTag(ids.slice(0, 1 + index * 4), name);
    }
  }, TAG_NAMES);
  const actionsButton = page.getByRole('button', { name: t('tags.actionsFor', { name: 'Auto' }) });
  await actionsButton.waitFor();
  await capture();

  await actionsButton.click();
  await page.getByRole('button', { name: t('common.rename') }).click();
  await page.getByLabel(t('tags.name')).fill('ufficio');
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('rename');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await actionsButton.click();
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture('delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await app.runControl('expirePro');
  await page.getByText(t('tags.readOnly.message')).waitFor();
  await capture('lapsed');
});

defineScene('detail', { documents: 'stress', isPro: true }, async ({ app, page, t, capture }) => {
  const documentId = await app.findDocumentId('Consorzio');
  await app.evaluate(
    async ({ services }, { id, names }) => {
      const ids = await services.searchService.listDocumentIds({ text: '', filters: {} });
      const otherIds = ids.filter((otherId) => otherId !== id);
      for (const [index, name] of names.entries()) {
        await services.tagService.addTag(index % 2 === 0 ? [id] : otherIds, name);
      }
    },
    { id: documentId, names: TAG_NAMES },
  );
  await app.navigate('InvoiceDetail', { documentId });
  const addButton = page.getByRole('button', { name: t('tags.add') });
  await addButton.scrollIntoViewIfNeeded();
  await capture();

  await addButton.click();
  await page.getByText(t('tags.suggested')).waitFor();
  await capture('sheet');
  await page.mouse.click(20, 60);
  await page.getByLabel(t('tags.name')).waitFor({ state: 'detached' });

  await app.runControl('expirePro');
  await page.getByRole('button', { name: /Ufficio/ }).scrollIntoViewIfNeeded();
  await capture('lapsed');
});
