import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { describeOn } from '../../../../test/support/phone';
import { decodeText, setUpPhoneFiles } from '../../../../test/support/phone-files';

import { createFilePicker } from './file-picker';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function setUpPicker() {
  const { source, offerFile } = setUpPhoneFiles();
  const pickUris = (uris: string[] | null) => {
    const assets = uris?.map((uri) => ({ uri })) ?? null;
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
    return createFilePicker(source).pickFiles({ allowsMultiple: true });
  };
  return { offerFile, pickUris };
}

it('returns no files when the user cancels', async () => {
  expect(await setUpPicker().pickUris(null)).toEqual([]);
});

it("reports the user's file name and the size", async () => {
  const { offerFile, pickUris } = setUpPicker();

  const files = await pickUris([offerFile('Fattura 1.xml.p7m', '12345')]);

  expect(files).toMatchObject([{ name: 'Fattura 1.xml.p7m', size: 5 }]);
});

it('reads a whole file that is exactly maxSize long', async () => {
  const { offerFile, pickUris } = setUpPicker();
  const [file] = await pickUris([offerFile('a.xml', '12345')]);

  expect(decodeText(await file?.read(5))).toBe('12345');
});

it('stops one byte past maxSize', async () => {
  const { offerFile, pickUris } = setUpPicker();
  const [file] = await pickUris([offerFile('a.xml', '123456789')]);

  expect(decodeText(await file?.read(3))).toBe('1234');
});

it('lets an unreadable file fail alone', async () => {
  const { offerFile, pickUris } = setUpPicker();
  const uri = offerFile('a.xml');
  const files = await pickUris([uri + '-missing', uri]);

  const results = await Promise.allSettled(files.map((file) => file.read(100)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

describeOn('ios', () => {
  it('keeps a file when a later one has the same name', async () => {
    const { offerFile, pickUris } = setUpPicker();
    const [firstFile] = await pickUris([offerFile('a.xml', 'first')]);

    await pickUris([offerFile('a.xml', 'second')]);

    expect(decodeText(await firstFile?.read(100))).toBe('first');
  });

  it('leaves no copy after release', async () => {
    const { offerFile, pickUris } = setUpPicker();
    const systemUri = offerFile('a.xml');
    const [file] = await pickUris([systemUri]);

    await file?.release();

    expect([new File(systemUri).exists, Paths.cache.size]).toEqual([false, 0]);
  });
});
