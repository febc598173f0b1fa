import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

export function NotificationsDeniedBanner() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('calendar.reminders.deniedTitle')}
      message={t('calendar.reminders.deniedMessage')}
      action={{
        label: t('common.openSystemSettings'),
        onPress: () => void device.openSystemSettings(),
      }}
    />
  );
}
