import { createFormatters } from '@/lib/format';
import { getTranslator, LANGUAGES } from '@/locales/i18n';
import { createFailure, createResult } from '@/services/import/import-results';

import { describeReason, describeResult } from './import-text';

describe.each(LANGUAGES)('describeReason in %s', (language) => {
  it.each([
    ['file-too-large', /50\sMB/],
    ['zip-too-deep', /3 ZIP/],
    ['container-too-deep', /8 file/],
    ['too-many-entries', /20[.,]000 file/],
    ['batch-too-large', /1\sGB/],
  ] as const)('names the limit of %s', (reason, limit) => {
    const text = describeReason(reason, getTranslator(language), createFormatters(language));

    expect(text).toMatch(limit);
  });
});

describe('describeResult', () => {
  it('accounts for every entry of a ZIP', () => {
    const entries = [
      createResult('lot.xml', 'imported', { format: 'invoice', documentIds: [1, 2] }),
      createResult('receipt.xml', 'imported', { format: 'sdi-message' }),
      createResult('notes.pdf', 'imported', { format: 'file' }),
      createResult('again.xml', 'duplicate', { reason: 'conflicting-copy' }),
      createFailure('empty.xml', 'file-empty'),
      createResult('last.xml', 'stopped'),
    ];
    const zip = createResult('year.zip', 'stopped', { format: 'zip', entries });

    expect(describeResult(zip, getTranslator('en'), createFormatters('en'))).toEqual({
      description: '2 invoices, 1 SdI message, 1 other file, 1 duplicate, 1 not read',
      entryAlert: '1 problem, 1 to check',
    });
  });
});
