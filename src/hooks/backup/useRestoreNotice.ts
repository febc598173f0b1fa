import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useRootServices } from '../useServices';

/** A restore remounts every screen, so the new archive's screens report its success. */
export function useRestoreNotice(): void {
  const { t } = useTranslation();
  const { archiveService } = useRootServices();
  const showToast = useToast();
  const showNotice = useEffectEvent(() => {
    const archive = archiveService.store.getState();
    if (archive.status === 'open' && archive.isRestored) showToast(t('backup.import.restored'));
  });
  useEffect(() => showNotice(), []);
}
