import type { TFunction } from 'i18next';

import type { Formatters } from '@/lib/format';
import { joinTexts } from '@/lib/text';
import type { AllDayEvent } from '@/platform/device-calendar';

import type { Deadline } from '../deadlines/deadline.types';

/** The last line of an event's notes. It identifies an event whose id was never stored. */
const getEventMarker = (deadlineId: number) => `Faldone #${deadlineId}`;

export const isEventOfDeadline = ({ notes }: AllDayEvent, deadlineId: number) =>
  notes.endsWith(getEventMarker(deadlineId));

export function buildEvent(deadline: Deadline, t: TFunction, formatters: Formatters): AllDayEvent {
  const { id, displayTitle, date, amountCents, currency, isDone, instalment } = deadline;
  const amountKey = deadline.isReceivable ? 'incomingAmount' : 'outgoingAmount';
  const lines = [
    amountCents !== null &&
      t(`calendarSync.event.${amountKey}`, {
        amount: formatters.formatMoney(amountCents, currency),
      }),
    instalment && t('calendarSync.event.invoice', { number: instalment.invoiceNumber }),
    getEventMarker(id),
  ];
  return {
    title: isDone ? `✓ ${displayTitle}` : displayTitle,
    date,
    notes: joinTexts(lines, '\n'),
  };
}
