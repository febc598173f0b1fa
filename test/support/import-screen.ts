import { fireEvent, screen } from '@testing-library/react-native';

import type { IncomingFile } from '@/platform/incoming-files';

import type { FakeFilePicker } from '../../dev/file-picker.fake';

/** Presses + on Documents and answers the system picker with `files`. */
export function pickFiles(platform: { filePicker: FakeFilePicker }, files: IncomingFile[]): void {
  platform.filePicker.queuePick(files);
  fireEvent.press(screen.getByRole('button', { name: 'Import files' }));
}
