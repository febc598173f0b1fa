import type { Bytes } from '@/lib/bytes';
import type { FileSharing, OutgoingFile } from '@/platform/outgoing-files';

export type ReadFile = (uri: string) => Promise<Bytes>;

export interface RecordedFile {
  name: string;
  mimeType: string;
  bytes: Bytes;
}

export interface FakeSharing extends FileSharing {
  readonly sharedFiles: RecordedFile[];
  readonly viewedFiles: RecordedFile[];
  hasViewer: boolean;
  isFailing: boolean;
}

export function createFakeSharing(readFile: ReadFile): FakeSharing {
  // The app removes the file afterwards, so its content is read at the time of the call.
  async function recordFile({ uri, mimeType }: OutgoingFile): Promise<RecordedFile> {
    if (sharing.isFailing) throw new Error('sharing.isFailing is true');
    const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
    return { name, mimeType, bytes: await readFile(uri) };
  }

  const sharing: FakeSharing = {
    sharedFiles: [],
    viewedFiles: [],
    hasViewer: true,
    isFailing: false,
    async shareFile(file) {
      sharing.sharedFiles.push(await recordFile(file));
    },
    async viewFile(file) {
      if (sharing.hasViewer) sharing.viewedFiles.push(await recordFile(file));
      return sharing.hasViewer;
    },
  };
  return sharing;
}
