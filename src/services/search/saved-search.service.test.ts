import { buildQuery } from '../../../test/support/search';
import { createTestServices } from '../../../test/support/test-services';

describe('saved searches', () => {
  it('keeps the text, filters and sort under a trimmed name', async () => {
    const { savedSearchService } = await createTestServices();
    const query = buildQuery({
      text: 'stampa',
      filters: { direction: 'received', dateRange: { from: '2026-01-01', to: '2026-12-31' } },
      sort: { field: 'total', order: 'ascending' },
    });

    const id = await savedSearchService.saveSearch(' Tipografie ', query);

    expect(await savedSearchService.listSavedSearches()).toEqual([
      { id, name: 'Tipografie', query },
    ]);
  });

  it('moves a saved "last quarter" with the calendar', async () => {
    const { savedSearchService, platform } = await createTestServices();
    const filters = { dateRange: { from: '2026-10-01', to: '2026-12-31' } };
    await savedSearchService.saveSearch('IVA', buildQuery({ filters }));

    platform.clock.setNow(new Date(2027, 4, 31));

    const [search] = await savedSearchService.listSavedSearches();
    expect(search?.query.filters.dateRange).toEqual({ from: '2027-01-01', to: '2027-03-31' });
  });

  it.each([
    ['  ', 'name-required'],
    ['CAFFE', 'name-taken'],
  ])('refuses the name "%s" as %s', async (name, code) => {
    const { savedSearchService } = await createTestServices();
    await savedSearchService.saveSearch('Caffè', buildQuery());

    await expect(savedSearchService.saveSearch(name, buildQuery())).rejects.toMatchObject({ code });
  });

  it('lets a search be renamed to another spelling of its own name', async () => {
    const { savedSearchService } = await createTestServices();
    const id = await savedSearchService.saveSearch('caffe', buildQuery());

    await savedSearchService.renameSearch(id, 'Caffè');

    expect(await savedSearchService.listSavedSearches()).toMatchObject([{ name: 'Caffè' }]);
  });
});

describe('recent searches', () => {
  it('keeps the six newest distinct texts', async () => {
    const { savedSearchService } = await createTestServices();

    for (const text of ['a', 'b', 'c', 'd', 'e', 'f', 'g', ' ', 'C ']) {
      await savedSearchService.addRecentSearch(text);
    }

    expect(await savedSearchService.listRecentSearches()).toEqual(['C', 'g', 'f', 'e', 'd', 'b']);
  });
});
