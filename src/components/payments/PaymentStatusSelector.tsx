import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePaymentChanges } from '@/hooks/invoice/usePaymentChanges';
import { useFormatters } from '@/hooks/useFormatters';
import { parseAmountInput } from '@/lib/money';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { getPaymentStatus } from '@/services/payments/payment-rules';
import type { PaymentStatus } from '@/services/payments/payment.types';

import { PromptDialog } from '../ui/PromptDialog';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useTextLayout } from '../ui/useTextLayout';

const STATUSES: readonly PaymentStatus[] = ['unpaid', 'partial', 'paid'];
const EXAMPLE_CENTS = 15_050;

/** Renders nothing when the invoice has nothing payable. */
export function PaymentStatusSelector({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const { isLargeText } = useTextLayout();
  const { formatMoney, formatAmountInput } = useFormatters();
  const { setStatus, savePaidAmount } = usePaymentChanges(invoice);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { paymentRecord, content } = invoice;
  const currentStatus = getPaymentStatus(paymentRecord);
  if (currentStatus === null || paymentRecord.payableCents === 0) return null;

  const isCredit = paymentRecord.balance === 'credit';
  const labelGroup = isCredit ? 'payments.creditStatus' : 'common.paymentStatus';
  const amount = formatMoney(Math.abs(paymentRecord.payableCents), content.currency);
  const maxCents = Math.max(
    Math.abs(paymentRecord.payableCents),
    Math.abs(paymentRecord.totalCents),
  );
  const readCents = (text: string) => parseAmountInput(text) ?? 0;

  function validateAmount(text: string) {
    if (readCents(text) > maxCents) return t('payments.amountPrompt.tooLarge', { amount });
    if (readCents(text) > 0) return undefined;
    return t('payments.amountPrompt.invalid', { example: formatAmountInput(EXAMPLE_CENTS) });
  }

  function selectStatus(status: PaymentStatus) {
    if (status === 'partial') setIsPromptOpen(true);
    else if (status !== currentStatus) setStatus(status);
  }

  return (
    <>
      <SegmentedControl
        isVertical={isLargeText}
        accessibilityLabel={t('payments.status')}
        options={STATUSES.map((value) => ({ value, label: t(`${labelGroup}.${value}`) }))}
        value={currentStatus}
        onChange={selectStatus}
      />
      <PromptDialog
        isOpen={isPromptOpen}
        onClose={() => setIsPromptOpen(false)}
        title={t(`payments.amountPrompt.${isCredit ? 'creditTitle' : 'title'}`)}
        message={t('payments.amountPrompt.message', { amount })}
        label={t('payments.amountPrompt.label')}
        keyboardType="decimal-pad"
        initialValue={currentStatus === 'partial' ? formatAmountInput(paymentRecord.paidCents) : ''}
        validate={validateAmount}
        onSubmit={(text) => savePaidAmount(readCents(text))}
      />
    </>
  );
}
