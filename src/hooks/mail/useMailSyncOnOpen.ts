import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { isSyncedAutomatically } from '@/services/mail/sync-account';

import { useIsPro } from '../pro/useProGate';
import { useOnForeground } from '../useOnForeground';
import { useServices } from '../useServices';
import { useMailAccounts } from './useMailAccounts';

/** Syncs when the app opens, and keeps the background task registered only while it has work. */
export function useMailSyncOnOpen(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { platform, entitlementService, mailAccountService, mailSyncService } = useServices();
  const isPro = useIsPro();
  const isPauseAnnounced = useRef(false);
  const hasAutomaticAccount = useMailAccounts().data?.some(isSyncedAutomatically);

  /** True once a launch for a paused account, which a background run may have paused unseen. */
  async function consumePauseNotice(): Promise<boolean> {
    if (!(await entitlementService.isPro())) return false;
    const accounts = await mailAccountService.listAccounts();
    const hasPausedAccount = accounts.some(
      (account) => account.isAutoImportEnabled && account.isPaused,
    );
    const isDue = hasPausedAccount && !isPauseAnnounced.current;
    isPauseAnnounced.current = hasPausedAccount;
    return isDue;
  }

  async function syncAndNotify() {
    const runs = await mailSyncService.syncAutomatically();
    const count = runs.reduce((sum, run) => sum + run.newInvoiceCount, 0);
    const hasFailures = runs.some(({ failureCount }) => failureCount > 0);
    if (hasFailures || (await consumePauseNotice())) {
      const onPress = () => navigation.navigate('MailAccounts');
      showToast(t('mail.needsAttention'), { label: t('mail.open'), onPress });
    } else if (count > 0) {
      showToast(t('mail.arrived', { count }));
    }
  }

  // Each step below is repeated at the next opening, so a failure needs no handling here.
  const startSync = () => void syncAndNotify().catch(() => undefined);
  useOnForeground(startSync);

  // At launch the store can confirm a renewal after the first attempt has found PRO lapsed.
  const onProActivated = useEffectEvent(startSync);
  useEffect(
    () =>
      entitlementService.store.subscribe((state, previousState) => {
        if (state.isPro && !previousState.isPro) onProActivated();
      }),
    [entitlementService],
  );

  useEffect(() => {
    mailAccountService.removeUnusedPasswords().catch(() => undefined);
  }, [mailAccountService]);

  useEffect(() => {
    if (hasAutomaticAccount === undefined) return;
    // `isPro` is false until the cache has loaded, so the service has the last word.
    entitlementService
      .isPro()
      .then((isActive) =>
        platform.backgroundTasks.setMailSyncEnabled(isActive && hasAutomaticAccount),
      )
      .catch(() => undefined);
  }, [platform, entitlementService, isPro, hasAutomaticAccount]);
}
