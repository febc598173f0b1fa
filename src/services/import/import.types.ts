import type { IsoTimestamp } from '@/lib/dates';
import { CodedError } from '@/lib/errors';
import type { ParseErrorCode } from '@/parsers/parse-error';

import type { DocumentFormat, SignatureStatus } from '../documents/document.types';

/** `stopped` is a file that the user's Stop left unread or partly read. */
export type ImportStatus = 'imported' | 'duplicate' | 'unsupported' | 'failed' | 'stopped';

export type ImportReason =
  | ParseErrorCode
  | 'file-empty'
  | 'file-unreadable'
  | 'unsupported-type'
  | 'unrelated-xml'
  | 'zip-empty'
  | 'zip-too-deep'
  | 'container-too-deep'
  | 'batch-too-large'
  | 'storage-failed'
  | 'conflicting-copy';

/** The outcome for one picked file, ZIP entry or attachment. An envelope and its content share one. */
export interface ImportResult {
  fileName: string;
  status: ImportStatus;
  /** Always set for `unsupported` and `failed`; otherwise something the user should know. */
  reason: ImportReason | null;
  /** Of the documents in `documentIds`. */
  format: DocumentFormat | null;
  /** The documents that stand for the file, whether this import stored them or an earlier one. */
  documentIds: number[];
  /** The documents that this import stored for the file itself, in stored order. */
  storedDocumentIds: number[];
  /** The envelope that was checked, when the file is a P7M. */
  envelopeId: number | null;
  signatureStatus: SignatureStatus;
  invoiceNumbers: string[];
  /** When the existing document was imported, for a duplicate. */
  existingSince: IsoTimestamp | null;
  /** One result for each entry of a ZIP or attachment of an email. */
  entries: ImportResult[];
}

/** `entry-*` events come from containers at any depth inside the picked file. */
export type ImportEvent = { fileIndex: number } & (
  | { type: 'file-started' }
  | { type: 'entries-found'; entryCount: number }
  | { type: 'entry-finished'; result: ImportResult }
  | { type: 'file-finished'; result: ImportResult }
);

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (event: ImportEvent) => void;
}

/** Refuses a whole batch. A fault of one file is never thrown; it is that file's result. */
export class ImportError extends CodedError<'too-many-files'> {}
