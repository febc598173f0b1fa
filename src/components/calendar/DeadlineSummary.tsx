import { useTranslation } from 'react-i18next';

import { useSetDeadlineDone } from '@/hooks/calendar/useSetDeadlineDone';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenDocument } from '@/hooks/useOpenDocument';
import { useToday } from '@/hooks/useToday';
import { joinTexts } from '@/lib/text';
import type { Deadline } from '@/services/deadlines/deadline.types';

import { getDueStatus } from '../payments/due-status';
import { Amount } from '../ui/Amount';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { StatusChip } from '../ui/StatusChip';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';
import { buildDeadlineView } from './deadline-view';

/** The stored state of a deadline, above its editable fields. The tick applies at once. */
export function DeadlineSummary({ deadline }: { deadline: Deadline }) {
  const { t } = useTranslation();
  const today = useToday();
  const { isNarrow } = useTextLayout();
  const openDocument = useOpenDocument();
  const setDeadlineDone = useSetDeadlineDone();
  const view = buildDeadlineView(deadline, t, useFormatters());
  const { instalment, isDone } = deadline;
  const dueStatus = isDone ? null : getDueStatus(deadline.date, today, t);

  return (
    <>
      {instalment && view.displayedCents !== null && (
        <SummaryCard overline={isDone ? t('calendar.states.done') : view.direction}>
          <Amount cents={view.displayedCents} currency={deadline.currency} />
          <Text tone="secondary">{joinTexts([view.description, view.partialPayment])}</Text>
        </SummaryCard>
      )}
      <ListGroup>
        <ListRow
          role="checkbox"
          aria-checked={isDone}
          leading={<CheckMark isChecked={isDone} tone="success" />}
          title={t(isDone ? 'calendar.states.done' : 'calendar.form.markDone')}
          subtitle={isNarrow ? dueStatus?.label : undefined}
          trailing={!isNarrow && dueStatus && <StatusChip {...dueStatus} />}
          isDisabled={!view.isPayable}
          onPress={() => setDeadlineDone(deadline.id, !isDone)}
        />
        {instalment && (
          <ListRow
            leading={<Icon name="document-text-outline" size={24} />}
            title={t('calendar.form.openInvoice')}
            subtitle={instalment.counterpartyName}
            hasChevron
            onPress={() => openDocument({ id: instalment.invoiceId, format: 'invoice' })}
          />
        )}
      </ListGroup>
    </>
  );
}
