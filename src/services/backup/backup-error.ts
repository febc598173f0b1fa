import { CodedError } from '@/lib/errors';

export type BackupErrorCode =
  | 'passphrase-empty'
  | 'passphrase-wrong'
  | 'backup-damaged'
  | 'backup-too-new'
  | 'storage-failed'
  | 'share-failed'
  | 'stopped';

export class BackupError extends CodedError<BackupErrorCode> {}

/** Reading a backup has coded errors, so any other failure comes from writing to this phone. */
export function getBackupErrorCode(error: unknown): BackupErrorCode {
  return error instanceof BackupError ? error.code : 'storage-failed';
}

export function throwIfStopped(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('stopped', 'signal is aborted');
}
