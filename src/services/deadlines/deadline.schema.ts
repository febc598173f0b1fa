import type { TFunction } from 'i18next';
import { z } from 'zod';

import { parseAmountInput } from '@/lib/money';

const MAX_TITLE_LENGTH = 120;

/** The largest amount that FatturaPA can state. It keeps a month's sum a safe integer. */
const MAX_AMOUNT_CENTS = 9_999_999_999_999;

/** Turns the form's values into a `DeadlineInput`. */
export function createDeadlineSchema(t: TFunction, { isInstalment }: { isInstalment: boolean }) {
  function getAmountError(cents: number | null): string | null {
    if (cents === null) return t('calendar.form.errors.amountInvalid');
    if (cents <= 0) return t('calendar.form.errors.amountNotPositive');
    return cents > MAX_AMOUNT_CENTS ? t('calendar.form.errors.amountTooLarge') : null;
  }

  return z
    .object({
      title: z
        .string()
        .trim()
        .min(isInstalment ? 0 : 1, t('calendar.form.errors.titleRequired'))
        .max(MAX_TITLE_LENGTH, t('calendar.form.errors.titleTooLong', { max: MAX_TITLE_LENGTH })),
      date: z.iso.date(t('calendar.form.errors.dateInvalid')),
      amount: z
        .string()
        .trim()
        .superRefine((text, context) => {
          const message = text && getAmountError(parseAmountInput(text));
          if (message) context.addIssue({ code: 'custom', message });
        }),
      isReceivable: z.boolean(),
      documentId: z.number().nullable(),
      reminderMinutes: z.number().nullable(),
    })
    .transform(({ title, amount, ...values }) => ({
      ...values,
      title: title || null,
      amountCents: parseAmountInput(amount),
    }));
}
