import { useTranslation } from 'react-i18next';

import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';

import { Banner } from '../ui/Banner';

export function ContactsDeniedBanner() {
  const { t } = useTranslation();
  const action = useSystemSettingsAction();
  return <Banner tone="warning" message={t('contacts.device.denied')} action={action} />;
}
