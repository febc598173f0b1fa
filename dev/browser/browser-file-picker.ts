import type { FilePicker, IncomingFile } from '@/platform/incoming-files';

import { createIncomingFile, type FakeFilePicker } from '../file-picker.fake';

function showFileDialog(allowsMultiple: boolean): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowsMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function toIncomingFile(file: File): Promise<IncomingFile> {
  return createIncomingFile(file.name, new Uint8Array(await file.arrayBuffer()));
}

export async function pickBrowserFiles(allowsMultiple: boolean): Promise<IncomingFile[]> {
  const files = await showFileDialog(allowsMultiple);
  return Promise.all(files.map(toIncomingFile));
}

/** Opens the browser's file dialog unless a script has queued a pick. */
export function createBrowserFilePicker(fakePicker: FakeFilePicker): FilePicker {
  return {
    pickFiles: (options) =>
      fakePicker.queuedPicks.length > 0
        ? fakePicker.pickFiles(options)
        : pickBrowserFiles(options.allowsMultiple),
  };
}
