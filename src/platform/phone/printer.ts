import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';

import { hasErrorCode } from './native-error';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

// 15 mm. Only iOS reads this option; Android reads the document's `@page` rule.
const MARGINS_IN_POINTS = { top: 42, right: 42, bottom: 42, left: 42 };

export const phonePrinter: Printer = {
  async renderPdf(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_IN_POINTS,
      margins: MARGINS_IN_POINTS,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
  async previewPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the preview closes without printing.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
