import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Formatters } from '@/lib/format';
import { parseAmountInput } from '@/lib/money';
import type { DocumentFilters } from '@/services/search/search.types';

export function createFilterSchema(t: TFunction) {
  const amountSchema = z.string().transform((input, context) => {
    // A separator at the end belongs to an amount that is still being typed.
    const text = input.trim().replace(/(\d)[.,]$/, '$1');
    if (text === '') return undefined;
    const cents = parseAmountInput(text);
    if (cents !== null && cents >= 0) return cents;
    context.addIssue(t('documents.filters.errors.unreadableAmount'));
    return undefined;
  });

  return z
    .object({
      choices: z
        .custom<DocumentFilters>()
        .refine(({ dateRange: { from, to } = {} }) => !from || !to || from <= to, {
          error: t('documents.filters.errors.reversedDates'),
        }),
      minAmount: amountSchema,
      maxAmount: amountSchema,
    })
    .refine(({ minAmount = 0, maxAmount = Infinity }) => minAmount <= maxAmount, {
      path: ['maxAmount'],
      error: t('documents.filters.errors.reversedAmounts'),
    })
    .transform(({ choices, minAmount, maxAmount }): DocumentFilters => ({
      ...choices,
      minTotalCents: minAmount,
      maxTotalCents: maxAmount,
    }));
}

export type FilterFormValues = z.input<ReturnType<typeof createFilterSchema>>;

export function toFilterFormValues(
  { minTotalCents, maxTotalCents, ...choices }: DocumentFilters,
  { formatAmountInput }: Formatters,
): FilterFormValues {
  const formatBound = (cents?: number) => (cents === undefined ? '' : formatAmountInput(cents));
  return { choices, minAmount: formatBound(minTotalCents), maxAmount: formatBound(maxTotalCents) };
}
