import { readFileSync } from 'node:fs';

import { buildEnvelope } from '../builders/envelope';
import { buildInvoiceBytes, DEFAULT_IBAN } from '../builders/invoice';
import { listFilesRecursively } from '../support/archive-contents';
import { createTestServices, importFile } from '../support/test-services';

const supplierName = 'Zafferano Riservato';

async function listWrittenFiles() {
  const services = await createTestServices();
  const invoice = buildInvoiceBytes({ supplier: { name: supplierName }, statedTotal: '98765.43' });
  await importFile(services, `${supplierName}.xml.p7m`, await buildEnvelope(invoice));
  return listFilesRecursively(services.rootDirectory);
}

it.each([
  supplierName,
  supplierName.toLowerCase(),
  DEFAULT_IBAN,
  '98765.43',
  '9876543',
  'SQLite format',
])('leaves "%s" unreadable in every file that the app wrote', async (plaintext) => {
  const filePaths = await listWrittenFiles();

  expect(filePaths.length).toBeGreaterThanOrEqual(3);
  expect(filePaths.filter((filePath) => readFileSync(filePath).includes(plaintext))).toEqual([]);
});

it('names no file after its content', async () => {
  expect((await listWrittenFiles()).join()).not.toMatch(/zafferano|xml|p7m/i);
});
