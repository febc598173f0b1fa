import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { CounterpartyTotal, DirectionOverview } from '@/services/overview/overview.types';

import { Avatar } from '../ui/Avatar';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

const FIGURE_FIELDS = ['taxableCents', 'vatCents', 'totalCents', 'withholdingCents'] as const;

interface DirectionSectionProps extends DirectionOverview {
  currency: string;
  onOpenInvoices: (counterparty?: CounterpartyTotal) => void;
}

export function DirectionSection({
  direction,
  figures,
  largestCounterparties,
  currency,
  onOpenInvoices,
}: DirectionSectionProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  if (figures.invoiceCount === 0) return null;

  return (
    <>
      <SectionHeader
        title={t(`overview.directions.${direction}`)}
        detail={t('common.documentCount', { count: figures.invoiceCount })}
      />
      <ListGroup>
        {FIGURE_FIELDS.map((field) => (
          <ListRow
            key={field}
            title={t(`overview.figures.${field}`)}
            amount={formatMoney(figures[field], currency)}
            hasChevron
            onPress={() => onOpenInvoices()}
          />
        ))}
      </ListGroup>
      {largestCounterparties.length > 0 && (
        <>
          <SectionHeader title={t(`overview.largest.${direction}`)} />
          <ListGroup>
            {largestCounterparties.map((counterparty) => (
              <ListRow
                key={counterparty.contactId}
                leading={<Avatar name={counterparty.name} />}
                title={counterparty.name}
                titleLineCount={2}
                subtitle={t('common.documentCount', { count: counterparty.invoiceCount })}
                amount={formatMoney(counterparty.totalCents, currency)}
                onPress={() => onOpenInvoices(counterparty)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
