import { getTranslator } from '@/locales/i18n';

import { getNumberTitle } from './document-row-view';

const t = getTranslator('en');

describe('getNumberTitle', () => {
  it('names a credit note before its number', () => {
    expect(getNumberTitle({ balance: 'credit', subtitle: '2026/377' }, t)).toBe(
      'Credit note 2026/377',
    );
  });

  it('returns only the number of an invoice', () => {
    expect(getNumberTitle({ balance: 'debit', subtitle: '2026/418' }, t)).toBe('2026/418');
  });
});
