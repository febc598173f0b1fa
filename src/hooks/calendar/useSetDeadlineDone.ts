import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useSaveMutation } from '../useSaveMutation';
import { useServices } from '../useServices';

/** Ticking offers undo, because it removes an overdue row and replaces a partial amount. */
export function useSetDeadlineDone(): (deadlineId: number, isDone: boolean) => void {
  const { t } = useTranslation();
  const { deadlineService, platform } = useServices();
  const showToast = useToast();
  const undo = useSaveMutation((undoChange: () => Promise<void>) => undoChange());
  const change = useSaveMutation(
    ({ deadlineId, isDone }: { deadlineId: number; isDone: boolean }) =>
      deadlineService.setDeadlineDone(deadlineId, isDone),
    (undoChange, { isDone }) => {
      platform.device.playHaptic(isDone ? 'success' : 'selection');
      if (!isDone) return;
      showToast(t('calendar.markedDone'), {
        label: t('common.undo'),
        onPress: () => undo.mutate(undoChange),
      });
    },
  );
  return (deadlineId, isDone) => change.mutate({ deadlineId, isDone });
}
