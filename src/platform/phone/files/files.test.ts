import { Paths } from 'expo-file-system';

import { describeOn } from '../../../../test/support/phone';
import { decodeText, setUpPhoneFiles, writeTextFile } from '../../../../test/support/phone-files';
import type { IncomingFile } from '../../incoming-files';

import { createFiles } from './files';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

function setUpFiles() {
  const { source, nativeFiles, offerFile } = setUpPhoneFiles();
  const collectSharedFiles = jest.fn();
  const files = createFiles({ incomingFiles: source, collectSharedFiles });
  return { files, source, nativeFiles, offerFile, collectSharedFiles };
}

function writeLeftovers() {
  for (const path of ['temporary/export/a.pdf', 'Print/b.pdf', 'incoming/1-1']) {
    writeTextFile(Paths.join(Paths.cache, path), '12345');
  }
}

it('counts exports, print output and incoming copies as cache', async () => {
  const { files } = setUpFiles();
  writeLeftovers();

  expect(await files.getCacheSize()).toBe(15);
});

it('clears everything that it counts', async () => {
  const { files } = setUpFiles();
  writeLeftovers();

  await files.clearCache();

  expect(Paths.cache.size).toBe(0);
});

it('leaves the archive alone when it clears the cache', async () => {
  const { files } = setUpFiles();
  await files.persistent.write('archive.db', new Uint8Array(4));

  await files.clearCache();

  expect(await files.persistent.getSize('archive.db')).toBe(4);
});

it('spares the shared file that launched the app', async () => {
  const { files, source, offerFile, collectSharedFiles } = setUpFiles();
  const uri = offerFile('a.xml', 'invoice');
  let pendingFile: Promise<IncomingFile> | undefined;
  collectSharedFiles.mockImplementationOnce(() => (pendingFile = source.open(uri)));

  await files.clearCache();

  expect(decodeText(await (await pendingFile)?.read(100))).toBe('invoice');
});

describeOn('ios', () => {
  it('excludes the archive from the iCloud backup', () => {
    const { files, nativeFiles } = setUpFiles();

    const [excludedUri] = nativeFiles.excludeFromBackup.mock.lastCall;

    expect(files.persistent.getUri('archive.db').startsWith(excludedUri)).toBe(true);
  });

  it('clears a copy that an earlier launch left in Inbox', async () => {
    const { files, offerFile } = setUpFiles();
    const uri = offerFile('a.xml');

    await files.clearCache();

    expect(Paths.info(uri).exists).toBe(false);
  });
});
