import { getTranslator } from '@/locales/i18n';

import { createDeadlineSchema } from './deadline.schema';

const FORM_VALUES = {
  title: 'Rent',
  date: '2027-01-15',
  amount: '',
  isReceivable: false,
  documentId: null,
  reminderMinutes: null,
};

const parseForm = (values: Partial<typeof FORM_VALUES>, isInstalment = false) =>
  createDeadlineSchema(getTranslator('en'), { isInstalment }).safeParse({
    ...FORM_VALUES,
    ...values,
  });

it.each([
  ['1.250,50', 125_050],
  ['1250.5', 125_050],
  [' ', null],
])('reads the amount "%s" as %s cents', (amount, amountCents) => {
  expect(parseForm({ amount }).data).toMatchObject({ amountCents });
});

it.each([
  [{ title: '  ' }, 'Enter a title'],
  [{ title: 'a'.repeat(121) }, 'at most 120'],
  [{ date: '2027-02-30' }, 'valid date'],
  [{ amount: '12,345,6' }, 'two decimals'],
  [{ amount: '0' }, 'above zero'],
  [{ amount: '-5' }, 'above zero'],
  [{ amount: '100000000000' }, 'too large'],
])('rejects %j at its field', (values, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([
    { path: Object.keys(values), message: expect.stringContaining(message) },
  ]);
});

it("accepts an empty title for an instalment, which then carries the counterparty's name", () => {
  expect(parseForm({ title: '' }, true).data).toMatchObject({ title: null });
});
