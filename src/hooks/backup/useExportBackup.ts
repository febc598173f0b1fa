import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getBackupErrorCode } from '@/services/backup/backup-error';
import { MIN_PASSPHRASE_LENGTH } from '@/services/backup/backup.service';

import { useServices } from '../useServices';
import { useStoppableTask } from '../useStoppableTask';

function buildPassphraseSchema(t: TFunction) {
  return z
    .object({
      passphrase: z
        .string()
        .min(MIN_PASSPHRASE_LENGTH, t('backup.export.tooShort', { length: MIN_PASSPHRASE_LENGTH })),
      confirmation: z.string(),
    })
    .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
      path: ['confirmation'],
      error: t('backup.export.mismatch'),
    });
}

export function useExportBackup() {
  const { t } = useTranslation();
  const { backupService } = useServices();
  const { progress, prepareTask, stopTask } = useStoppableTask();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildPassphraseSchema(t)),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (passphrase: string) => backupService.exportBackup(passphrase, prepareTask()),
  });

  return {
    control,
    progress: isPending ? progress : null,
    result: data,
    errorCode: error && getBackupErrorCode(error),
    startExport: () => void handleSubmit(({ passphrase }) => mutate(passphrase))(),
    stopExport: stopTask,
  };
}
