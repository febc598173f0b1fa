import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InvoiceView } from '@/services/invoices/invoice-view';

import { KeyValueRow } from '../ui/KeyValueRow';
import { ListRow } from '../ui/ListRow';
import { Section } from './Section';

/** A deferred invoice can list hundreds of delivery notes. */
const COLLAPSED_ROW_COUNT = 5;

export function ReferencesSection({ references }: Pick<InvoiceView, 'references'>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? references : references.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Section title={t('invoice.references')}>
      {rows.map((reference, index) => (
        <KeyValueRow key={index} {...reference} />
      ))}
      {rows.length < references.length && (
        <ListRow
          title={t('invoice.showAllReferences', { count: references.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
