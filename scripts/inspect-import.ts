import '@/lib/install-text-decoder';

import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { convertTrustedList } from '@/parsers/trusted-list/convert-trusted-list';

import { openIncomingFile } from '../dev/node/node-files';
import { withTemporaryArchive } from '../dev/node/temporary-archive';
import { describeImport, describeSearch } from './inspect-import/describe-archive';

const { values: options, positionals: filePaths } = parseArgs({
  allowPositionals: true,
  options: {
    batch: { type: 'boolean', default: false },
    'trusted-list': { type: 'string' },
    'own-id': { type: 'string' },
    search: { type: 'string', multiple: true, default: [] },
  },
});

const trustedListPath = options['trusted-list'];
const trustedList = trustedListPath
  ? convertTrustedList(readFileSync(trustedListPath, 'utf8'))
  : null;

function inspectInOneArchive(paths: readonly string[]) {
  return withTemporaryArchive(async (services, platform) => {
    platform.getTrustedList = () => trustedList;
    await services.ownIdService.setOwnVatId(options['own-id'] ?? null);

    const results = [];
    for (const filePath of paths) {
      results.push(...(await services.importService.importFiles([openIncomingFile(filePath)])));
    }
    for (const result of results)
      console.log(JSON.stringify(await describeImport(services, result)));
    for (const text of options.search)
      console.log(JSON.stringify(await describeSearch(services, text)));
  });
}

async function inspectFiles() {
  const batches = options.batch ? [filePaths] : filePaths.map((filePath) => [filePath]);
  for (const batch of batches) await inspectInOneArchive(batch);
}

void inspectFiles();
