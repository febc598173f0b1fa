import type { Agenda, AgendaSection } from '@/hooks/calendar/useAgenda';
import type { Deadline, DeadlinePage } from '@/services/deadlines/deadline.types';

import { getGroupPosition, type GroupPosition } from '../ui/ListGroupItem';

export type AgendaItem = { key: string; section: AgendaSection } & (
  | { type: 'header' | 'empty' | 'more' }
  | { type: 'deadline'; deadline: Deadline; position: GroupPosition }
);

function buildSection(section: AgendaSection, { deadlines, totalCount }: DeadlinePage) {
  const hasMore = totalCount > deadlines.length;
  const rowCount = deadlines.length + Number(hasMore);
  const items: AgendaItem[] = [
    { key: `${section}-header`, section, type: 'header' },
    ...deadlines.map((deadline, index) => ({
      key: `${section}-${deadline.id}`,
      section,
      type: 'deadline' as const,
      deadline,
      position: getGroupPosition(index, rowCount),
    })),
  ];
  if (hasMore) items.push({ key: `${section}-more`, section, type: 'more' });
  if (rowCount === 0) items.push({ key: `${section}-empty`, section, type: 'empty' });
  return items;
}

export function buildAgendaItems({ date, day, overdue }: Agenda): AgendaItem[] {
  // The overdue section is left out when it would only repeat the selected day.
  const hasOtherOverdue =
    overdue.totalCount > overdue.deadlines.filter((deadline) => deadline.date === date).length;
  return [
    ...buildSection('day', day),
    ...(hasOtherOverdue ? buildSection('overdue', overdue) : []),
  ];
}
