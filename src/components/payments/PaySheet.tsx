import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIbanActions } from '@/hooks/invoice/useIbanActions';
import { usePaymentChanges } from '@/hooks/invoice/usePaymentChanges';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatters } from '@/hooks/useFormatters';
import { joinTexts } from '@/lib/text';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import type { WarningView } from '@/services/invoices/warning-view';
import type { Transfer } from '@/services/payments/transfer';

import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { IbanWarnings } from './IbanWarnings';
import { TransferFields } from './TransferFields';

interface PaySheetProps {
  invoice: InvoiceDetail;
  transfer: Transfer;
  warnings: readonly WarningView[];
  isOpen: boolean;
  onClose: () => void;
}

/** While the IBAN has a warning, the QR code and the fields stay hidden until the user answers it. */
export function PaySheet({ invoice, transfer, warnings, isOpen, onClose }: PaySheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatShortDate } = useFormatters();
  const { setInstalmentPaid } = usePaymentChanges(invoice);
  const { confirmIban } = useIbanActions(invoice);
  const copyText = useCopyText();
  // Each opening has a new transfer object, so each opening warns again.
  const [revealedTransfer, setRevealedTransfer] = useState<Transfer>();

  const { instalmentNumber: number, instalmentCount: count, dueDate } = transfer;
  const ibanWarnings = invoice.ibanWarnings.filter(({ iban }) => iban === transfer.iban);
  const isRevealed = ibanWarnings.length === 0 || revealedTransfer === transfer;

  function markAsPaid() {
    onClose();
    setInstalmentPaid(transfer.instalmentIndex, true);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={joinTexts([
        count > 1 && t('payments.sheet.instalment', { number, count }),
        dueDate && t('payments.sheet.due', { date: formatShortDate(dueDate) }),
      ])}
      title={t('payments.sheet.title', {
        amount: formatMoney(transfer.amountCents, transfer.currency),
      })}
      footer={
        isRevealed ? (
          <Button
            label={t(`payments.sheet.${count > 1 ? 'markInstalmentPaid' : 'markPaid'}`)}
            onPress={markAsPaid}
          />
        ) : (
          <Button
            variant="secondary"
            label={t('payments.sheet.showDetails')}
            onPress={() => setRevealedTransfer(transfer)}
          />
        )
      }
    >
      <IbanWarnings warnings={ibanWarnings} onConfirm={confirmIban} />
      {invoice.document.signatureStatus === 'invalid' && (
        <Banner
          tone="danger"
          title={t('signature.badge.invalid')}
          message={t('payments.sheet.invalidSignature')}
        />
      )}
      {warnings.map(({ type, title, message }) => (
        <Banner key={type} tone="warning" title={title} message={message} />
      ))}
      {isRevealed && <TransferFields transfer={transfer} onCopy={copyText} />}
    </Sheet>
  );
}
