import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DeadlineFormControl } from '@/hooks/calendar/useDeadlineForm';
import { useReminderPermission } from '@/hooks/calendar/useReminderSettings';
import { usePlatform } from '@/hooks/useServices';
import { isReminderUpcoming, REMINDER_HOUR } from '@/services/deadlines/reminder-rules';

import { OptionSheet } from '../ui/OptionSheet';
import { PickerField } from '../ui/PickerField';
import { formatReminder, listReminderOptions } from './deadline-view';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';

interface ReminderFieldProps {
  control: DeadlineFormControl;
  isDone: boolean;
}

export function ReminderField({ control, isDone }: ReminderFieldProps) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const permission = useReminderPermission();
  const { field } = useController({ control, name: 'reminderMinutes' });
  const date = useWatch({ control, name: 'date' });
  const [isOpen, setIsOpen] = useState(false);
  const isUpcoming =
    !isDone && isReminderUpcoming({ date, reminderMinutes: field.value }, clock.getNow());

  function getHelper(): string | undefined {
    if (field.value === null) return undefined;
    if (isUpcoming) return t('calendar.reminders.time', { hour: REMINDER_HOUR });
    return t(isDone ? 'calendar.reminders.done' : 'calendar.reminders.passed');
  }

  return (
    <>
      <PickerField
        label={t('calendar.form.reminder')}
        value={formatReminder(field.value, t)}
        placeholder={t('calendar.reminders.none')}
        helper={getHelper()}
        onPress={() => setIsOpen(true)}
      />
      {isUpcoming && permission === 'denied' && <NotificationsDeniedBanner />}
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('calendar.form.reminder')}
        options={listReminderOptions(t)}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
