import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/**
 * Asks before a form with unsaved changes is left by any route. Returns a function that goes back
 * without asking, for after a save.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  const confirmDiscard = () =>
    confirm({
      title: t('common.discardChanges.title'),
      message: t('common.discardChanges.message'),
      confirmLabel: t('common.discardChanges.confirm'),
      cancelLabel: t('common.discardChanges.cancel'),
      isDestructive: true,
    });

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void (async () => {
      if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
    })();
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
}
