import { Paths } from 'expo-file-system';

import { decodeText, setUpPhoneFiles, writeTextFile } from '../../../../test/support/phone-files';

import { createFileStorage } from './file-storage';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const encodeText = (text: string) => new TextEncoder().encode(text);

function createStorage() {
  setUpPhoneFiles();
  return createFileStorage(Paths.join(Paths.document, 'root'));
}

it('encodes every character that a URI parser rejects or interprets', () => {
  expect(createStorage().getUri('a b/n° 1 [50%]#?|.pdf')).toMatch(
    /\/root\/a%20b\/n%C2%B0%201%20%5B50%25%5D%23%3F%7C\.pdf$/,
  );
});

it('creates the parent directories of a written file', async () => {
  const storage = createStorage();

  await storage.write('a/b/file', encodeText('text'));

  expect(decodeText(await storage.read('a/b/file'))).toBe('text');
});

it('replaces a longer file completely', async () => {
  const storage = createStorage();
  await storage.write('file', encodeText('a long text'));

  await storage.write('file', encodeText('short'));

  expect(decodeText(await storage.read('file'))).toBe('short');
});

it('appends to a file that it creates on the first call', async () => {
  const storage = createStorage();

  await storage.append('file', encodeText('one '));
  await storage.append('file', encodeText('two'));

  expect(decodeText(await storage.read('file'))).toBe('one two');
});

it('copies an outside file into a new directory', async () => {
  const storage = createStorage();
  const sourceUri = writeTextFile(Paths.join(Paths.cache, 'picked'), 'backup');

  await storage.copyFrom(sourceUri, 'restore/file');

  expect(decodeText(await storage.read('restore/file'))).toBe('backup');
});

it('lists entries by their decoded names', async () => {
  const storage = createStorage();
  await storage.write('exports/Fattura 1.pdf', encodeText('text'));

  expect(await storage.list('exports')).toEqual(['Fattura 1.pdf']);
});

it('removes a directory with its content', async () => {
  const storage = createStorage();
  await storage.write('exports/file', encodeText('text'));

  await storage.remove('exports');

  expect(await storage.exists('exports/file')).toBe(false);
});

describe('a missing path', () => {
  it('has no entries', async () => {
    expect(await createStorage().list('missing')).toEqual([]);
  });

  it('has size 0', async () => {
    expect(await createStorage().getSize('missing')).toBe(0);
  });

  it('is removed without an error', async () => {
    await expect(createStorage().remove('missing/file')).resolves.toBeUndefined();
  });
});
