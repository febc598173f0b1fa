import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { createNativeError } from '../../../test/support/phone';
import { decodeText, writeTextFile } from '../../../test/support/phone-files';

import { phonePrinter } from './printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const outputUri = Paths.join(Paths.cache, 'Print/output.pdf');

beforeEach(() => {
  jest.mocked(printToFileAsync).mockImplementation(async (options) => ({
    uri: writeTextFile(outputUri, JSON.stringify([options?.width, options?.height])),
    numberOfPages: 1,
  }));
});

it('returns the PDF rendered at A4 size', async () => {
  expect(decodeText(await phonePrinter.renderPdf('<p></p>'))).toBe('[595,842]');
});

it('removes the rendered file', async () => {
  await phonePrinter.renderPdf('<p></p>');

  expect(new File(outputUri).exists).toBe(false);
});

it('resolves when the preview closes without printing', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(phonePrinter.previewPdf(outputUri)).resolves.toBeUndefined();
});

it('rejects when printing fails', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINTING_JOB_FAILED'));

  await expect(phonePrinter.previewPdf(outputUri)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
