import { useTranslation } from 'react-i18next';

import type { InvoiceView } from '@/services/invoices/invoice-view';
import type { LoadedInvoice } from '@/services/invoices/load-invoice';

import { PaymentSection } from '../payments/PaymentSection';
import { PaymentStatusSelector } from '../payments/PaymentStatusSelector';
import { SignatureRow } from '../signature/SignatureRow';
import { DocumentTags } from '../tags/DocumentTags';
import { KeyValueRow } from '../ui/KeyValueRow';
import { ListGroup } from '../ui/ListGroup';
import { Text } from '../ui/Text';
import { InvoiceSummary } from './InvoiceSummary';
import { InvoiceWarnings } from './InvoiceWarnings';
import { ItemsSection } from './ItemsSection';
import { PartyRow } from './PartyRow';
import { ReferencesSection } from './ReferencesSection';
import { RelatedFiles } from './RelatedFiles';
import { Section } from './Section';

interface InvoiceSectionsProps {
  invoice: LoadedInvoice;
  view: InvoiceView;
  /** Absent when the counterparty has no contact. */
  onOpenContact?: () => void;
}

export function InvoiceSections({ invoice, view, onOpenContact }: InvoiceSectionsProps) {
  const { t } = useTranslation();
  const { id: documentId, direction } = invoice.document;
  const isIssued = direction === 'issued';

  return (
    <>
      <InvoiceSummary invoice={invoice} />
      <InvoiceWarnings invoice={invoice} warnings={view.warnings} />
      <PaymentStatusSelector invoice={invoice} />
      <SignatureRow documentId={documentId} />
      <ListGroup>
        <PartyRow party={view.supplier} onOpenContact={isIssued ? undefined : onOpenContact} />
        <PartyRow party={view.customer} onOpenContact={isIssued ? onOpenContact : undefined} />
      </ListGroup>
      <ItemsSection invoice={invoice} view={view} />
      <PaymentSection invoice={invoice} payment={view.payment} />
      <Section title={t('invoice.notes')}>
        {view.notes.length > 0 && (
          <Text selectable className="p-4">
            {view.notes.join('\n')}
          </Text>
        )}
      </Section>
      <Section title={t('invoice.document')}>
        <KeyValueRow label={t('invoice.fields.type')} value={view.documentType} />
        <KeyValueRow label={t('invoice.fields.number')} value={invoice.content.number} />
      </Section>
      <ReferencesSection references={view.references} />
      <RelatedFiles invoice={invoice} view={view} />
      <DocumentTags documentId={documentId} />
    </>
  );
}
