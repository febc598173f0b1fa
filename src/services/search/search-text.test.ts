import fc from 'fast-check';

import { buildEmail } from '../../../test/builders/email';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildQuery, listSubtitles, withTotal } from '../../../test/support/search';
import { createTestServices, importFile, importInvoice } from '../../../test/support/test-services';
import type { Services } from '../create-services';

describe('searching text', () => {
  let services: Services;

  beforeAll(async () => {
    services = await createTestServices();
    const invoice = buildInvoiceBytes({
      number: '7/A',
      supplier: {
        name: 'Caffè dell’Università S.r.l.',
        vatId: 'IT00990000051',
        taxCode: 'RSSMRA80A01L781K',
      },
      ...withTotal(1830, 'Stampa catalogo "NEAR" 50% 🧾'),
      notes: ['Saldo primavera'],
      references: [{ number: '1', cig: 'Z1A2B3C4D5', cup: 'J11B22000000001' }],
      payments: [{ iban: 'IT60X0542811101000000123456' }],
    });
    await importFile(services, 'archivio_k9.xml', invoice);
    await importInvoice(services, { number: '8/B', ...withTotal(12), payments: [{ iban: null }] });
    const email = {
      from: 'Comune <tributi@example.com>',
      subject: 'Avviso',
      text: 'Tassa rifiuti',
    };
    await importFile(services, 'posta.eml', buildEmail(email));
  });

  const getHighlights = async (text: string) =>
    (await services.searchService.listDocuments(buildQuery({ text }))).documents[0]?.highlights;

  it.each([
    ['a name without its accents', 'CAFFE universita'],
    ['either apostrophe', "dell'universita"],
    ['a VAT ID typed with a space', 'IT 00990000051'],
    ['a tax code', 'rssmra80'],
    ['the number', '7/a'],
    ['words in any order and inside words', 'talog tampa'],
    ['the Causale', 'primavera'],
    ['an IBAN in groups', 'IT60 X054 2811'],
    ['the CIG and the CUP', 'z1a2b3 j11b22'],
    ['the file name', 'archivio_k9'],
    ['a two-character word', 'k9'],
    ['a one-character word', '%'],
    ['an emoji', '🧾'],
    ['a quoted FTS5 keyword', '"NEAR"'],
    ['an Italian amount', '1.830,00'],
    ['an amount with a decimal point beside a word', '1830.00 stampa'],
  ])('finds an invoice by %s', async (_, text) => {
    expect(await listSubtitles(services, { text })).toEqual(['7/A']);
  });

  it.each(['avviso', 'comune', 'tributi@', 'rifiuti'])('finds an email by %s', async (text) => {
    expect(await listSubtitles(services, { text })).toEqual(['Avviso']);
  });

  it.each([
    'stampa rifiuti',
    'stampa OR avviso',
    'stam*',
    'st_mpa',
    's%a',
    'text:stampa',
    '1.830,01',
  ])('finds nothing for %s', async (text) => {
    expect(await listSubtitles(services, { text })).toEqual([]);
  });

  it('answers any text without an error', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'"\'*()^-:%_\\\0 \ud83e'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    return fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (text) => {
        const { documentCount } = await services.searchService.getTotals({ text, filters: {} });
        expect(await listSubtitles(services, { text })).toHaveLength(documentCount);
      }),
      { seed: 4, numRuns: 200 },
    );
  });

  it('answers a pasted text of thousands of words', async () => {
    const text = Array.from({ length: 5000 }, (_, index) => index).join(' ');

    expect(await listSubtitles(services, { text })).toEqual([]);
  });

  it('highlights a match in the title without an excerpt', async () => {
    expect(await getHighlights('caffe')).toMatchObject({
      title: [{ start: 0, end: 5 }],
      excerpt: null,
    });
  });

  it('returns the line that explains the words missing from the title', async () => {
    expect((await getHighlights('caffe primavera'))?.excerpt).toEqual({
      text: 'Saldo primavera',
      ranges: [{ start: 6, end: 15 }],
    });
  });

  it('highlights the total when an amount matches', async () => {
    expect(await getHighlights('1830')).toMatchObject({ isTotalMatched: true, excerpt: null });
  });
});

describe('the search index', () => {
  const checkIntegrity = ({ database }: Services) =>
    database.run("INSERT INTO search_index (search_index, rank) VALUES ('integrity-check', 1)");

  it('drops a deleted document', async () => {
    const services = await createTestServices();
    const documentId = await importInvoice(services, withTotal(10, 'Rilegatura'));

    await services.documentService.deleteDocuments([documentId]);

    expect(await services.database.getAll("SELECT rowid FROM search_index('rilegatura')")).toEqual(
      [],
    );
    await expect(checkIntegrity(services)).resolves.toBeDefined();
  });

  it('follows the counterparty when the own VAT ID changes', async () => {
    const services = await createTestServices();
    await importInvoice(services, {
      number: '1',
      supplier: { name: 'Marta Ferri', vatId: 'IT00990000999' },
      customer: { name: 'Museo Civico' },
    });

    await services.ownIdService.setOwnVatId('IT00990000999');

    expect(await listSubtitles(services, { text: 'museo' })).toEqual(['1']);
    expect(await listSubtitles(services, { text: 'marta' })).toEqual([]);
    await expect(checkIntegrity(services)).resolves.toBeDefined();
  });

  it('excerpts a match far inside a long paragraph', async () => {
    const services = await createTestServices();
    const text = `${'Lorem ipsum. '.repeat(500)}Il pagamento è atteso domani.`;
    await importFile(services, 'posta.eml', buildEmail({ text }));

    const { documents } = await services.searchService.listDocuments(
      buildQuery({ text: 'atteso' }),
    );

    expect(documents[0]?.highlights?.excerpt?.text).toMatch(/^.{0,34}atteso/);
  });
});
