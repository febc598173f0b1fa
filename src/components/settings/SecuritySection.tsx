import { useTranslation } from 'react-i18next';

import { useAppLockSetting } from '@/hooks/lock/useAppLockSetting';
import { useUpdatePreferences } from '@/hooks/settings/useUpdatePreferences';
import { usePreference } from '@/hooks/useServices';
import { LOCK_TIMEOUTS_SECONDS } from '@/services/lock/app-lock.service';

import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SelectRow } from '../ui/SelectRow';
import { SwitchRow } from '../ui/SwitchRow';

export function SecuritySection() {
  const { t } = useTranslation();
  const { isEnabled, isChanging, setEnabled } = useAppLockSetting();
  const timeoutSeconds = usePreference((preferences) => preferences.appLockTimeoutSeconds);
  const updatePreferences = useUpdatePreferences();

  const formatTimeout = (seconds: number) =>
    seconds < 60
      ? t('lock.timeout.seconds', { seconds })
      : t('lock.timeout.minutes', { count: seconds / 60 });

  return (
    <>
      <SectionHeader title={t('settings.sections.security')} />
      <ListGroup>
        <SwitchRow
          icon="lock-closed-outline"
          title={t('lock.setting.title')}
          subtitle={t('lock.setting.subtitle')}
          value={isEnabled}
          isDisabled={isChanging}
          onChange={setEnabled}
        />
        {isEnabled && (
          <SelectRow
            icon="timer-outline"
            title={t('lock.timeout.title')}
            options={LOCK_TIMEOUTS_SECONDS.map((value) => ({ value, label: formatTimeout(value) }))}
            value={timeoutSeconds}
            onChange={(appLockTimeoutSeconds) => updatePreferences({ appLockTimeoutSeconds })}
          />
        )}
      </ListGroup>
    </>
  );
}
