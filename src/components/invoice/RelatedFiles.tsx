import { useTranslation } from 'react-i18next';

import { useViewFile } from '@/hooks/exports/useViewFile';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { InvoiceView } from '@/services/invoices/invoice-view';
import type { LoadedInvoice } from '@/services/invoices/load-invoice';

import { SourceFiles } from '../document-detail/SourceFiles';
import { DocumentRow } from '../documents/DocumentRow';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SdiHistorySection } from './SdiHistorySection';
import { Section } from './Section';

export function RelatedFiles({ invoice, view }: { invoice: LoadedInvoice; view: InvoiceView }) {
  const { t } = useTranslation();
  const openDocument = useOpenDocument();
  const viewFile = useViewFile();
  const invoiceId = invoice.document.id;

  return (
    <>
      <Section title={t('invoice.linkedDocuments')}>
        {invoice.linkedInvoices.map((document) => (
          <DocumentRow
            key={document.id}
            document={document}
            onPress={() => openDocument(document)}
          />
        ))}
      </Section>
      <Section title={t('invoice.attachments')}>
        {view.attachments.map(({ fileName, details }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="attach-outline" />}
            title={fileName}
            subtitle={details}
            accessibilityHint={t('documentDetail.file.openHint')}
            trailing={<Icon name="open-outline" size={18} tone="secondary" />}
            onPress={() => viewFile(invoiceId, index)}
          />
        ))}
      </Section>
      <SdiHistorySection history={invoice.sdiHistory} />
      <Section title={t('invoice.otherVersions')}>
        {invoice.copies.map(({ documentId, isReviewed }) => (
          <ListRow
            key={documentId}
            leading={
              <IconTile icon="git-compare-outline" tone={isReviewed ? 'neutral' : 'warning'} />
            }
            title={t('invoice.otherVersion')}
            subtitle={t(isReviewed ? 'invoice.reviewed' : 'invoice.toReview')}
            hasChevron
            onPress={() => openDocument({ id: documentId, format: 'invoice-copy' })}
          />
        ))}
      </Section>
      <SourceFiles documentId={invoiceId} />
    </>
  );
}
