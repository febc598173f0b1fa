import { useTranslation } from 'react-i18next';

import type { Agenda } from '@/hooks/calendar/useAgenda';
import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';

import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface EmptyDayProps {
  agenda: Agenda;
  onSelect: (date: IsoDate) => void;
}

export function EmptyDay({ agenda: { hasDeadlines, nextOpenDate }, onSelect }: EmptyDayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const nextDateText = nextOpenDate
    ? t('calendar.empty.next', { date: formatDate(nextOpenDate) })
    : undefined;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon="calendar-clear-outline" />}
        title={t(hasDeadlines ? 'calendar.empty.day' : 'calendar.empty.title')}
        subtitle={hasDeadlines ? nextDateText : t('calendar.empty.message')}
        hasChevron={nextOpenDate !== null}
        onPress={nextOpenDate ? () => onSelect(nextOpenDate) : undefined}
      />
    </ListGroup>
  );
}
