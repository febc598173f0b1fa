import { removeDuplicates } from '@/lib/arrays';
import type { IsoDate } from '@/lib/dates';
import { DEFAULT_CURRENCY, sumCents } from '@/lib/money';
import { getPeriod, getPeriodRange, shiftPeriod, type Period } from '@/lib/periods';

import { INVOICE_DIRECTIONS, type InvoiceDirection } from '../invoices/invoice.types';
import type { ServiceContext } from '../service-context';
import { listLargestCounterparties, listMonthFigures } from './overview.repository';
import type { InvoiceFigures, MonthFigures, Overview } from './overview.types';

const CHART_MONTH_COUNT = 12;
const LARGEST_COUNTERPARTY_COUNT = 5;

function addFigures(rows: readonly MonthFigures[], direction: InvoiceDirection): InvoiceFigures {
  const sumField = (field: keyof InvoiceFigures) =>
    sumCents(rows.filter((row) => row.direction === direction).map((row) => row[field]));
  return {
    invoiceCount: sumField('invoiceCount'),
    taxableCents: sumField('taxableCents'),
    vatCents: sumField('vatCents'),
    withholdingCents: sumField('withholdingCents'),
    totalCents: sumField('totalCents'),
    openCents: sumField('openCents'),
  };
}

function getChartRange(lastDate: IsoDate) {
  const lastMonth = getPeriod('month', lastDate);
  return {
    from: shiftPeriod(lastMonth, 1 - CHART_MONTH_COUNT).startDate,
    to: getPeriodRange(lastMonth).to,
  };
}

/** Months without an invoice are included. */
function groupByMonth(rows: readonly MonthFigures[], firstMonth: IsoDate): Overview['months'] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, offset) => {
    const month = shiftPeriod(getPeriod('month', firstMonth), offset).startDate;
    const monthRows = rows.filter((row) => row.month === month);
    return {
      month,
      figures: {
        issued: addFigures(monthRows, 'issued'),
        received: addFigures(monthRows, 'received'),
      },
    };
  });
}

export function createOverviewService({ database }: ServiceContext) {
  return {
    /** Uses `preferredCurrency` when the twelve months have an invoice in it. */
    async getOverview(period: Period, preferredCurrency = DEFAULT_CURRENCY): Promise<Overview> {
      const range = getPeriodRange(period);
      const chartRange = getChartRange(range.to);
      const allRows = await listMonthFigures(database, chartRange);
      const currencies = removeDuplicates(allRows.map((row) => row.currency)).sort();
      const currency = currencies.includes(preferredCurrency)
        ? preferredCurrency
        : (currencies[0] ?? DEFAULT_CURRENCY);
      const rows = allRows.filter((row) => row.currency === currency);
      const periodRows = rows.filter(({ month }) => month >= range.from);

      const directions = await Promise.all(
        INVOICE_DIRECTIONS.map(async (direction) => ({
          direction,
          figures: addFigures(periodRows, direction),
          largestCounterparties: await listLargestCounterparties(
            database,
            { range, direction, currency },
            LARGEST_COUNTERPARTY_COUNT,
          ),
        })),
      );
      return { currency, currencies, months: groupByMonth(rows, chartRange.from), directions };
    },

    /** Returns one contact's twelve months up to `today`. */
    async listContactMonths(contactId: number, currency: string, today: IsoDate) {
      const chartRange = getChartRange(today);
      const rows = await listMonthFigures(database, chartRange, contactId);
      return groupByMonth(
        rows.filter((row) => row.currency === currency),
        chartRange.from,
      );
    },
  };
}
