import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { getPaymentStatus } from '@/services/payments/payment-rules';

import { useFormatters } from '../useFormatters';
import { useSaveMutation } from '../useSaveMutation';
import { usePlatform, useServices } from '../useServices';

export function usePaymentChanges({ paymentRecord, content }: InvoiceDetail) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { paymentService } = useServices();
  const { device } = usePlatform();
  const showToast = useToast();
  const { invoiceId } = paymentRecord;
  const playHaptic = (isPaid: boolean) => device.playHaptic(isPaid ? 'success' : 'selection');

  const restoration = useSaveMutation(paymentService.restorePaidAmounts);

  const statusChange = useSaveMutation(async (status: 'paid' | 'unpaid') => {
    await paymentService.setPaymentStatus([invoiceId], status);
    playHaptic(status === 'paid');
    // A partial amount is the only state that another tap on the selector cannot bring back.
    if (getPaymentStatus(paymentRecord) !== 'partial') return;
    const amount = formatMoney(paymentRecord.paidCents, content.currency);
    showToast(t('payments.partialAmountReplaced', { amount }), {
      label: t('common.undo'),
      onPress: () => restoration.mutate(paymentRecord),
    });
  });

  const instalmentChange = useSaveMutation(
    ({ index, isPaid }: { index: number; isPaid: boolean }) =>
      paymentService.setInstalmentPaid(invoiceId, index, isPaid),
    (_, { isPaid }) => playHaptic(isPaid),
  );

  return {
    setStatus: statusChange.mutate,
    setInstalmentPaid: (index: number, isPaid: boolean) =>
      instalmentChange.mutate({ index, isPaid }),
    /** Rejects on failure, so that the prompt keeps what was typed. */
    savePaidAmount: (paidCents: number) => paymentService.setPaidAmount(invoiceId, paidCents),
  };
}
