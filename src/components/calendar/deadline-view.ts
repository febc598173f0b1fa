import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';
import { joinTexts } from '@/lib/text';
import type { Deadline } from '@/services/deadlines/deadline.types';
import { REMINDER_CHOICES, toReminderDayCount } from '@/services/deadlines/reminder-rules';

export function buildDeadlineView(deadline: Deadline, t: TFunction, { formatMoney }: Formatters) {
  const { amountCents, currency, instalment, isDone } = deadline;
  const paidCents = isDone ? 0 : (instalment?.paidCents ?? 0);
  // An instalment that asks for nothing is always paid, and has no number.
  const isPayable = !instalment || (amountCents ?? 0) > 0;
  const isNumbered = instalment !== null && isPayable && instalment.count > 1;
  const displayedCents = amountCents === null ? null : amountCents - paidCents;

  return {
    isPayable,
    /** What is still open, or the whole amount once done. */
    displayedCents,
    amount: displayedCents === null ? '' : formatMoney(displayedCents, currency),
    description: joinTexts([
      instalment?.invoiceNumber,
      isNumbered &&
        t('calendar.instalment', { number: instalment.number, count: instalment.count }),
    ]),
    partialPayment:
      paidCents > 0 ? t('payments.paidSoFar', { amount: formatMoney(paidCents, currency) }) : '',
    direction: t(deadline.isReceivable ? 'calendar.toCollect' : 'calendar.toPay'),
  };
}

export function formatReminder(reminderMinutes: number | null, t: TFunction): string {
  if (reminderMinutes === null) return t('calendar.reminders.none');
  const count = toReminderDayCount(reminderMinutes);
  return count === 0
    ? t('calendar.reminders.sameDay')
    : t('calendar.reminders.daysBefore', { count });
}

export const listReminderOptions = (t: TFunction) =>
  [null, ...REMINDER_CHOICES].map((value) => ({ value, label: formatReminder(value, t) }));
