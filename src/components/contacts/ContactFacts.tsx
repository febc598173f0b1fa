import { useTranslation } from 'react-i18next';

import { useCopyText } from '@/hooks/useCopyText';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import type { Contact, KnownIban } from '@/services/contacts/contact.types';

import { KeyValueRow } from '../ui/KeyValueRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const FIELDS = ['name', 'vatId', 'taxCode', 'address', 'email', 'phone'] as const;

export function ContactFacts({
  contact,
  knownIbans,
}: {
  contact: Contact;
  knownIbans: readonly KnownIban[];
}) {
  const { t } = useTranslation();
  const { formatDate, formatIban } = useFormatters();
  const copyText = useCopyText();
  const openDocument = useOpenDocument();
  const facts = FIELDS.flatMap((field) => {
    const value = contact[field];
    return value === null ? [] : [{ label: t(`contacts.fields.${field}`), value }];
  });

  return (
    <>
      {knownIbans.length > 0 && (
        <>
          <SectionHeader title={t('contacts.detail.knownIbans')} />
          <ListGroup>
            {/* An IBAN is copied from its invoice, where any warning about it shows first. */}
            {knownIbans.map(({ iban, invoiceCount, lastUsedOn, lastInvoiceId }) => (
              <ListRow
                key={iban}
                title={formatIban(iban)}
                subtitle={t('contacts.detail.ibanUsage', {
                  count: invoiceCount,
                  date: formatDate(lastUsedOn),
                })}
                hasChevron
                onPress={() => openDocument({ id: lastInvoiceId, format: 'invoice' })}
              />
            ))}
          </ListGroup>
        </>
      )}
      <SectionHeader title={t('contacts.detail.details')} />
      <ListGroup>
        {facts.map(({ label, value }) => (
          <KeyValueRow key={label} label={label} value={value} onCopy={() => copyText(value)} />
        ))}
      </ListGroup>
    </>
  );
}
