import { createFailure, createResult } from '@/services/import/import-results';
import type { ImportResult } from '@/services/import/import.types';

import { getImportDestination } from './import-destination';

const buildImported = (
  format: ImportResult['format'],
  id: number,
  details?: Partial<ImportResult>,
) => createResult('file', 'imported', { format, documentIds: [id], ...details });

const invoice = buildImported('invoice', 1);
const receipt = buildImported('sdi-message', 2);
const buildZipResult = (...entries: ImportResult[]) => buildImported('zip', 9, { entries });

describe('getImportDestination', () => {
  it.each([
    ['one invoice', [invoice], 1],
    ['the only invoice of a ZIP with receipts', [buildZipResult(invoice, receipt)], 1],
    ['an email with attachments', [buildImported('email', 3, { entries: [invoice] })], 3],
    ['one SdI message', [receipt], 2],
  ])('opens %s', (_name, results, id) => {
    expect(getImportDestination(results)).toMatchObject({ type: 'document', document: { id } });
  });

  it.each([
    ['several files', [invoice, buildImported('file', 4)]],
    ['one file with two invoices', [{ ...invoice, documentIds: [1, 2] }]],
  ])('returns to the list after %s', (_name, results) => {
    expect(getImportDestination(results)).toEqual({ type: 'list' });
  });

  it.each<[string, ImportResult[]]>([
    ['a duplicate', [{ ...invoice, status: 'duplicate' }]],
    ['an invalid signature', [{ ...invoice, signatureStatus: 'invalid' }]],
    ['a conflicting copy', [{ ...invoice, reason: 'conflicting-copy' }]],
    ['a failure inside a ZIP', [buildZipResult(invoice, createFailure('a.xml', 'file-empty'))]],
    ['a stopped file', [invoice, createResult('b.xml', 'stopped')]],
    ['several SdI messages and nothing else', [receipt, buildImported('sdi-message', 5)]],
  ])('stays on the results for %s', (_name, results) => {
    expect(getImportDestination(results)).toEqual({ type: 'results' });
  });
});
