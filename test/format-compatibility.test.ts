import { createHash } from 'node:crypto';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { openServices } from '../dev/node/temporary-archive';
import { restoreBackupBytes } from './support/backup';
import { createTestInstall } from './support/test-services';

// The fixtures are what format 1 wrote, for invented documents. They are never regenerated.
const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures/format-1');
const EMAIL_ID = 1;
const INVOICE_ID = 3;

const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));

async function openStoredArchive() {
  const { platform, rootDirectory } = createTestInstall();
  cpSync(FIXTURE_DIRECTORY, rootDirectory, { recursive: true });
  for (const [key, value] of Object.entries(JSON.parse(readFixture('secure-storage.json')))) {
    await platform.secureStorage.setItem(key, value);
  }
  return openServices(platform);
}

function restoreStoredBackup() {
  const { platform } = createTestInstall();
  return restoreBackupBytes(platform, readFixture('backup.faldone'), {
    passphrase: 'format 1 fixture',
  });
}

describe.each([
  ['an archive', openStoredArchive],
  ['a backup', restoreStoredBackup],
])('%s of format 1', (_, openFixture) => {
  let services;

  beforeAll(async () => {
    services = await openFixture();
  });

  it('has its invoice with the payment, the receipt and the conflicting copy', async () => {
    expect(await services.invoiceService.getInvoice(INVOICE_ID)).toMatchObject({
      content: { number: '2026/418', supplier: { name: 'Tipografia Aurora S.r.l.' } },
      document: { totalCents: 183000, openCents: 91500, paymentStatus: 'partial' },
      sdiHistory: [{ type: 'delivered' }],
      warnings: ['conflicting-copy'],
    });
  });

  it('has its signature report', async () => {
    expect(await services.documentService.getSignatureLayers(INVOICE_ID)).toMatchObject([
      { status: 'valid', signers: [{ certificate: { commonName: 'Elena Marchetti' } }] },
    ]);
  });

  it('has its email', async () => {
    expect(await services.documentService.getEmail(EMAIL_ID)).toMatchObject({
      subject: 'Invio fattura',
      pecType: 'message',
    });
  });

  it('has its original, byte for byte', async () => {
    const { bytes } = await services.documentService.readOriginal(INVOICE_ID);

    const { fileHash } = await services.documentService.getDocument(INVOICE_ID);
    expect(createHash('sha256').update(bytes).digest('hex')).toBe(fileHash);
  });

  it('finds its invoice by search', async () => {
    expect(await services.searchService.listDocumentIds({ text: 'catalogo', filters: {} })).toEqual(
      [INVOICE_ID],
    );
  });

  it('has its saved search', async () => {
    expect(await services.savedSearchService.listSavedSearches()).toMatchObject([
      { name: 'Aurora', query: { text: 'aurora' } },
    ]);
  });

  it('has its tag', async () => {
    expect(await services.tagService.listDocumentTags(INVOICE_ID)).toMatchObject([
      { name: 'Catalogo' },
    ]);
  });

  it('has the deadline that the user added', async () => {
    expect(await services.deadlineService.getDeadline(3)).toMatchObject({
      title: 'Assicurazione',
      amountCents: 34000,
    });
  });

  it('has the VAT ID of the user', async () => {
    expect(await services.ownIdService.getOwnVatId()).toBe('IT00990000028');
  });
});
