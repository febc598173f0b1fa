import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useConfirm } from '@/components/ui/useConfirm';
import type { IncomingFile } from '@/platform/incoming-files';
import { getBackupErrorCode } from '@/services/backup/backup-error';

import { useRootServices } from '../useServices';
import { useStoppableTask } from '../useStoppableTask';

function usePickedFile() {
  const { filePicker } = useRootServices().platform;
  const [file, setFile] = useState<IncomingFile>();
  const { mutate, isError } = useMutation({
    mutationFn: () => filePicker.pickFiles({ allowsMultiple: false }),
    onSuccess: ([pickedFile]) => pickedFile && setFile(pickedFile),
  });
  // A copy that cannot be removed now goes with the cache at the next launch.
  useEffect(() => () => void file?.release().catch(() => undefined), [file]);
  return { file, pickFile: () => mutate(), hasPickerFailed: isError };
}

export function useImportBackup() {
  const { t } = useTranslation();
  const { archiveService } = useRootServices();
  const confirm = useConfirm();
  const hasArchive = useStore(archiveService.store, ({ status }) => status !== 'absent');
  const { file, pickFile, hasPickerFailed } = usePickedFile();
  const { progress, prepareTask, stopTask } = useStoppableTask();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { passphrase: '' } });

  const { mutate, isPending, error } = useMutation({
    mutationFn: (source: { uri: string; passphrase: string }) =>
      archiveService.restoreBackup({ ...source, ...prepareTask() }),
    onError(restoreError) {
      const code = getBackupErrorCode(restoreError);
      if (code === 'passphrase-wrong')
        setError('passphrase', { message: t(`backup.errors.${code}`) });
    },
  });

  const submitForm = handleSubmit(async ({ passphrase }) => {
    if (passphrase === '') {
      setError('passphrase', { message: t('backup.errors.passphrase-empty') });
      return;
    }
    const confirmation = {
      ...t('backup.import.confirmation', { returnObjects: true }),
      isDestructive: true,
    };
    if (file && (!hasArchive || (await confirm(confirmation))))
      mutate({ uri: file.uri, passphrase });
  });
  const errorCode = error && getBackupErrorCode(error);

  return {
    control,
    file,
    hasArchive,
    hasPickerFailed,
    progress: isPending ? progress : null,
    errorCode: errorCode === 'passphrase-wrong' ? null : errorCode,
    pickFile,
    startRestore: () => void submitForm(),
    stopRestore: stopTask,
  };
}
