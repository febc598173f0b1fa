import { useTranslation } from 'react-i18next';

import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';

import { Banner } from '../ui/Banner';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('calendar.reminders.deniedTitle')}
      message={t('calendar.reminders.deniedMessage')}
      action={settingsAction}
    />
  );
}
