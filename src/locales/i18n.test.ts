import { getTranslator } from './i18n';

it.each([
  ['en', '5,000'],
  ['it', '5.000'],
] as const)('groups the thousands of a count in language %s', (language, expected) => {
  expect(getTranslator(language)('common.documentCount', { count: 5000 })).toContain(expected);
});

it('leaves a year ungrouped', () => {
  const name = getTranslator('it')('exports.periods.quarterName', { quarter: 4, year: 2026 });

  expect(name).toBe('4º trimestre 2026');
});
