import type { SqlExecutor } from '@/database/database';
import type { Bytes } from '@/lib/bytes';
import type { IsoDate, IsoTimestamp } from '@/lib/dates';

import type { DocumentSource, SignatureStatus } from '../documents/document.types';
import type { MailOrigin } from '../emails/email.repository';
import type { ServiceContext } from '../service-context';
import type { ImportResult } from './import.types';
import type { FileContent, Nesting } from './read-content';

/** A picked file, a ZIP entry or an attachment that has not been read yet. */
export interface ImportEntry {
  fileName: string;
  size: number | null;
  read(maxSize: number): Promise<Bytes>;
}

export interface HashedFile {
  name: string;
  bytes: Bytes;
  hash: string;
  /** Null until these bytes are stored. */
  originalId: number | null;
}

/**
 * A ZIP, email or envelope whose contents are being imported. It is stored in the same transaction
 * as the first thing that needs it, so an interruption never leaves an empty container.
 */
export interface Container {
  format: 'zip' | 'email' | 'envelope';
  file: HashedFile;
  parent: Container | null;
  /** Null until the container is stored. */
  documentId: number | null;
  /** The status of an envelope; `none` otherwise. */
  signatureStatus: SignatureStatus;
  /** The date of the email that is or holds this container. */
  emailDate?: IsoDate;
  insert(transaction: SqlExecutor, source: DocumentSource): Promise<number>;
}

/** The state that the files of one import share. */
export interface ImportBatch extends ServiceContext {
  importedAt: IsoTimestamp;
  today: IsoDate;
  /** Set during mail synchronisation, which skips unsupported attachments. */
  mailOrigin: MailOrigin | null;
  entryCount: number;
  expandedSize: number;
  isStopped(): boolean;
  yieldWhenDue(): Promise<void>;
  onEntriesFound(entryCount: number): void;
  onEntryFinished(result: ImportResult): void;
  // Containers recurse through these two, which keeps the modules free of import cycles.
  importEntry(
    entry: ImportEntry,
    parent: Container | null,
    nesting: Nesting,
  ): Promise<ImportResult>;
  importContent(
    file: HashedFile,
    content: FileContent,
    parent: Container | null,
  ): Promise<ImportResult>;
}
