import { flattenResult } from '@/services/import/import-results';

import { createTestServices, importFile } from '../support/test-services';
import {
  buildMixedZip,
  COMPLETE_COUNTS,
  countArchive,
  listIdsWithoutOriginal,
} from './large-import';

// Each fault returns a function that frees the disk again.

function failFileWrites({ platform }, successCount) {
  const storage = platform.files.persistent;
  const { write } = storage;
  let writeCount = 0;
  storage.write = async (path, bytes) => {
    writeCount += 1;
    if (writeCount <= successCount) return write(path, bytes);
    await write(path, bytes.subarray(0, 10));
    throw new Error('ENOSPC: no space left on device');
  };
  return () => (storage.write = write);
}

function failFirstCommit({ platform }) {
  platform.sqlite.beforeStatement = (sql) => {
    if (sql !== 'COMMIT') return;
    platform.sqlite.beforeStatement = null;
    throw new Error('SQLITE_FULL: database or disk is full');
  };
  return () => {};
}

async function capDatabaseSize({ database }) {
  const { page_count: pageCount } = await database.getFirst('PRAGMA page_count');
  await database.getFirst(`PRAGMA max_page_count = ${pageCount + 8}`);
  return () => database.getFirst('PRAGMA max_page_count = 1000000');
}

describe.each([
  ['every file write fails', (services) => failFileWrites(services, 0)],
  ['file writes fail midway', (services) => failFileWrites(services, 25)],
  ['one commit fails', failFirstCommit],
  ['the database cannot grow', capDatabaseSize],
])('when %s', (_, applyFault) => {
  let zip, services, result;

  beforeAll(async () => {
    zip = await buildMixedZip();
    services = await createTestServices();
    const freeDisk = await applyFault(services);
    result = await importFile(services, 'year.zip', zip);
    await freeDisk();
  });

  it('the result names the cause', () => {
    expect(flattenResult(result).map(({ reason }) => reason)).toContain('storage-failed');
  });

  it('every document has its original', async () => {
    expect(await listIdsWithoutOriginal(services)).toEqual([]);
  });

  it('importing again completes the batch with no duplicate and no orphan file', async () => {
    await importFile(services, 'year.zip', zip);

    expect(await countArchive(services, services.rootDirectory)).toEqual(COMPLETE_COUNTS);
  });
});
