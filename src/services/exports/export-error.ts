import { CodedError } from '@/lib/errors';

import { ProRequiredError } from '../pro/entitlement.service';

type ExportErrorCode =
  'print-failed' | 'preview-failed' | 'share-failed' | 'write-failed' | 'zip-too-large';

export class ExportError extends CodedError<ExportErrorCode> {}

/** Gives a failure of the platform the code that tells the user which step failed. */
export async function runStep<Result>(code: ExportErrorCode, step: Promise<Result>) {
  try {
    return await step;
  } catch (cause) {
    throw new ExportError(code, `export step rejected with code ${code}`, { cause });
  }
}

/** Every failure without a code comes from reading the archive. */
export function getExportErrorCode(error: unknown) {
  return error instanceof ExportError || error instanceof ProRequiredError
    ? error.code
    : 'read-failed';
}
