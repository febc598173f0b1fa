import { activatePro, expirePro } from '../../../test/support/activate-pro';
import { createTestServices, importInvoice } from '../../../test/support/test-services';
import { MAX_TAG_NAME_LENGTH, suggestTags } from './tag-rules';

/** Two invoices of one supplier and a third of another. */
async function createArchive() {
  const services = await createTestServices();
  await activatePro(services);
  const otherSupplier = { name: 'Altro S.r.l.', vatId: 'IT09876543217', taxCode: null };
  const ids = [
    await importInvoice(services, { number: '1' }),
    await importInvoice(services, { number: '2' }),
    await importInvoice(services, { number: '3', supplier: otherSupplier }),
  ];
  const { tagService } = services;
  return {
    ...services,
    ids,
    getTagId: async (name: string) =>
      (await tagService.listTags()).filter((tag) => tag.name === name)[0].id,
    listCounts: async () =>
      (await tagService.listTags()).map(({ name, documentCount }) => [name, documentCount]),
  };
}

describe('addTag', () => {
  it('reuses a tag whose name differs in case or spacing', async () => {
    const { tagService, ids, listCounts } = await createArchive();
    await tagService.addTag([ids[0]], 'Città  vecchia ');

    const change = await tagService.addTag(ids, 'CITTÀ VECCHIA');

    expect(change.changedCount).toBe(2);
    expect(await listCounts()).toEqual([['Città vecchia', 3]]);
  });

  it('stores a name with SQL and JSON syntax as text', async () => {
    const { tagService, ids } = await createArchive();
    const name = `'); DROP TABLE tags; -- "%_\\`;

    await tagService.addTag(ids, name);

    expect(await tagService.listDocumentTags(ids[0])).toMatchObject([{ name }]);
  });

  it.each([
    ['empty', ' \n '],
    ['too-long', 'x'.repeat(MAX_TAG_NAME_LENGTH + 1)],
  ])('rejects a name that is %s', async (code, name) => {
    const { tagService, ids } = await createArchive();

    await expect(tagService.addTag(ids, name)).rejects.toMatchObject({ code });
  });

  it('skips a document that no longer exists', async () => {
    const { tagService, documentService, ids } = await createArchive();
    await documentService.deleteDocuments([ids[0]]);

    expect(await tagService.addTag(ids, 'Office')).toMatchObject({ changedCount: 2 });
  });

  it('leaves no tag behind when it fails', async () => {
    const { tagService, platform, ids, listCounts } = await createArchive();
    platform.sqlite.beforeStatement = (sql) => {
      if (sql.includes('INTO document_tags')) throw new Error('disk full');
    };

    await expect(tagService.addTag(ids, 'Office')).rejects.toThrow('disk full');
    expect(await listCounts()).toEqual([]);
  });
});

describe('undo', () => {
  it('keeps the tag on documents that had it before', async () => {
    const { tagService, ids, listCounts } = await createArchive();
    await tagService.addTag([ids[0]], 'Office');

    await (await tagService.addTag(ids, 'Office')).undo();

    expect(await listCounts()).toEqual([['Office', 1]]);
  });

  it('deletes a tag that the change created', async () => {
    const { tagService, ids, listCounts } = await createArchive();

    await (await tagService.addTag(ids, 'Office')).undo();

    expect(await listCounts()).toEqual([]);
  });

  it('returns a removed tag only to the documents that had it', async () => {
    const { tagService, ids, getTagId, listCounts } = await createArchive();
    await tagService.addTag([ids[0]], 'Office');
    const change = await tagService.removeTag(ids, await getTagId('Office'));
    expect(await listCounts()).toEqual([['Office', 0]]);

    await change.undo();

    expect(await listCounts()).toEqual([['Office', 1]]);
  });
});

describe('renameTag', () => {
  it('can change only the case', async () => {
    const { tagService, ids, getTagId, listCounts } = await createArchive();
    await tagService.addTag(ids, 'office');

    await tagService.renameTag(await getTagId('office'), 'Office');

    expect(await listCounts()).toEqual([['Office', 3]]);
  });

  it("rejects another tag's name", async () => {
    const { tagService, ids, getTagId } = await createArchive();
    await tagService.addTag(ids, 'Office');
    await tagService.addTag(ids, 'Car');

    const renaming = tagService.renameTag(await getTagId('Car'), 'office');

    await expect(renaming).rejects.toMatchObject({ code: 'taken' });
  });
});

it('keeps the documents of a deleted tag', async () => {
  const { tagService, documentService, ids, getTagId } = await createArchive();
  await tagService.addTag(ids, 'Office');

  await tagService.deleteTag(await getTagId('Office'));

  expect(await tagService.listDocumentTags(ids[0])).toEqual([]);
  expect(await documentService.getDocument(ids[0])).not.toBeNull();
});

describe('suggestions', () => {
  it("put the counterparty's tags first and leave out the document's own", async () => {
    const { tagService, ids } = await createArchive();
    await tagService.addTag([ids[2]], 'Car');
    await tagService.addTag([ids[1]], 'Printing');
    await tagService.addTag(ids, 'Office');

    const suggestions = suggestTags(await tagService.listTagUsages([ids[0]]), '', 1);

    expect(suggestions.map(({ name }) => name)).toEqual(['Printing', 'Car']);
  });

  it('match the typed text without case or accents', () => {
    const usages = ['Città', 'Auto'].map((name, id) => ({ id, name, selectedCount: 0 }));

    expect(suggestTags(usages, 'TTA', 1)).toMatchObject([{ name: 'Città' }]);
  });
});

it('keeps tags readable but unchangeable after PRO lapses', async () => {
  const archive = await createArchive();
  const { tagService, ids } = archive;
  await tagService.addTag(ids, 'Office');
  const tagId = await archive.getTagId('Office');

  await expirePro(archive);

  const results = await Promise.allSettled([
    tagService.addTag(ids, 'Car'),
    tagService.removeTag(ids, tagId),
    tagService.renameTag(tagId, 'Car'),
    tagService.deleteTag(tagId),
  ]);
  expect(results).toMatchObject(Array(4).fill({ reason: { code: 'pro-required' } }));
  expect(await archive.listCounts()).toEqual([['Office', 3]]);
});
