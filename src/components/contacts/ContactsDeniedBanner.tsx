import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

export function ContactsDeniedBanner() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  return (
    <Banner
      tone="warning"
      message={t('contacts.device.denied')}
      action={{
        label: t('common.openSystemSettings'),
        onPress: () => void device.openSystemSettings(),
      }}
    />
  );
}
