import { useTranslation } from 'react-i18next';

import type { BackupErrorCode } from '@/services/backup/backup-error';

import { Banner } from '../ui/Banner';

export function BackupErrorBanner({ code }: { code: BackupErrorCode | null }) {
  const { t } = useTranslation();
  if (!code) return null;
  return (
    <Banner tone={code === 'stopped' ? 'info' : 'danger'} message={t(`backup.errors.${code}`)} />
  );
}
