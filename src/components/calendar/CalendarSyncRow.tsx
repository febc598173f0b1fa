import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCalendarSyncSetting } from '@/hooks/calendar/useCalendarSyncSetting';
import { useProGate } from '@/hooks/pro/useProGate';
import { useFormatters } from '@/hooks/useFormatters';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';

import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

/** One child of a ListGroup: the switch, with the reason below it when sync cannot work. */
export function CalendarSyncRow() {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const settingsAction = useSystemSettingsAction();
  const { isPro, withPro } = useProGate();
  const { state, pendingCount, hasFailed, ...sync } = useCalendarSyncSetting();
  const rowProps = { icon: 'sync-outline', title: t('calendarSync.title') } as const;
  const isEnabled = state === 'on';

  if (!isPro && !isEnabled) {
    return (
      <ListRow {...rowProps} isProLocked onPress={() => withPro(() => sync.setEnabled(true))} />
    );
  }

  function getSubtitle(): string | undefined {
    if (!isPro) return t('calendarSync.status.paused');
    if (!isEnabled || hasFailed) return undefined;
    if (pendingCount === 0) return t('calendarSync.status.synced');
    const total = formatInteger(pendingCount);
    return t('calendarSync.status.pending', { count: pendingCount, total });
  }

  const actions = {
    denied: settingsAction,
    refused: undefined,
    failed: { label: t('common.tryAgain'), onPress: sync.retrySync },
  };
  const stopReason = state === 'denied' || state === 'refused' ? state : null;
  const problem = isEnabled && hasFailed ? 'failed' : stopReason;

  return (
    <View>
      <SwitchRow
        {...rowProps}
        subtitle={getSubtitle()}
        value={isEnabled}
        isDisabled={sync.isChanging}
        onChange={sync.setEnabled}
      />
      {problem && (
        <View aria-live="polite" className="px-3 pb-3">
          <Banner
            tone="warning"
            message={t(`calendarSync.problems.${problem}`)}
            action={actions[problem]}
            onDismiss={isEnabled ? undefined : () => sync.setEnabled(false)}
          />
        </View>
      )}
    </View>
  );
}
