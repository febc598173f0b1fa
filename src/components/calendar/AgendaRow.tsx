import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Agenda, AgendaSection } from '@/hooks/calendar/useAgenda';
import { useFormatters } from '@/hooks/useFormatters';
import type { IsoDate } from '@/lib/dates';

import { Icon } from '../ui/Icon';
import { ListGroupItem } from '../ui/ListGroupItem';
import { RowContainer } from '../ui/RowContainer';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import type { AgendaItem } from './agenda-items';
import { DeadlineRow } from './DeadlineRow';
import { EmptyDay } from './EmptyDay';

interface AgendaRowProps {
  item: AgendaItem;
  agenda: Agenda;
  today: IsoDate;
  onSelectDate: (date: IsoDate) => void;
  onShowMore: (section: AgendaSection) => void;
  onOpen: (deadlineId: number) => void;
  onDoneChange: (deadlineId: number, isDone: boolean) => void;
}

export function AgendaRow({ item, agenda, today, ...handlers }: AgendaRowProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatInteger } = useFormatters();
  const count = agenda[item.section].totalCount;

  switch (item.type) {
    case 'header':
      return (
        <View className="py-3">
          <SectionHeader
            title={item.section === 'day' ? formatLongDate(agenda.date) : t('calendar.overdue')}
            detail={
              count > 0 ? t('calendar.deadlineCount', { count, total: formatInteger(count) }) : ''
            }
          />
        </View>
      );
    case 'empty':
      return <EmptyDay agenda={agenda} onSelect={handlers.onSelectDate} />;
    case 'more':
      return (
        <ListGroupItem position="last">
          <RowContainer onPress={() => handlers.onShowMore(item.section)}>
            <Icon name="chevron-down" size={24} tone="secondary" />
            <Text variant="bodyStrong">{t('calendar.showMore')}</Text>
          </RowContainer>
        </ListGroupItem>
      );
    case 'deadline':
      return (
        <ListGroupItem position={item.position}>
          <DeadlineRow
            deadline={item.deadline}
            today={today}
            onOpen={() => handlers.onOpen(item.deadline.id)}
            onDoneChange={(isDone) => handlers.onDoneChange(item.deadline.id, isDone)}
          />
        </ListGroupItem>
      );
  }
}
