import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { SdiMessage } from '@/parsers/sdi/sdi.types';
import type { DocumentSummary } from '@/services/documents/document.types';

import { DocumentRow } from '../documents/DocumentRow';

interface SdiMessageSectionsProps {
  message: SdiMessage;
  invoices: readonly DocumentSummary[];
}

export function SdiMessageSections({ message, invoices }: SdiMessageSectionsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openDocument = useOpenDocument();
  const fields = [
    { label: t('documentDetail.email.date'), value: message.date && formatDate(message.date) },
    { label: t('documentDetail.sdi.id'), value: message.sdiId },
    { label: t('documentDetail.sdi.invoiceFile'), value: message.invoiceFileName },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));

  return (
    <>
      {message.reasons.map(({ code, description }, index) => (
        <Banner
          key={index}
          tone="warning"
          title={code ? t('documentDetail.sdi.reasonCode', { code }) : undefined}
          message={description}
        />
      ))}
      {fields.length > 0 && (
        <ListGroup>
          {fields.map((field) => (
            <KeyValueRow key={field.label} {...field} />
          ))}
        </ListGroup>
      )}
      <SectionHeader title={t('documentDetail.sdi.invoices')} />
      {invoices.length === 0 ? (
        <Banner tone="neutral" message={t('documentDetail.sdi.noInvoice')} />
      ) : (
        <ListGroup>
          {invoices.map((invoice) => (
            <DocumentRow
              key={invoice.id}
              document={invoice}
              onPress={() => openDocument(invoice)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
