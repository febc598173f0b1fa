import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/lib/dates';
import type { Formatters } from '@/lib/format';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';

import { getDueStatus } from '../payments/due-status';
import { Amount } from '../ui/Amount';
import { SummaryCard } from '../ui/SummaryCard';
import type { SummaryFigure } from '../ui/SummaryFigures';
import { Text } from '../ui/Text';

function listPaymentFigures(
  { document, paymentRecord, content }: InvoiceDetail,
  today: IsoDate,
  t: TFunction,
  { formatDate, formatMoney }: Formatters,
): SummaryFigure[] {
  const { paymentStatus, dueDate, openCents } = document;
  const isCredit = paymentRecord.balance === 'credit';
  const statusLabel = t('payments.figures.status');
  if (paymentRecord.payableCents === 0) {
    return [{ label: statusLabel, value: t('payments.figures.nothingPayable') }];
  }
  if (paymentStatus === 'paid') {
    const value = t(isCredit ? 'payments.creditStatus.paid' : 'common.paymentStatus.paid');
    return [{ label: statusLabel, value, tone: 'success' }];
  }

  const figures: SummaryFigure[] = [];
  if (dueDate) {
    const dueStatus = getDueStatus(dueDate, today, t);
    figures.push({
      label: t(`payments.figures.${paymentRecord.instalments.length > 1 ? 'nextDue' : 'due'}`),
      value: dueStatus?.label ?? formatDate(dueDate),
      tone: dueStatus?.tone,
    });
  }
  if (openCents !== paymentRecord.totalCents || !dueDate) {
    const debitKey = document.direction === 'issued' ? 'issued' : 'received';
    figures.push({
      label: t(`payments.figures.${isCredit ? 'credit' : debitKey}`),
      value: formatMoney(Math.abs(openCents), content.currency),
    });
  }
  return figures;
}

export function InvoiceSummary({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { document, content, paymentRecord } = invoice;
  const dateFigure = { label: t('invoice.date'), value: formatters.formatDate(content.date) };

  return (
    <SummaryCard figures={[dateFigure, ...listPaymentFigures(invoice, today, t, formatters)]}>
      <Text variant="subheading">{document.title}</Text>
      <Amount cents={paymentRecord.totalCents} currency={content.currency} />
    </SummaryCard>
  );
}
