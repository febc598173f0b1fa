import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { readArchiveKeys } from '@/services/archive/archive-keys';
import { getRootServices } from '@/services/root-services';

import { openServices } from '../../dev/node/temporary-archive';
import { createTestServices, importFile } from '../support/test-services';
import {
  buildMixedZip,
  COMPLETE_COUNTS,
  countArchive,
  listIdsWithoutOriginal,
} from './large-import';

const killPoints = fc.sample(fc.noBias(fc.integer({ min: 1, max: 800 })), { seed: 3, numRuns: 5 });

describe.each(killPoints)(
  'after the process is killed at storage operation %i',
  (operationCount) => {
    let zip, services, rootDirectory;

    beforeAll(async () => {
      const install = await createTestServices();
      const { platform } = install;
      rootDirectory = install.rootDirectory;
      await getRootServices(platform).archiveService.closeArchive();
      zip = await buildMixedZip();
      const filePath = path.join(rootDirectory, 'year.zip');
      writeFileSync(filePath, zip);

      const options = {
        rootDirectory,
        filePath,
        operationCount,
        keys: await readArchiveKeys(platform),
      };
      const script = path.join(__dirname, 'import-until-killed.ts');
      const child = spawnSync(process.execPath, [
        '--require',
        'tsx/cjs',
        script,
        JSON.stringify(options),
      ]);
      if (child.signal !== 'SIGKILL') throw new Error(`child was not killed: ${child.stderr}`);
      services = await openServices(platform);
    });

    it('every document has its original', async () => {
      expect(await listIdsWithoutOriginal(services)).toEqual([]);
    });

    it('importing again completes the batch with no duplicate and no orphan file', async () => {
      await importFile(services, 'year.zip', zip);

      expect(await countArchive(services, rootDirectory)).toEqual(COMPLETE_COUNTS);
    });
  },
);
