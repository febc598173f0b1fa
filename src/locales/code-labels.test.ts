import { getCodeLabel } from './code-labels';
import { getTranslator } from './i18n';

describe('getCodeLabel', () => {
  it.each([
    ['en', 'Credit note'],
    ['it', 'Nota di credito'],
  ] as const)('returns the label in %s', (language, expected) => {
    expect(getCodeLabel(getTranslator(language), 'documentType', 'TD04')).toBe(expected);
  });

  it('finds a code that contains a dot', () => {
    expect(getCodeLabel(getTranslator('en'), 'vatNature', 'N3.1')).toBe('Non-taxable: exports');
  });

  it.each(['N9.9', 'constructor'])('returns the unknown code %s as it is', (code) => {
    expect(getCodeLabel(getTranslator('en'), 'vatNature', code)).toBe(code);
  });
});
