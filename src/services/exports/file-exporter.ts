import { encodeHex } from '@/lib/bytes';
import type { OutgoingFile } from '@/platform/outgoing-files';
import type { Platform } from '@/platform/platform';

import { MIME_TYPE_BY_FORMAT } from '../import/mime-types';
import { runStep } from './export-error';
import type { ExportFile } from './export.types';
import { toSafeFileName } from './file-names';
import { createZipWriter, type ZipWriter } from './zip-writer';

/** On Android the receiving app can read the file well after the share sheet has closed. */
export const RETENTION_MS = 15 * 60 * 1000;

const DIRECTORY_NAME_BYTES = 8;

/**
 * Hands plaintext files to other apps. Each file has a directory of its own, so that equal names
 * never collide. A file that no app received is removed at once, and any other after
 * `RETENTION_MS`. What a terminated app leaves goes with the cache at the next launch.
 */
export function createFileExporter({ clock, cryptography, files, printer, sharing }: Platform) {
  const storage = files.temporary;
  const expiryByDirectory = new Map<string, number>();

  async function removeExpiredFiles(): Promise<void> {
    for (const [directory, expiryTime] of [...expiryByDirectory]) {
      if (expiryTime > clock.getNow().getTime()) continue;
      // After a failed removal the entry stays, and the next call tries again.
      await storage.remove(directory).then(
        () => expiryByDirectory.delete(directory),
        () => undefined,
      );
    }
  }

  /** `deliver` writes the file at `path` and resolves whether another app received it. */
  async function stageFile(fileName: string, deliver: (path: string) => Promise<boolean>) {
    const directory = `export-${encodeHex(cryptography.generateRandomBytes(DIRECTORY_NAME_BYTES))}`;
    let isDelivered = false;
    try {
      isDelivered = await deliver(`${directory}/${toSafeFileName(fileName)}`);
      return isDelivered;
    } finally {
      expiryByDirectory.set(directory, clock.getNow().getTime() + (isDelivered ? RETENTION_MS : 0));
      await removeExpiredFiles();
    }
  }

  function deliverFile(file: ExportFile, deliver: (file: OutgoingFile) => Promise<boolean>) {
    return stageFile(file.fileName, async (path) => {
      await runStep('write-failed', storage.write(path, file.bytes));
      return deliver({ uri: storage.getUri(path), mimeType: file.mimeType });
    });
  }

  async function openShareSheet(file: OutgoingFile) {
    await runStep('share-failed', sharing.shareFile(file));
    return true;
  }

  return {
    removeExpiredFiles,

    shareFile: (file: ExportFile) => deliverFile(file, openShareSheet),

    /** Resolves false when no installed app opens the file. */
    viewFile: (file: ExportFile) =>
      deliverFile(file, (outgoingFile) =>
        runStep('preview-failed', sharing.viewFile(outgoingFile)),
      ),

    previewPdf: (file: ExportFile) =>
      deliverFile(file, async ({ uri }) => {
        await runStep('preview-failed', printer.previewPdf(uri));
        return true;
      }),

    /** Shares nothing when `writeEntries` resolves false. Resolves whether the ZIP was shared. */
    shareZip: (fileName: string, writeEntries: (zip: ZipWriter) => Promise<boolean>) =>
      stageFile(fileName, async (path) => {
        const zip = createZipWriter(
          (bytes) => runStep('write-failed', storage.append(path, bytes)),
          clock.getNow(),
        );
        if (!(await writeEntries(zip))) return false;
        await zip.writeCentralDirectory();
        return openShareSheet({ uri: storage.getUri(path), mimeType: MIME_TYPE_BY_FORMAT.zip });
      }),
  };
}
