import { addCalendarDays, type IsoDate } from '@/lib/dates';

import type { DocumentFilters, InvoiceSum } from './search.types';

export const DUE_SOON_DAY_COUNT = 7;

export type OpenFigureName = 'toPay' | 'overdue' | 'dueSoon' | 'toCollect';

export type OpenFigures = Record<OpenFigureName, InvoiceSum[]>;

/** A figure is the open amount of the list that these filters select, so the two always agree. */
export function getFigureFilters(name: OpenFigureName, today: IsoDate): DocumentFilters {
  switch (name) {
    case 'toPay':
      return { direction: 'received', paymentStatuses: ['unpaid', 'partial'] };
    case 'overdue':
      return { direction: 'received', paymentStatuses: ['overdue'] };
    case 'dueSoon':
      return {
        direction: 'received',
        dueDateRange: { from: today, to: addCalendarDays(today, DUE_SOON_DAY_COUNT) },
      };
    case 'toCollect':
      return { direction: 'issued', paymentStatuses: ['unpaid', 'partial'] };
  }
}
