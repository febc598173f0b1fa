import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { getExportErrorCode } from '@/services/exports/export-error';

/** Runs one export at a time, since the system shows one sheet, and reports a failure. */
export function useExportMutation() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (task: () => Promise<unknown>) => task(),
    onError: (error) => showToast(t(`exports.errors.${getExportErrorCode(error)}`)),
  });

  return {
    isExporting: isPending,
    runExport: (task: () => Promise<unknown>): void => {
      if (!isPending) mutate(task);
    },
  };
}
