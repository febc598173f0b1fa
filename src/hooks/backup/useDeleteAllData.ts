import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';

import { useRootServices } from '../useServices';

/** Returns a function that asks for confirmation, deletes everything and leads to Onboarding. */
export function useDeleteAllData(): () => void {
  const { t } = useTranslation();
  const { archiveService } = useRootServices();
  const confirm = useConfirm();

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      ...t('archive.deleteAll', { returnObjects: true }),
      isDestructive: true,
    });
    if (isConfirmed) await archiveService.deleteAllData();
  }

  return () => void confirmAndDelete();
}
