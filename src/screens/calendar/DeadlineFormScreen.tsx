import { useTranslation } from 'react-i18next';

import { DeadlineForm } from '@/components/calendar/DeadlineForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeadlineSource } from '@/hooks/calendar/useDeadlineSource';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/navigation.types';

export function DeadlineFormScreen({ navigation, route }: ScreenProps<'DeadlineForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { deadlineId, date = today, documentId = null } = route.params ?? {};
  const query = useDeadlineSource(deadlineId);
  const isNew = deadlineId === undefined;
  const title = t(isNew ? 'calendar.form.newTitle' : 'calendar.form.editTitle');

  // A failed refresh keeps the earlier data, and so keeps the form with what was typed.
  if (query.data && (isNew || query.data.deadline)) {
    const { deadline, defaultReminderMinutes: reminderMinutes } = query.data;
    const emptyInput = { title: null, amountCents: null, isReceivable: false };
    const initialInput = deadline ?? { ...emptyInput, date, documentId, reminderMinutes };
    return (
      <DeadlineForm
        key={deadlineId}
        title={title}
        initialInput={initialInput}
        deadline={deadline}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} onClose={navigation.goBack} />}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {() => (
          <EmptyState
            icon="calendar-clear-outline"
            title={t('calendar.form.notFoundTitle')}
            message={t('calendar.form.notFoundMessage')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
