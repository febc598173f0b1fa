import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMailSync } from '@/hooks/mail/useMailSync';
import { useFormatters } from '@/hooks/useFormatters';
import type { MailAccount, MailSyncRun } from '@/services/mail/mail.types';

import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { MailErrorBanner } from './MailErrorBanner';
import { SyncResultBanner } from './SyncResultBanner';

function SyncProgress({ run: { status, processedCount, pendingCount } }: { run: MailSyncRun }) {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const label = pendingCount
    ? t('mail.sync.progress', {
        processed: formatInteger(processedCount),
        pending: formatInteger(pendingCount),
      })
    : t(status === 'queued' ? 'mail.sync.queued' : 'mail.sync.connecting');

  return (
    <View className="gap-2">
      <Text variant="caption" tone="secondary" isTabular>
        {label}
      </Text>
      <ProgressBar
        progress={pendingCount ? processedCount / pendingCount : 0}
        accessibilityLabel={label}
      />
    </View>
  );
}

export function SyncPanel({ account, onEdit }: { account: MailAccount; onEdit: () => void }) {
  const { t } = useTranslation();
  const { run, isActive, isStopping, startSync, stopSync } = useMailSync(account.id);
  const error = run?.error ?? account.lastError;

  if (run && isActive) {
    return (
      <View className="gap-3 p-4">
        <SyncProgress run={run} />
        <Button
          isCompact
          variant="secondary"
          label={t('mail.sync.stop')}
          isLoading={isStopping}
          onPress={stopSync}
        />
      </View>
    );
  }
  return (
    <View className="gap-3 p-4" aria-live="polite">
      {error && <MailErrorBanner error={error} onEdit={onEdit} />}
      {!error && run && <SyncResultBanner run={run} />}
      <Button isCompact icon="sync-outline" label={t('mail.sync.start')} onPress={startSync} />
    </View>
  );
}
