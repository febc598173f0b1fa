import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMailAccountActions } from '@/hooks/mail/useMailAccountActions';
import { useIsPro } from '@/hooks/pro/useProGate';
import { useFormatters } from '@/hooks/useFormatters';
import { DEFAULT_FOLDER } from '@/services/mail/mail-providers';
import type { MailAccount } from '@/services/mail/mail.types';

import { ActionMenu } from '../ui/ActionMenu';
import { IconTile } from '../ui/IconTile';
import { KeyValueRow } from '../ui/KeyValueRow';
import { ListGroup } from '../ui/ListGroup';
import { RowContainer } from '../ui/RowContainer';
import { StatusChip } from '../ui/StatusChip';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { useTextLayout } from '../ui/useTextLayout';
import { SyncPanel } from './SyncPanel';

export function MailAccountCard({ account }: { account: MailAccount }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { isNarrow } = useTextLayout();
  const isPro = useIsPro();
  const { name, editAccount, deleteAccount, setAutoImport } = useMailAccountActions(account);
  const { settings, lastSyncAt, isAutoImportEnabled, isPaused } = account;

  const protocol = t(settings.isPec ? 'mail.account.pec' : 'mail.account.imap');
  const actions = [
    { label: t('mail.account.edit'), icon: 'create-outline', onPress: editAccount },
    {
      label: t('mail.account.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteAccount,
    },
  ] as const;

  return (
    <ListGroup>
      <RowContainer>
        {!isNarrow && <IconTile icon={settings.isPec ? 'ribbon-outline' : 'mail-outline'} />}
        <View className="flex-1 gap-0.5">
          <Text variant="subheading" role="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {protocol} · {settings.label ? settings.username : settings.host}
          </Text>
          {!settings.isTlsEnabled && (
            <View className="mt-1 flex-row">
              <StatusChip tone="warning" label={t('mail.account.unencrypted')} />
            </View>
          )}
        </View>
        <ActionMenu title={name} actions={actions} />
      </RowContainer>
      {settings.folder !== DEFAULT_FOLDER && (
        <KeyValueRow label={t('mail.form.folder')} value={settings.folder} />
      )}
      <KeyValueRow
        label={t('mail.account.lastSync')}
        value={lastSyncAt ? formatDateTime(lastSyncAt) : t('mail.account.neverSynced')}
      />
      {isPro && (
        <SwitchRow
          title={t('mail.autoImport')}
          subtitle={isAutoImportEnabled && isPaused ? t('mail.account.paused') : undefined}
          value={isAutoImportEnabled}
          onChange={setAutoImport}
        />
      )}
      {isPro && <SyncPanel account={account} onEdit={editAccount} />}
    </ListGroup>
  );
}
