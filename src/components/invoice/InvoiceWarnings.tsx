import { useTranslation } from 'react-i18next';

import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { describeReasons, findActiveRejection } from '@/services/invoices/sdi-rejection';
import type { WarningView } from '@/services/invoices/warning-view';

import { IBAN_WARNING_TONES } from '../payments/IbanWarnings';
import { Banner } from '../ui/Banner';

interface InvoiceWarningsProps {
  invoice: InvoiceDetail;
  warnings: readonly WarningView[];
}

export function InvoiceWarnings({ invoice, warnings }: InvoiceWarningsProps) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument();
  const rejection = findActiveRejection(invoice.sdiHistory);
  const copy = invoice.copies.find(({ isReviewed }) => !isReviewed);
  // The full warning and its action stay beside the IBAN, below the first screen.
  const ibanWarning =
    invoice.document.paymentStatus === 'paid' ? undefined : invoice.ibanWarnings[0];
  const compareAction = copy && {
    label: t('invoice.warnings.compare'),
    onPress: () => openDocument({ id: copy.documentId, format: 'invoice-copy' }),
  };

  return (
    <>
      {rejection && (
        <Banner
          tone="danger"
          title={t(`documentDetail.sdi.types.${rejection.type}`)}
          message={describeReasons(rejection) || t('invoice.sdi.noReason')}
          action={{
            label: t('invoice.sdi.openReceipt'),
            onPress: () => openDocument({ id: rejection.documentId, format: 'sdi-message' }),
          }}
        />
      )}
      {ibanWarning && (
        <Banner
          tone={IBAN_WARNING_TONES[ibanWarning.type]}
          message={t(`payments.iban.notices.${ibanWarning.type}`)}
        />
      )}
      {warnings.map(({ type, title, message }) => (
        <Banner
          key={type}
          tone="warning"
          title={title}
          message={message}
          action={type === 'conflicting-copy' ? compareAction : undefined}
        />
      ))}
    </>
  );
}
