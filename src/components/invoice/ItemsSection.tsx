import { useTranslation } from 'react-i18next';

import { joinTexts } from '@/lib/text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { findOnlyOrdinaryVatRow } from '@/services/invoices/amounts-view';
import type { InvoiceView } from '@/services/invoices/invoice-view';
import type { LoadedInvoice } from '@/services/invoices/load-invoice';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { LineRow } from './LineRow';
import { Section } from './Section';
import { TotalRows } from './TotalRows';

export function ItemsSection({ invoice, view }: { invoice: LoadedInvoice; view: InvoiceView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { document, content, firstLines, lineCount } = invoice;
  const vatRows = findOnlyOrdinaryVatRow(content) ? [] : view.vatSummary;

  return (
    <>
      <SectionHeader
        title={t('invoice.items')}
        detail={t('invoice.lineCount', { count: lineCount })}
      />
      <ListGroup>
        {firstLines.map((line, index) => (
          <LineRow key={index} line={line} currency={content.currency} />
        ))}
        {lineCount > firstLines.length && (
          <ListRow
            title={t('invoice.showAllLines', { count: lineCount })}
            hasChevron
            onPress={() =>
              navigation.navigate('InvoiceLines', {
                documentId: document.id,
                number: content.number,
                currency: content.currency,
              })
            }
          />
        )}
        <TotalRows rows={view.totals} />
      </ListGroup>
      <Section title={t('invoice.vatSummary')}>
        {vatRows.map(({ label, note, taxable, vat }, index) => (
          <ListRow
            key={index}
            title={label}
            subtitle={joinTexts([t('invoice.vatBase', { amount: taxable }), note])}
            amount={vat}
          />
        ))}
      </Section>
    </>
  );
}
