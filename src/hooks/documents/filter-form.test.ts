import { getTranslator } from '@/locales/i18n';

import { createFilterSchema, type FilterFormValues } from './filter-form';

const parseForm = (values: Partial<FilterFormValues>) =>
  createFilterSchema(getTranslator('en')).safeParse({
    choices: {},
    minAmount: '',
    maxAmount: '',
    ...values,
  });

describe('the filter form', () => {
  it.each([
    ['1.234,56', 123456],
    ['1234.56', 123456],
    ['200,', 20000],
    ['0', 0],
    [' ', undefined],
  ])('reads the amount "%s"', (minAmount, expected) => {
    expect(parseForm({ minAmount }).data).toEqual({ minTotalCents: expected });
  });

  it.each([
    [{ minAmount: '12abc' }, 'minAmount', 'Enter an amount such as 1234.56'],
    [{ maxAmount: '-5' }, 'maxAmount', 'Enter an amount such as 1234.56'],
    [{ minAmount: '200', maxAmount: '0' }, 'maxAmount', 'The maximum is below the minimum'],
    [
      { choices: { dateRange: { from: '2026-02-01', to: '2026-01-31' } } },
      'choices',
      'The end date is before the start date',
    ],
  ])('refuses %j with a message at %s', (values, name, message) => {
    expect(parseForm(values).error?.issues).toMatchObject([{ path: [name], message }]);
  });
});
