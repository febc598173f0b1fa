import { useTranslation } from 'react-i18next';

import { useReminderSettings } from '@/hooks/calendar/useReminderSettings';

import { Banner } from '../ui/Banner';
import { ListGroup } from '../ui/ListGroup';
import { SelectRow } from '../ui/SelectRow';
import { CalendarSyncRow } from './CalendarSyncRow';
import { listReminderOptions } from './deadline-view';
import { NotificationsDeniedBanner } from './NotificationsDeniedBanner';

export function CalendarSettings() {
  const { t } = useTranslation();
  const { settings, permission, setDefaultReminder, requestPermission } = useReminderSettings();
  const needsPermission = settings?.hasUpcomingReminders ?? false;

  return (
    <>
      {needsPermission && permission === 'undetermined' && (
        <Banner
          icon="notifications"
          title={t('calendar.reminders.askTitle')}
          message={t('calendar.reminders.askMessage')}
          action={{ label: t('calendar.reminders.allow'), onPress: requestPermission }}
        />
      )}
      {needsPermission && permission === 'denied' && <NotificationsDeniedBanner />}
      {settings && (
        <ListGroup>
          <SelectRow
            icon="notifications-outline"
            title={t('calendar.reminders.default')}
            options={listReminderOptions(t)}
            value={settings.defaultMinutes}
            onChange={setDefaultReminder}
          />
          <CalendarSyncRow />
        </ListGroup>
      )}
    </>
  );
}
