import { useTranslation } from 'react-i18next';

import { joinTexts } from '@/lib/text';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MailSyncRun } from '@/services/mail/mail.types';

import { Banner } from '../ui/Banner';

export function SyncResultBanner({ run }: { run: MailSyncRun }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { newEmailCount, newInvoiceCount, failureCount } = run;
  const isCompleted = run.status === 'completed';
  const hasNewDocuments = newEmailCount + newInvoiceCount > 0;

  const sentences = [
    newEmailCount > 0 && t('mail.sync.newEmails', { count: newEmailCount }),
    newInvoiceCount > 0 && t('mail.sync.newInvoices', { count: newInvoiceCount }),
    !hasNewDocuments && t('mail.sync.nothingNew'),
    failureCount > 0 && t('mail.sync.failures', { count: failureCount }),
    !isCompleted && t('mail.sync.stoppedHint'),
  ];
  const showDocuments = () => navigation.popTo('Tabs', { screen: 'Documents' });
  const completedTone = failureCount > 0 ? 'warning' : 'success';

  return (
    <Banner
      tone={isCompleted ? completedTone : 'neutral'}
      title={t(isCompleted ? 'mail.sync.completed' : 'mail.sync.stopped')}
      message={joinTexts(sentences, '\n')}
      action={
        hasNewDocuments ? { label: t('mail.showDocuments'), onPress: showDocuments } : undefined
      }
    />
  );
}
