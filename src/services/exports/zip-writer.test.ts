import { randomBytes } from 'node:crypto';

import { concatBytes } from '@/lib/bytes';

import { readZipEntries } from '../../../test/support/exports';
import { createZipWriter } from './zip-writer';

function createRecordedZip() {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter((bytes) => Promise.resolve(void chunks.push(bytes)), new Date());
  return { zip, chunks };
}

describe('createZipWriter', () => {
  it('writes entries that jszip reads back with matching checksums', async () => {
    const { zip, chunks } = createRecordedZip();
    const largeContent = new Uint8Array(randomBytes(300_000));

    await zip.addEntry(['Ricevute', 'caffè.xml'], largeContent);
    await zip.addEntry(['empty.txt'], new Uint8Array());
    await zip.writeCentralDirectory();

    const entries = await readZipEntries(concatBytes(chunks));
    expect(Object.keys(entries)).toEqual(['Ricevute/caffè.xml', 'empty.txt']);
    expect(Buffer.compare(entries['Ricevute/caffè.xml'], largeContent)).toBe(0);
  });

  it('keeps a file name from leaving its directory', async () => {
    const { zip } = createRecordedZip();

    expect(await zip.addEntry(['Emesse', '../a.xml'], new Uint8Array(1))).toBe('Emesse/-a.xml');
  });

  it('rejects an entry that would need ZIP64', async () => {
    const { zip } = createRecordedZip();
    const oversizedBytes = Object.defineProperty(new Uint8Array(), 'length', { value: 2 ** 31 });

    await expect(zip.addEntry(['a'], oversizedBytes)).rejects.toMatchObject({
      code: 'zip-too-large',
    });
  });
});
