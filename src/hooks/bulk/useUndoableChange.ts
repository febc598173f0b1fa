import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import type { ProgressListener } from '@/lib/progress';
import type { UndoableChange } from '@/services/bulk/bulk.types';
import { ProRequiredError } from '@/services/pro/entitlement.service';

import { useSaveMutation } from '../useSaveMutation';

interface ChangeRequest {
  apply: (onProgress: ProgressListener) => Promise<UndoableChange>;
  describeResult: (counts: { count: number }) => string;
}

/** Runs a change to documents, then reports it in a toast that offers Undo. */
export function useUndoableChange(onSuccess?: () => void) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);

  const { mutate: undoChange } = useSaveMutation(
    (change: UndoableChange) => change.undo(),
    () => showToast(t('bulk.undone')),
  );

  const { mutate, isPending } = useMutation({
    mutationFn: ({ apply }: ChangeRequest) =>
      apply(({ completedCount, totalCount }) => setProgress(completedCount / totalCount)),
    onMutate: () => setProgress(0),
    onSuccess(change, { describeResult }) {
      const count = change.changedCount;
      if (count === 0) {
        showToast(t('bulk.nothingChanged'));
      } else {
        const undoAction = { label: t('common.undo'), onPress: () => undoChange(change) };
        showToast(describeResult({ count }), undoAction);
      }
      onSuccess?.();
    },
    onError: (error) =>
      showToast(t(error instanceof ProRequiredError ? 'pro.lapsed' : 'common.saveFailed')),
  });

  return { runChange: (request: ChangeRequest) => mutate(request), isPending, progress };
}
