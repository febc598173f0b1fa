import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { buildIbanWarningView } from '@/services/invoices/warning-view';

import { useCopyText } from '../useCopyText';
import { useFormatters } from '../useFormatters';
import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

export function useIbanActions({ document, ibanWarnings }: InvoiceDetail) {
  const { t } = useTranslation();
  const { formatIban } = useFormatters();
  const { invoiceService } = useServices();
  const confirm = useConfirm();
  const copyText = useCopyText();

  const confirmation = useSaveMutation(async (iban: string) => {
    const isConfirmed = await confirm({
      title: t('payments.iban.confirmTitle'),
      message: t('payments.iban.confirmMessage', { iban: formatIban(iban) }),
      confirmLabel: t('payments.iban.confirmAction'),
    });
    if (isConfirmed) await invoiceService.confirmIban(document.id, iban);
  });

  async function copyAfterWarning(iban: string) {
    const warning = ibanWarnings.find((item) => item.iban === iban);
    if (warning) {
      const { title, message } = buildIbanWarningView(warning, t);
      const confirmLabel = t('payments.iban.copyAnyway');
      if (!(await confirm({ title, message, confirmLabel }))) return;
    }
    copyText(iban);
  }

  return {
    confirmIban: confirmation.mutate,
    copyIban: (iban: string) => void copyAfterWarning(iban),
  };
}
