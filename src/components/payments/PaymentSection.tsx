import { useTranslation } from 'react-i18next';

import { useIbanActions } from '@/hooks/invoice/useIbanActions';
import { usePaymentChanges } from '@/hooks/invoice/usePaymentChanges';
import { useToday } from '@/hooks/useToday';
import { joinTexts } from '@/lib/text';
import { getPaymentHandling } from '@/parsers/fatturapa/payment-methods';
import type { InvoiceView } from '@/services/invoices/invoice-view';
import type { InvoiceDetail } from '@/services/invoices/invoice.types';
import { isInstalmentPaid, sortByDueDate } from '@/services/payments/payment-rules';

import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { BankAccountRow } from './BankAccountRow';
import { IbanWarnings } from './IbanWarnings';
import { InstalmentRow } from './InstalmentRow';

/** Returns the key of the text that says why no transfer is offered, if there is a reason. */
function getExplanationKey({ document, content, paymentRecord }: InvoiceDetail) {
  if (paymentRecord.balance === 'self-invoice') return 'payments.selfInvoice';
  if (paymentRecord.balance === 'credit') return 'payments.credit';
  if (content.payments.length === 0) return 'payments.noPaymentData';
  const handlings = content.payments.map(({ method }) => getPaymentHandling(method));
  if (document.direction !== 'received' || handlings.includes('transfer')) return null;
  if (handlings.includes('direct-debit')) return 'payments.handling.direct-debit';
  return handlings.includes('bank-collection') ? 'payments.handling.bank-collection' : null;
}

interface PaymentSectionProps {
  invoice: InvoiceDetail;
  payment: InvoiceView['payment'];
}

export function PaymentSection({ invoice, payment }: PaymentSectionProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { setInstalmentPaid } = usePaymentChanges(invoice);
  const { confirmIban, copyIban } = useIbanActions(invoice);
  const { content, paymentRecord } = invoice;
  const { methods, accounts, terms } = payment;
  const explanationKey = getExplanationKey(invoice);
  const describeTerm = (index: number) =>
    joinTexts([methods.length > 1 && terms[index]?.method, terms[index]?.note]);

  return (
    <>
      <SectionHeader title={t('payments.title')} detail={joinTexts(methods)} />
      <IbanWarnings warnings={invoice.ibanWarnings} onConfirm={confirmIban} />
      {explanationKey && <Banner tone="neutral" message={t(explanationKey)} />}
      <ListGroup>
        {accounts.map((account, index) => (
          <BankAccountRow key={index} account={account} onCopy={copyIban} />
        ))}
        {paymentRecord.balance === 'debit'
          ? sortByDueDate(paymentRecord.instalments).map((instalment) => (
              <InstalmentRow
                key={instalment.index}
                instalment={instalment}
                statedDueDate={content.payments[instalment.index]?.dueDate ?? null}
                note={describeTerm(instalment.index)}
                currency={content.currency}
                today={today}
                isPaid={isInstalmentPaid(paymentRecord, instalment)}
                onChange={(isPaid) => setInstalmentPaid(instalment.index, isPaid)}
              />
            ))
          : terms.map(({ dueDate, amount }, index) => (
              <ListRow key={index} title={dueDate} subtitle={describeTerm(index)} amount={amount} />
            ))}
      </ListGroup>
    </>
  );
}
