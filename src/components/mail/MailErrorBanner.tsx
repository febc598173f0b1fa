import { useTranslation } from 'react-i18next';

import type { MailSyncError } from '@/services/mail/mail.types';

import { Banner } from '../ui/Banner';

const TEMPORARY_CODES: MailSyncError['code'][] = ['offline', 'timeout', 'connection-lost'];

interface MailErrorBannerProps {
  error: MailSyncError;
  onEdit?: () => void;
}

export function MailErrorBanner({ error: { code, serverText }, onEdit }: MailErrorBannerProps) {
  const { t } = useTranslation();
  const isTemporary = TEMPORARY_CODES.includes(code);
  const canEditHelp = !isTemporary && code !== 'storage-failed';
  const details = serverText ? `\n${t('mail.serverText', { text: serverText })}` : '';

  return (
    <Banner
      tone={isTemporary ? 'warning' : 'danger'}
      icon={code === 'offline' ? 'cloud-offline' : undefined}
      title={t(`mail.errors.${code}.title`)}
      message={t(`mail.errors.${code}.message`) + details}
      action={
        onEdit && canEditHelp ? { label: t('mail.account.edit'), onPress: onEdit } : undefined
      }
    />
  );
}
